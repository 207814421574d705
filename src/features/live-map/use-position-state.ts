import type { Trip } from '@/api/types';
import { useNow } from '@/hooks/use-now';
import { useTripPosition, type TripLocationFields, type TripPosition } from '@/realtime/live-positions';

const STALE_AFTER_MS = 10 * 60_000;

export type PositionedTrip = TripLocationFields & Pick<Trip, 'location_shared'>;

export type PositionState =
  { status: 'not_shared' } | { status: 'live' | 'stale'; position: TripPosition; ageMs: number };

/** Returns the state of an in-progress trip's position. It becomes stale with time, without a new event. */
export function usePositionState(trip: PositionedTrip): PositionState {
  const position = useTripPosition(trip);
  const nowMs = useNow();
  if (!position || !trip.location_shared) return { status: 'not_shared' };

  const ageMs = nowMs - Date.parse(position.recorded_at);
  return { status: ageMs > STALE_AFTER_MS ? 'stale' : 'live', position, ageMs };
}
