import type { Trip } from '@/api/types';
import { useFullList } from '@/api/use-full-list';
import type { QueryState } from '@/components/query-view';
import { TRIP_STATUSES } from '@/features/trips/trip-status';
import { useText } from '@/locales/use-text';

import { isToday, type BoardDay } from './board-layout';
import { buildDriverRows, buildVehicleRows, type BoardRow, type ResourceKind } from './board-rows';

const BOOKED_STATUSES = TRIP_STATUSES.filter((status) => status !== 'cancelled');

interface Schedule {
  rows: BoardRow[];
  unassignedTrips: Trip[];
}

export function useSchedule(day: BoardDay, kind: ResourceKind): QueryState<Schedule> {
  const text = useText();
  // Today also has the trips that are in progress outside their booked dates.
  const period = isToday(day) ? ({ view: 'today' } as const) : { from: day.date, to: day.date };
  const trips = useFullList('/trips', { query: { ...period, status: BOOKED_STATUSES, order: 'asc' } });
  const vehicles = useFullList('/vehicles');
  const drivers = useFullList('/members', { query: { can_drive: true } });
  const resources = kind === 'vehicles' ? vehicles : drivers;

  const buildSchedule = (dayTrips: Trip[]): Schedule => ({
    rows:
      kind === 'vehicles'
        ? buildVehicleRows(vehicles.data ?? [], dayTrips, text)
        : buildDriverRows(drivers.data ?? [], dayTrips, text),
    unassignedTrips: dayTrips.filter((trip) => trip.status === 'unassigned'),
  });

  return {
    data: trips.data && resources.data && buildSchedule(trips.data),
    error: trips.error ?? resources.error,
    refetch: () => Promise.all([trips.refetch(), resources.refetch()]),
  };
}
