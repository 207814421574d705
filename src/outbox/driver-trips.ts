import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { fetchAllPages } from '@/api/pages';
import { getCachedEntries, getEntriesKey, getTripKey, mergeTrip } from '@/api/trip-cache';
import type { Trip } from '@/api/types';

import { calculateEntryTotals } from './entry-totals';

const MAX_PREFETCHED_TIMELINES = 20;

/** Returns the driver's scheduled, in-progress and today's trips, by start time. */
export async function fetchDriverTrips(api: ApiClient, driverId: string, signal: AbortSignal): Promise<Trip[]> {
  const lists = await Promise.all([
    fetchAllPages(api, '/trips', { query: { driver_id: driverId, view: 'today' } }, signal),
    fetchAllPages(api, '/trips', { query: { driver_id: driverId, status: ['scheduled', 'in_progress'] } }, signal),
  ]);
  const tripsById = new Map(lists.flat().map((trip) => [trip.id, trip]));
  return [...tripsById.values()].sort((a, b) => Date.parse(a.start_at) - Date.parse(b.start_at));
}

/** Caches each trip's own screen before it is opened, so that the trip can be started, logged and ended offline. */
export function prefetchTripDetails(queryClient: QueryClient, api: ApiClient, trips: Trip[]): void {
  for (const trip of trips) {
    queryClient.setQueryData<Trip>(getTripKey(trip.id), (cached) => mergeTrip(cached, trip));
  }
  for (const trip of trips.slice(0, MAX_PREFETCHED_TIMELINES)) {
    void queryClient.prefetchQuery({
      queryKey: getEntriesKey(trip.id),
      queryFn: ({ signal }) => fetchAllPages(api, '/trips/{id}/entries', { path: { id: trip.id } }, signal),
      staleTime: matchesCachedEntries(queryClient, trip) ? Infinity : 0,
    });
  }
}

function matchesCachedEntries(queryClient: QueryClient, trip: Trip): boolean {
  const totals = calculateEntryTotals(getCachedEntries(queryClient, trip.id) ?? []);
  return totals.paid_amount === trip.paid_amount && totals.expense_amount === trip.expense_amount;
}
