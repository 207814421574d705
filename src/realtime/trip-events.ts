import type { QueryClient } from '@tanstack/react-query';

import {
  DRIVER_TRIPS_KEY,
  getEntriesKey,
  getTripKey,
  mergeTrip,
  updateCachedTrip,
  upsertCachedEntry,
} from '@/api/trip-cache';
import type { TripRefresher } from '@/api/trip-refresher';
import type { Entry, Trip } from '@/api/types';

import { recordLivePosition, type LivePositions } from './live-positions';
import type { RealtimeSocket } from './socket';

interface EventTargets {
  queryClient: QueryClient;
  refresher: TripRefresher;
  livePositions: LivePositions;
}

/** Applies each event's row at once, and refetches the lists and reports that derive from it. */
export function subscribeToTripEvents(socket: RealtimeSocket, targets: EventTargets): void {
  const { queryClient, refresher, livePositions } = targets;

  async function handleEntry(entry: Entry): Promise<void> {
    await upsertCachedEntry(queryClient, entry);
    refresher.refresh(entry.trip_id);
  }

  // Events that were sent while the socket was down are not replayed.
  socket.on('session:ready', () => void queryClient.invalidateQueries());

  socket.on('trip:entry', handleEntry);
  socket.on('trip:void', handleEntry);

  socket.on('trip:status', async (row) => {
    await updateCachedTrip(queryClient, row.id, (trip) => mergeTrip(trip, row));
    refresher.refresh(row.id);
  });

  socket.on('trip:removed', ({ trip_id }) => {
    queryClient.setQueryData<Trip[]>(DRIVER_TRIPS_KEY, (trips) => trips?.filter((trip) => trip.id !== trip_id));
    void queryClient.resetQueries({ queryKey: getTripKey(trip_id) });
    void queryClient.resetQueries({ queryKey: getEntriesKey(trip_id) });
    refresher.refresh(trip_id);
  });

  socket.on('trip:location', (event) => recordLivePosition(livePositions, event));
}
