import { partialMatchKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { getQueryKey } from './query-keys';
import type { Entry, Trip, UntypedParams } from './types';
import { updateQuery } from './update-query';
import { getFullListKey } from './use-full-list';

export const DRIVER_TRIPS_KEY: QueryKey = [...getQueryKey('/trips'), 'driver'];

export function getTripKey(tripId: string): QueryKey {
  return getQueryKey('/trips/{id}', { path: { id: tripId } });
}

export function getEntriesKey(tripId: string): QueryKey {
  return getFullListKey('/trips/{id}/entries', { path: { id: tripId } });
}

export function getCachedEntries(queryClient: QueryClient, tripId: string): Entry[] | undefined {
  return queryClient.getQueryData<Entry[]>(getEntriesKey(tripId));
}

/** Applies a list row or an event to a cached trip, keeping the fields that only the single trip has. */
export function mergeTrip(cached: Trip | undefined, row: Trip): Trip {
  return { ...cached, driver: undefined, vehicle: undefined, ...row };
}

/** Updates the trip wherever the app reads it offline. Other lists are refetched instead. */
export async function updateCachedTrip(
  queryClient: QueryClient,
  tripId: string,
  update: (trip: Trip) => Trip,
): Promise<void> {
  await updateQuery<Trip>(queryClient, getTripKey(tripId), update);
  await updateQuery<Trip[]>(queryClient, DRIVER_TRIPS_KEY, (trips) =>
    trips.map((trip) => (trip.id === tripId ? update(trip) : trip)),
  );
}

export function updateCachedEntries(
  queryClient: QueryClient,
  tripId: string,
  update: (entries: Entry[]) => Entry[],
): Promise<void> {
  return updateQuery(queryClient, getEntriesKey(tripId), update);
}

/** Adds `entry` to its trip's cached entries, or replaces the one with its `client_id`. */
export function upsertCachedEntry(queryClient: QueryClient, entry: Entry): Promise<void> {
  return updateCachedEntries(queryClient, entry.trip_id, (entries) =>
    entries.some(({ client_id }) => client_id === entry.client_id)
      ? entries.map((cached) => (cached.client_id === entry.client_id ? entry : cached))
      : [...entries, entry],
  );
}

/** True for the queries that let a driver work without signal: their cash, their trips and each trip's own data. */
export function isNeededOffline(queryClient: QueryClient, memberId: string, queryKey: QueryKey): boolean {
  const [, params] = queryKey as [string, UntypedParams?];
  const driverTrips = queryClient.getQueryData<Trip[]>(DRIVER_TRIPS_KEY) ?? [];
  const ownIds: unknown[] = [memberId, ...driverTrips.map((trip) => trip.id)];
  return partialMatchKey(queryKey, DRIVER_TRIPS_KEY) || ownIds.includes(params?.path?.id);
}
