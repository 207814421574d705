import { fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { createFakeApi } from '@test/fake-api';
import { buildInvoice, CREDIT_NOTE, installInvoices } from '@test/fake-api/invoices';
import { renderApp } from '@test/render-app';

function openInvoices(invoices: Schemas['Invoice'][]) {
  const api = createFakeApi();
  installInvoices(api, invoices);
  return renderApp('/invoices', { api });
}

it('explains how to issue the first invoice', async () => {
  await openInvoices([]);

  expect(await screen.findByText('No invoices yet')).toBeOnTheScreen();
});

it.each([
  ['Unpaid', {}],
  ['Part paid', { paid_amount: '1000.00', balance_due: '2150.00' }],
  ['Paid', { paid_amount: '3200.00', balance_due: '-50.00' }],
  ['Written off', { written_off_amount: '3150.00', balance_due: '0.00' }],
  ['Credited', { credit_note: CREDIT_NOTE }],
])('marks an invoice as %s', async (expected, overrides) => {
  await openInvoices([buildInvoice(overrides)]);

  expect(await screen.findByRole('button', { name: /Lotus Holidays/ })).toHaveTextContent(new RegExp(`${expected}$`));
});

it('tells a filter without matches from an empty list', async () => {
  await openInvoices([buildInvoice()]);

  fireEvent.press(await screen.findByRole('radio', { name: 'Credited' }));

  expect(await screen.findByText('No match')).toBeOnTheScreen();
});

it('searches on the server', async () => {
  await openInvoices([buildInvoice()]);

  fireEvent.changeText(await screen.findByLabelText('Search no., trip or customer'), 'Amber');

  expect(await screen.findByText('No match')).toBeOnTheScreen();
});

it('opens an invoice', async () => {
  await openInvoices([buildInvoice()]);

  fireEvent.press(await screen.findByText('Lotus Holidays'));

  expect(await screen.findByText('Tax invoice · 11 Jan 2027')).toBeOnTheScreen();
});
