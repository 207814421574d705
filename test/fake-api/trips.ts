import type { Schemas, Trip } from '@/api/types';

import type { FakeApi } from '.';
import { buildStartedTrip } from '../builders';
import type { TripStore } from './trip-store';

/** A trip of 300 km that has just ended, hours before its booked end. */
export function buildCompletedTrip(overrides: Partial<Trip> = {}): Trip {
  const endedAt = new Date().toISOString();
  return buildStartedTrip({ status: 'completed', end_odo: 40_310, distance_km: 300, ended_at: endedAt, ...overrides });
}

export function buildDriverOption(overrides: Partial<Schemas['DriverOption']> = {}): Schemas['DriverOption'] {
  return { id: 'driver-1', name: 'Ramesh Yadav', phone: '+91 98290 11111', warnings: [], ...overrides };
}

export function buildVehicleOption(overrides: Partial<Schemas['VehicleOption']> = {}): Schemas['VehicleOption'] {
  const vehicle = { id: 'vehicle-1', reg_no: 'RJ 14 TA 4821', type: 'SUV', seats: 7, odometer_km: 40_000 };
  return { ...vehicle, warnings: [], ...overrides };
}

/** Serves the assignment picker and the assignment of the trips in `store`. */
export function installAssignment(
  api: FakeApi,
  store: TripStore,
  { drivers = [buildDriverOption()], vehicles = [buildVehicleOption()] }: Partial<Schemas['Availability']> = {},
) {
  api.on('get', '/trips/{id}/availability', () => ({ drivers, vehicles }));
  api.on('put', '/trips/{id}/assignment', ({ path, body }) =>
    Object.assign(store.getTrip(path.id), body, {
      driver: drivers.find(({ id }) => id === body.driver_id),
      vehicle: vehicles.find(({ id }) => id === body.vehicle_id),
      status: body.driver_id && body.vehicle_id ? 'scheduled' : 'unassigned',
    }),
  );
}
