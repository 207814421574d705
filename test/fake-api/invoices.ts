import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';

import { createApiError, createPage, type FakeApi } from '.';

type Invoice = Schemas['Invoice'];

export const CREDIT_NOTE = { number: 'CN/26-27/00001', date: '2027-01-12', reason: 'Wrong address' };

const AMOUNTS = {
  subtotal: '3500.00',
  discount: '500.00',
  taxable_value: '3000.00',
  tax_pct: '5',
  cgst: '75.00',
  sgst: '75.00',
  igst: '0.00',
  tax_amount: '150.00',
  round_off: '0.00',
  total: '3150.00',
};

/** The fields of the default invoice when its place of supply is another state. */
export const INTERSTATE: Partial<Invoice> = {
  tax_scheme: 'igst',
  place_of_supply: '29',
  amounts: { ...AMOUNTS, cgst: '0.00', sgst: '0.00', igst: '150.00' },
};

/** An unpaid tax invoice of 3150.00 within Maharashtra. */
export function buildInvoice(overrides: Partial<Invoice> = {}): Invoice {
  return {
    id: randomUUID(),
    number: 'INV/26-27/00001',
    issue_date: '2027-01-11',
    trip_id: randomUUID(),
    trip_number: 'T-0001',
    customer_id: randomUUID(),
    customer_name: 'Lotus Holidays',
    supplier: {
      name: 'Desert Trail Tours',
      address: '4 FC Road\nPune 411004',
      phone: '+91 20 2553 1100',
      tax_id: '27AAPFU0939F1ZV',
      state_code: '27',
    },
    customer: {
      name: 'Lotus Holidays',
      address: '88 Residency Road\nBengaluru 560025',
      phone: '+91 98765 43210',
      tax_id: '29AAGCB7383J1Z4',
      state_code: '29',
    },
    journey: {
      pickup: 'Pune Airport',
      drop: 'Mahabaleshwar',
      start_at: '2027-01-10T02:00:00.000Z',
      end_at: '2027-01-10T12:30:00.000Z',
      cancelled: false,
      vehicle_reg_no: 'MH 12 AB 1234',
      distance_km: 300,
    },
    items: [
      { description: 'SUV with driver, per day', qty: '2', rate: '1500.00' },
      { description: 'Driver allowance', qty: '1', rate: '500.00' },
    ],
    terms: 'Payment is due within 15 days.',
    tax_scheme: 'cgst_sgst',
    place_of_supply: '27',
    sac: '996601',
    reverse_charge: false,
    amounts: AMOUNTS,
    total: '3150.00',
    paid_amount: '0.00',
    written_off_amount: '0.00',
    balance_due: '3150.00',
    ...overrides,
  };
}

export function installInvoices(api: FakeApi, invoices: Invoice[] = []) {
  function getInvoice(id: string) {
    const invoice = invoices.find((candidate) => candidate.id === id);
    if (!invoice) throw createApiError(404, 'not_found');
    return invoice;
  }
  const buildDraft = (placeOfSupply?: string) => buildInvoice(placeOfSupply === '29' ? INTERSTATE : {});

  api.on('get', '/invoices', ({ query: { q = '', status } }) =>
    createPage(
      invoices.filter((invoice) => invoice.customer_name.includes(q) && (status !== 'credited' || invoice.credit_note)),
    ),
  );
  api.on('get', '/invoices/{id}', ({ path }) => getInvoice(path.id));
  api.on('get', '/trips/{id}/invoice-preview', ({ query }) => buildDraft(query.place_of_supply));
  api.on('post', '/invoices', ({ body }) => {
    const invoice = { ...buildDraft(body.place_of_supply), trip_id: body.trip_id };
    invoices.unshift(invoice);
    return invoice;
  });
  api.on('post', '/invoices/{id}/credit-note', ({ path, body }) =>
    Object.assign(getInvoice(path.id), { credit_note: { ...CREDIT_NOTE, reason: body.reason } }),
  );
}
