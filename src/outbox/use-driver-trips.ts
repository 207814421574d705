import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApi } from '@/api/context';
import { DRIVER_TRIPS_KEY } from '@/api/trip-cache';
import type { Trip } from '@/api/types';
import { useMember } from '@/session/use-session';

import { fetchDriverTrips, prefetchTripDetails } from './driver-trips';
import { replaceQueryData, useTripOverlay, type OverlaidQuery } from './use-trip';

const STALE_TIME_MS = 10_000;

/**
 * Returns the member's scheduled, in-progress and today's trips. The key holds no date, so the cached list is still
 * found on a later day without signal.
 */
export function useDriverTrips(): OverlaidQuery<Trip[]> {
  const api = useApi();
  const queryClient = useQueryClient();
  const member = useMember();
  const applyOverlay = useTripOverlay();

  const query = useQuery({
    queryKey: DRIVER_TRIPS_KEY,
    queryFn: async ({ signal }) => {
      const trips = await fetchDriverTrips(api, member.id, signal);
      prefetchTripDetails(queryClient, api, trips);
      return trips;
    },
    enabled: member.can_drive,
    staleTime: STALE_TIME_MS,
  });
  const trips = useMemo(() => query.data?.map(applyOverlay), [query.data, applyOverlay]);
  return replaceQueryData(query, trips);
}

/** Returns the trip that the member is driving. */
export function useActiveTrip(): Trip | undefined {
  return findActiveTrip(useDriverTrips().data ?? []);
}

export function findActiveTrip(trips: Trip[]): Trip | undefined {
  return trips.findLast((trip) => trip.status === 'in_progress');
}
