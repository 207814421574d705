import type { UseMutationResult } from '@tanstack/react-query';

import { getQueryKey } from '@/api/query-keys';
import type { RequestBody, Schemas } from '@/api/types';
import { useApiMutation } from '@/api/use-api-mutation';

export type StatusChange = RequestBody<'post', '/quotations/{id}/status'> & { id: string };

/** The mutation options that cache a returned quotation for its detail screen. */
export const CACHE_QUOTATION = {
  getUpdatedKey: ({ id }: Schemas['Quotation']) => getQueryKey('/quotations/{id}', { path: { id } }),
};

export function useStatusChange(): UseMutationResult<Schemas['Quotation'], Error, StatusChange> {
  return useApiMutation(
    (api, { id, status }: StatusChange) => api.post('/quotations/{id}/status', { path: { id }, body: { status } }),
    CACHE_QUOTATION,
  );
}
