import type { ResponseBody, Trip } from '@/api/types';
import type { Formatter } from '@/lib/formatter';
import { joinDetails } from '@/lib/join-details';
import type { Catalog } from '@/locales/catalogs';

type Availability = ResponseBody<'get', '/trips/{id}/availability'>;
type Conflict = NonNullable<Availability['drivers'][number]['conflict']>;
type Warning = NonNullable<Trip['warnings']>[number];

export type ResourceKind = 'driver' | 'vehicle';

/** A driver or a vehicle in the assign sheet. */
export interface AssignmentOption {
  id: string;
  name: string;
  description: string;
  conflict: Conflict | undefined;
  warnings: Warning[];
}

export function describeWarning({ code, expiry_date }: Warning, text: Catalog, format: Formatter): string {
  return text.trips.warnings[code](expiry_date ? format.fullDate(expiry_date) : '');
}

export function formatInterval(
  { start_at, end_at }: { start_at: string; end_at: string },
  text: Catalog,
  format: Formatter,
): string {
  const isSameDay = format.localDate(start_at) === format.localDate(end_at);
  return text.trips.interval(format.dateTime(start_at), isSameDay ? format.time(end_at) : format.dateTime(end_at));
}

function getRank({ conflict, warnings }: AssignmentOption): number {
  if (conflict) return 2;
  return warnings.length > 0 ? 1 : 0;
}

/** Lists the free options first, then those with warnings, then the busy ones. */
export function listAssignmentOptions(
  { drivers, vehicles }: Availability,
  text: Catalog,
): Record<ResourceKind, AssignmentOption[]> {
  const sortByRank = (options: AssignmentOption[]): AssignmentOption[] =>
    options.sort((left, right) => getRank(left) - getRank(right));
  return {
    driver: sortByRank(
      drivers.map(({ id, name, phone, conflict, warnings }) => ({ id, name, description: phone, conflict, warnings })),
    ),
    vehicle: sortByRank(
      vehicles.map(({ id, reg_no, type, seats, conflict, warnings }) => ({
        id,
        name: reg_no,
        description: joinDetails(type, text.common.seats(seats)),
        conflict,
        warnings,
      })),
    ),
  };
}

/** Returns the smallest free vehicle that raises no warning, of the booked type if the trip names one. */
export function findSuggestedVehicleId(vehicles: Availability['vehicles'], trip: Trip): string | null {
  const bookedType = trip.vehicle_type.toLowerCase();
  const [suggestion] = vehicles
    .filter(({ conflict, warnings }) => !conflict && warnings.length === 0)
    .filter(({ type }) => bookedType === '' || type.toLowerCase() === bookedType)
    .sort((first, second) => first.seats - second.seats);
  return suggestion?.id ?? null;
}
