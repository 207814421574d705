import type { QueryParams, Trip } from '@/api/types';
import { TRIP_STATUSES } from '@/features/trips/trip-status';
import { parseDateParam } from '@/lib/date-param';
import type { TripListParams } from '@/navigation/routes';

export type TripScope = NonNullable<TripListParams['scope']>;

export const TRIP_SCOPES: TripScope[] = ['current', 'today', 'upcoming', 'past', 'overdue', 'due'];
const SOONEST_FIRST_SCOPES: TripScope[] = ['current', 'today', 'upcoming', 'overdue'];

export interface TripFilters extends Omit<TripListParams, 'q' | 'status'> {
  statuses?: Trip['status'][];
}

/** Keeps the valid filters of a deep link. */
export function parseTripFilters(params: TripListParams = {}): TripFilters {
  const statuses = TRIP_STATUSES.filter((status) => params.status?.split(',').includes(status));
  return {
    statuses: statuses.length > 0 ? statuses : undefined,
    scope: TRIP_SCOPES.find((scope) => scope === params.scope),
    from: parseDateParam(params.from),
    to: parseDateParam(params.to),
    customerId: params.customerId,
    driverId: params.driverId,
    vehicleId: params.vehicleId,
  };
}

/** The Trips tab's filters until the user changes one. A search covers every date. */
export function getDefaultFilters(searchQuery: string | undefined): TripFilters {
  return searchQuery ? {} : { scope: 'current' };
}

/** A list that begins today heads a trip that started earlier with `today` too. Both dates are YYYY-MM-DD. */
export function getHeadingDate(startDate: string, today: string, { scope }: TripFilters): string {
  return (scope === 'current' || scope === 'today') && startDate < today ? today : startDate;
}

export function hasAnyFilter(filters: TripFilters): boolean {
  return Object.values(filters).some(Boolean);
}

/** A period that lies ahead, or has a first day, reads forwards; history reads newest first. */
export function toTripQuery(filters: TripFilters): QueryParams<'/trips'> {
  const { scope, from } = filters;
  const isSoonestFirst = scope ? SOONEST_FIRST_SCOPES.includes(scope) : Boolean(from);
  return {
    status: filters.statuses,
    view: scope,
    from,
    to: filters.to,
    customer_id: filters.customerId,
    driver_id: filters.driverId,
    vehicle_id: filters.vehicleId,
    order: isSoonestFirst ? 'asc' : 'desc',
  };
}
