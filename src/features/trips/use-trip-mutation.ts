import type { UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { getTripKey } from '@/api/trip-cache';
import type { Trip } from '@/api/types';
import { useApiMutation } from '@/api/use-api-mutation';

/** An office write that needs a connection and returns the trip, which Trip Detail shows at once. */
export function useTripMutation<Variables>(
  write: (api: ApiClient, variables: Variables, clientId: string) => Promise<Trip>,
): UseMutationResult<Trip, Error, Variables> {
  return useApiMutation(write, { getUpdatedKey: (trip) => getTripKey(trip.id) });
}
