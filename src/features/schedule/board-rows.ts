import type { Schemas, Trip } from '@/api/types';
import { joinDetails } from '@/lib/join-details';
import { getMemberName } from '@/lib/member-name';
import type { Catalog } from '@/locales/catalogs';

export type ResourceKind = 'vehicles' | 'drivers';

/** A vehicle or driver with its trips of one day. */
export interface BoardRow {
  id: string;
  title: string;
  subtitle: string;
  trips: Trip[];
}

function groupTrips(trips: readonly Trip[], field: 'vehicle_id' | 'driver_id'): Map<string | null, Trip[]> {
  const tripsById = new Map<string | null, Trip[]>();
  for (const trip of trips) tripsById.set(trip[field], [...(tripsById.get(trip[field]) ?? []), trip]);
  return tripsById;
}

/** An inactive vehicle has a row only on a day when it has a trip. */
export function buildVehicleRows(
  vehicles: readonly Schemas['Vehicle'][],
  trips: readonly Trip[],
  text: Catalog,
): BoardRow[] {
  const tripsById = groupTrips(trips, 'vehicle_id');
  return vehicles
    .filter(({ id, active }) => active || tripsById.has(id))
    .map(({ id, reg_no, type, seats }) => ({
      id,
      title: reg_no,
      subtitle: joinDetails(type, text.common.seats(seats)),
      trips: tripsById.get(id) ?? [],
    }));
}

/** A driver who cannot be assigned has a row only on a day when they have a trip. */
export function buildDriverRows(
  drivers: readonly Schemas['Member'][],
  trips: readonly Trip[],
  text: Catalog,
): BoardRow[] {
  const tripsById = groupTrips(trips, 'driver_id');
  return drivers
    .filter(({ id, status }) => status === 'active' || tripsById.has(id))
    .map((driver) => {
      const { id } = driver;
      const driverTrips = tripsById.get(id) ?? [];
      return {
        id,
        title: getMemberName(driver),
        subtitle: text.schedule.tripCount(driverTrips.length),
        trips: driverTrips,
      };
    });
}
