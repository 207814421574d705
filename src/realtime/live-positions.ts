import { createContext, useContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { Trip } from '@/api/types';
import type { Coordinates } from '@/device/types';

import type { LocationEvent } from './socket';

export interface TripPosition extends Coordinates {
  recorded_at: string;
}

/** The newest location event of each trip. It is kept out of the query cache, where it would re-render whole lists. */
export type LivePositions = StoreApi<Record<string, LocationEvent>>;

export const LivePositionsContext = createContext<LivePositions | null>(null);

export function createLivePositions(): LivePositions {
  return createStore(() => ({}));
}

export function recordLivePosition(livePositions: LivePositions, event: LocationEvent): void {
  if (isNewer(event, livePositions.getState()[event.trip_id])) livePositions.setState({ [event.trip_id]: event });
}

export function isNewer(position: TripPosition, other: TripPosition | null | undefined): boolean {
  return !other || Date.parse(position.recorded_at) > Date.parse(other.recorded_at);
}

export type TripLocationFields = Pick<Trip, 'id' | 'last_lat' | 'last_lng' | 'last_loc_at'>;

/** Returns the newer of the position that the trip was fetched with and its last event. */
export function getLastPosition(trip: TripLocationFields, event: LocationEvent | undefined): TripPosition | null {
  const { last_lat: lat, last_lng: lng, last_loc_at: recorded_at } = trip;
  const fetched = lat !== null && lng !== null && recorded_at !== null ? { lat, lng, recorded_at } : null;
  return event && isNewer(event, fetched) ? event : fetched;
}

export function useLivePositions(): LivePositions {
  const livePositions = useContext(LivePositionsContext);
  if (!livePositions) throw new Error('useLivePositions requires an active session');
  return livePositions;
}

/** Returns the trip's last known position. Only an event of this trip re-renders the caller. */
export function useTripPosition(trip: TripLocationFields): TripPosition | null {
  const event = useStore(useLivePositions(), (events) => events[trip.id]);
  return getLastPosition(trip, event);
}
