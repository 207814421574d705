import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';

import { createApiError, createPage, type FakeApi } from '.';

type Customer = Schemas['Customer'];

const CREATED_AT = '2026-01-05T04:30:00.000Z';

export function buildCustomer(overrides: Partial<Customer> = {}): Customer {
  return {
    id: randomUUID(),
    name: 'Lotus Holidays',
    phone: '+91 98765 43210',
    email: null,
    tax_id: null,
    address: '',
    state_code: '',
    notes: '',
    archived: false,
    due_amount: '0.00',
    created_at: CREATED_AT,
    updated_at: CREATED_AT,
    ...overrides,
  };
}

export function getRecord<Row extends { id: string }>(rows: Row[], id: string) {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw createApiError(404, 'not_found');
  return row;
}

function getNationalNumber(phone: string) {
  return phone.replace(/\D/g, '').slice(-10);
}

export function installCustomers(api: FakeApi, customers: Customer[] = []) {
  api.on('get', '/customers', ({ query: { q = '', phone, archived = 'false' } }) =>
    createPage(
      customers.filter(
        (customer) =>
          String(customer.archived) === archived &&
          customer.name.toLowerCase().includes(q.toLowerCase()) &&
          (!phone || getNationalNumber(phone) === getNationalNumber(customer.phone)),
      ),
    ),
  );
  api.on('get', '/customers/{id}', ({ path }) => getRecord(customers, path.id));
  api.on('patch', '/customers/{id}', ({ path, body }) => Object.assign(getRecord(customers, path.id), body));
  api.on('post', '/customers', ({ body }) => {
    const customer = buildCustomer(body);
    customers.push(customer);
    return customer;
  });
}
