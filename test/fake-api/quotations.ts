import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';

import { createPage, type FakeApi } from '.';
import { getRecord } from './customers';

type Quotation = Schemas['Quotation'];

const CREATED_AT = '2026-01-05T04:30:00.000Z';

/** 2 × 1500 and 1 × 500, less 500, plus 5% tax. */
export const PRICE = {
  items: [
    { description: 'SUV with driver, per day', qty: '2', rate: '1500.00' },
    { description: 'Driver allowance', qty: '1', rate: '500.00' },
  ],
  discount: '500.00',
  tax_pct: '5',
  subtotal: '3500.00',
  total: '3150.00',
};

/** A draft of `PRICE` for 20 to 21 January 2099. */
export function buildQuotation(overrides: Partial<Quotation> = {}): Quotation {
  const customer = overrides.customer ?? { id: randomUUID(), name: 'Lotus Holidays', phone: '+91 98765 43210' };
  return {
    id: randomUUID(),
    number: 'Q-0001',
    status: 'draft',
    customer,
    customer_id: customer.id,
    pickup: 'Jaipur Airport',
    drop: 'Taj East Gate, Agra',
    start_at: '2099-01-20T02:00:00.000Z',
    end_at: '2099-01-21T12:30:00.000Z',
    vehicle_type: 'SUV',
    pax: 5,
    ...PRICE,
    valid_until: '2099-01-18',
    trip_id: null,
    created_at: CREATED_AT,
    updated_at: CREATED_AT,
    ...overrides,
  };
}

export function installQuotations(api: FakeApi, quotations: Quotation[] = []) {
  api.on('get', '/quotations', ({ query: { status, customer_id } }) =>
    createPage(
      quotations.filter(
        (quotation) =>
          (!status || status.split(',').includes(quotation.status)) &&
          (!customer_id || customer_id === quotation.customer_id),
      ),
    ),
  );
  api.on('get', '/quotations/{id}', ({ path }) => getRecord(quotations, path.id));
  api.on('put', '/quotations/{id}', ({ path, body }) => Object.assign(getRecord(quotations, path.id), body));
  api.on('post', '/quotations/{id}/status', ({ path, body }) => Object.assign(getRecord(quotations, path.id), body));
  api.on('post', '/quotations', ({ body }) => {
    const quotation = buildQuotation({ ...body, number: `Q-${String(quotations.length + 1).padStart(4, '0')}` });
    quotations.push(quotation);
    return quotation;
  });
}
