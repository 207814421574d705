import { fireEvent, screen } from '@testing-library/react-native';

import { buildTrip } from '@test/builders';
import { createApiError, createFakeApi } from '@test/fake-api';
import { buildInvoice, installInvoices } from '@test/fake-api/invoices';
import { installTripStore } from '@test/fake-api/trip-store';
import { flushEffects, renderApp } from '@test/render-app';

async function openSheet(preview?: ReturnType<typeof buildInvoice>) {
  const api = createFakeApi();
  const trip = buildTrip({ status: 'completed' });
  installTripStore(api, [trip]);
  installInvoices(api);
  if (preview) api.on('get', '/trips/{id}/invoice-preview', () => preview);
  await renderApp(`/trips/${trip.id}?tab=money`, { api });
  fireEvent.press(await screen.findByText('Issue invoice'));
  await screen.findByText('Bill to');
  return api;
}

async function pressIssue() {
  await flushEffects();
  fireEvent.press(await screen.findByRole('button', { name: 'Issue', disabled: false }));
}

it('opens the invoice once it is issued', async () => {
  await openSheet();

  await pressIssue();

  expect(await screen.findByText('Tax invoice · 11 Jan 2027')).toBeOnTheScreen();
});

it('previews IGST when the place of supply changes to another state', async () => {
  await openSheet();

  fireEvent.press(await screen.findByRole('button', { name: 'Place of supply: Maharashtra' }));
  fireEvent.changeText(await screen.findByLabelText('Search'), 'Karnataka');
  fireEvent.press(await screen.findByText('Karnataka'));

  expect(await screen.findByText('IGST 5%')).toBeOnTheScreen();
});

it('sends reverse charge for a trip without tax', async () => {
  const api = await openSheet(buildInvoice({ amounts: { ...buildInvoice().amounts, tax_pct: '0' } }));

  fireEvent.press(screen.getByLabelText('Reverse charge'));
  await pressIssue();

  await screen.findByText('Tax invoice · 11 Jan 2027');
  expect(api.getRequests('post', '/invoices')).toMatchObject([{ body: { reverse_charge: true } }]);
});

it('has no GST choices for a plain invoice', async () => {
  await openSheet(buildInvoice({ tax_scheme: 'plain', place_of_supply: '' }));

  expect(screen.queryByText('Place of supply')).toBeNull();
});

it('gives the reason when the server refuses', async () => {
  const api = await openSheet();
  api.on('post', '/invoices', () => {
    throw createApiError(409, 'invoice_exists');
  });

  await pressIssue();

  expect(await screen.findByText('This trip already has an invoice.')).toBeOnTheScreen();
});
