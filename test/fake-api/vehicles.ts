import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';

import { createApiError, createPage, type FakeApi } from '.';

type Vehicle = Schemas['Vehicle'];

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    id: randomUUID(),
    reg_no: 'RJ 14 TA 4821',
    type: 'SUV',
    seats: 7,
    odometer_km: 40_000,
    active: true,
    insurance_expiry: null,
    permit_expiry: null,
    fitness_expiry: null,
    pollution_expiry: null,
    ...overrides,
  };
}

/** Serves `vehicles`, and changes them in place. */
export function installVehicles(api: FakeApi, vehicles: Vehicle[] = []) {
  function getVehicle(id: string) {
    const vehicle = vehicles.find((candidate) => candidate.id === id);
    if (!vehicle) throw createApiError(404, 'not_found');
    return vehicle;
  }

  api.on('get', '/vehicles', ({ query }) =>
    createPage(vehicles.filter(({ reg_no }) => reg_no.includes(query.q ?? ''))),
  );
  api.on('get', '/vehicles/{id}', ({ path }) => getVehicle(path.id));
  api.on('patch', '/vehicles/{id}', ({ path, body }) => Object.assign(getVehicle(path.id), body));
  api.on('post', '/vehicles', ({ body: { client_id, ...fields } }) => {
    if (vehicles.some(({ reg_no }) => reg_no === fields.reg_no)) throw createApiError(409, 'duplicate_reg_no');
    const vehicle = buildVehicle(fields);
    vehicles.push(vehicle);
    return vehicle;
  });
}
