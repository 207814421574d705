import type { Trip } from '@/api/types';
import { getLocalDate } from '@/lib/time-zone';

const STATUS_ORDER: Trip['status'][] = ['in_progress', 'scheduled', 'completed', 'closed', 'cancelled'];

interface DriverTrips {
  /** The trip in progress, then those still to drive, then the finished ones. */
  today: Trip[];
  upcoming: Trip[];
  /** Newest first. A trip here may still be waiting for its start. */
  past: Trip[];
}

/** Splits `trips`, which are in start order, on the device, so that the split stays right after midnight offline. */
export function splitDriverTrips(trips: Trip[], nowMs: number, timeZone: string): DriverTrips {
  const today = getLocalDate(nowMs, timeZone);
  const startsLater = (trip: Trip): boolean => getLocalDate(trip.start_at, timeZone) > today;
  const isToday = (trip: Trip): boolean =>
    trip.status === 'in_progress' || (!startsLater(trip) && getLocalDate(trip.end_at, timeZone) >= today);
  return {
    today: trips
      .filter(isToday)
      .sort((left, right) => STATUS_ORDER.indexOf(left.status) - STATUS_ORDER.indexOf(right.status)),
    upcoming: trips.filter((trip) => !isToday(trip) && startsLater(trip)),
    past: trips.filter((trip) => !isToday(trip) && !startsLater(trip)).reverse(),
  };
}

/** Puts the `cachedTrips` that the server's pages lack before those pages, so that they open without a connection. */
export function mergePastTrips(cachedTrips: Trip[], fetchedTrips: Trip[] | undefined): Trip[] | undefined {
  const missingTrips = cachedTrips.filter(({ id }) => !fetchedTrips?.some((trip) => trip.id === id));
  return missingTrips.length > 0 ? [...missingTrips, ...(fetchedTrips ?? [])] : fetchedTrips;
}
