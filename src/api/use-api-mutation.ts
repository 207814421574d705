import { hashKey, useMutation, useQueryClient, type QueryKey, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import type { ApiClient } from './client';
import { useApi } from './context';

interface MutationOptions<Result> {
  /** The query that the result replaces, so that its screen is current before the refetch ends. */
  getUpdatedKey?: (result: Result) => QueryKey;
}

/**
 * Runs a write that needs a connection, then invalidates every query.
 *
 * `clientId` stays the same until `variables` change or the write succeeds. Repeating a write whose response was
 * lost therefore returns the original row and creates no second one.
 */
export function useApiMutation<Result, Variables = void>(
  write: (api: ApiClient, variables: Variables, clientId: string) => Promise<Result>,
  { getUpdatedKey }: MutationOptions<Result> = {},
): UseMutationResult<Result, Error, Variables> {
  const api = useApi();
  const queryClient = useQueryClient();
  const lastAttempt = useRef<{ variablesHash: string; clientId: string } | null>(null);

  return useMutation({
    mutationFn: (variables: Variables) => {
      const variablesHash = hashKey([variables]);
      if (lastAttempt.current?.variablesHash !== variablesHash) {
        lastAttempt.current = { variablesHash, clientId: randomUUID() };
      }
      return write(api, variables, lastAttempt.current.clientId);
    },
    onSuccess: (result) => {
      lastAttempt.current = null;
      if (getUpdatedKey) queryClient.setQueryData(getUpdatedKey(result), result);
      void queryClient.invalidateQueries();
    },
  });
}
