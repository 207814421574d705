import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { getCachedEntries } from '@/api/trip-cache';
import type { Trip } from '@/api/types';
import { useApiQuery } from '@/api/use-api-query';
import { useMember } from '@/session/use-session';

import { overlayTrip } from './overlay-trip';
import { useOutboxItems } from './use-outbox';

/** A query's state, with the outbox overlaid on its data. */
export interface OverlaidQuery<Data> {
  data: Data | undefined;
  error: Error | null;
  isPending: boolean;
  refetch: () => Promise<unknown>;
}

export function replaceQueryData<Data>(query: UseQueryResult, data: Data | undefined): OverlaidQuery<Data> {
  return { data, error: query.error, isPending: query.isPending && data === undefined, refetch: query.refetch };
}

/** Returns the function that applies the member's unsent actions to a trip. */
export function useTripOverlay(): (trip: Trip) => Trip {
  const queryClient = useQueryClient();
  const author = useMember();
  const items = useOutboxItems();
  return useCallback(
    (trip) => overlayTrip(trip, { items, author, cachedEntries: getCachedEntries(queryClient, trip.id) }),
    [items, author, queryClient],
  );
}

export function useTrip(tripId: string): OverlaidQuery<Trip> {
  const query = useApiQuery('/trips/{id}', { path: { id: tripId } });
  const applyOverlay = useTripOverlay();
  const trip = useMemo(() => query.data && applyOverlay(query.data), [query.data, applyOverlay]);
  return replaceQueryData(query, trip);
}
