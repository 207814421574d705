import type { Entry, Member, Trip } from '@/api/types';

import { applyTotals, calculateEntryTotals } from './entry-totals';
import { isBlockingStart, type OutboxItem } from './outbox-item';
import { isRejectedEntry, overlayTimeline } from './overlay-timeline';

type StatusItem = Extract<OutboxItem, { kind: 'status' }>;

interface TripOverlay {
  /** Every item of the outbox, because ending another trip can advance this trip's vehicle. */
  items: OutboxItem[];
  cachedEntries: Entry[] | undefined;
  author: Member;
}

/** Returns `trip` as it will be once the server has accepted the unsent actions. */
export function overlayTrip(trip: Trip, { items, cachedEntries, author }: TripOverlay): Trip {
  const unsentItems = items.filter((item) => item.stage === 'action');
  // A start that awaits a corrected reading still counts, so that the driver can go on working.
  const statusItems = unsentItems
    .filter((item) => item.kind === 'status')
    .filter((item) => item.state === 'pending' || isBlockingStart(item));
  const overlaid = statusItems.reduce(applyStatusChange, trip);

  const tripItems = unsentItems.filter((item) => item.trip.id === trip.id);
  if (tripItems.length === 0) return overlaid;

  // The trip's own totals may already include an item whose acknowledgement was lost. The entries cannot count it twice.
  const entries = overlayTimeline(cachedEntries ?? [], tripItems, author).filter((entry) => !isRejectedEntry(entry));
  return applyTotals(overlaid, calculateEntryTotals(entries, cachedEntries ? undefined : trip));
}

function applyStatusChange(trip: Trip, item: StatusItem): Trip {
  const { status, odometer = null, signature } = item.payload;
  const isSameTrip = item.trip.id === trip.id;

  if (status === 'in_progress') {
    const canStart = isSameTrip && trip.status === 'scheduled';
    return canStart ? { ...trip, status, start_odo: odometer, started_at: item.created_at } : trip;
  }
  if (odometer === null) return trip;

  const advanced = advanceVehicleOdometer(trip, item.trip.vehicle_id, odometer);
  if (!isSameTrip || trip.status !== 'in_progress') return advanced;
  const distanceKm = odometer - (trip.start_odo ?? odometer);
  return { ...advanced, status, end_odo: odometer, ended_at: item.created_at, distance_km: distanceKm, signature };
}

function advanceVehicleOdometer(trip: Trip, vehicleId: string | null, odometer: number): Trip {
  const { vehicle } = trip;
  if (!vehicle || vehicle.id !== vehicleId || vehicle.odometer_km >= odometer) return trip;
  return { ...trip, vehicle: { ...vehicle, odometer_km: odometer } };
}
