import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';

import { createPage, type FakeApi } from '.';

/** Serves the same figures for every period. Without `overrides` they are zero. */
export function installEarnings(
  api: FakeApi,
  overrides: Partial<Schemas['Earnings']> = {},
  trips: Schemas['TripEarnings'][] = [],
) {
  api.on('get', '/earnings', () => ({
    revenue: '0.00',
    expenses: '0.00',
    net: '0.00',
    payments: '0.00',
    refunds: '0.00',
    cancellation_fees: '0.00',
    trip_count: trips.length,
    granularity: 'day',
    buckets: [],
    categories: [],
    vehicles: [],
    ...overrides,
  }));
  api.on('get', '/earnings/trips', () => createPage(trips));
}

/** A payment of 3150.00 that the Owner recorded on T-0001 just now. `after` lists the logged values. */
export function buildActivity({
  before = {},
  after = { type: 'payment', amount: '3150.00', method: 'upi' },
  ...overrides
}: Partial<Schemas['Activity']> & {
  before?: Record<string, unknown>;
  after?: Record<string, unknown>;
} = {}): Schemas['Activity'] {
  const fields = Object.keys({ ...before, ...after });
  return {
    id: 1,
    actor_id: randomUUID(),
    actor_name: 'Meera',
    entity: 'entry',
    entity_id: randomUUID(),
    entity_label: 'T-0001',
    trip_id: null,
    trip_number: null,
    action: 'create',
    diff: Object.fromEntries(
      fields.map((field) => [field, { before: before[field] ?? null, after: after[field] ?? null }]),
    ),
    at: new Date().toISOString(),
    ...overrides,
  };
}
