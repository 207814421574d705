import { screen, waitFor } from '@testing-library/react-native';

import { buildTrip } from '@test/builders';
import { createApiError, createFakeApi } from '@test/fake-api';
import { buildCustomer, installCustomers } from '@test/fake-api/customers';
import { buildQuotation, installQuotations } from '@test/fake-api/quotations';
import { installTripStore } from '@test/fake-api/trip-store';
import { renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

function renderDetail(status) {
  const api = createFakeApi();
  const customer = buildCustomer();
  const quotation = buildQuotation({ status, customer });
  const trip = buildTrip({ number: 'T-0148', status: 'unassigned' });
  installCustomers(api, [customer]);
  installQuotations(api, [quotation]);
  installTripStore(api, [trip]);
  api.on('post', '/quotations/{id}/convert', () => {
    Object.assign(quotation, { status: 'converted', trip_id: trip.id });
    return trip;
  });
  return renderApp(`/quotations/${quotation.id}`, { api });
}

it.each(['2 × ₹1,500', '₹3,500.00', '−₹500.00', '₹150.00', '₹3,150.00'])('shows %s in the price', async (amount) => {
  await renderDetail('draft');

  expect(await screen.findByText(amount)).toBeOnTheScreen();
});

it('marks a draft sent', async () => {
  await renderDetail('draft');

  await pressButton('Mark sent');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

it('accepts a sent quotation', async () => {
  await renderDetail('sent');

  await pressButton('Accept');

  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
});

it('rejects a sent quotation after confirmation', async () => {
  await renderDetail('sent');

  await pressButton('Reject');
  await pressButton('Reject quotation');

  expect(await screen.findByText('Rejected')).toBeOnTheScreen();
});

it('converts an accepted quotation and opens the trip', async () => {
  await renderDetail('accepted');

  await pressButton('Convert to booking');

  expect(await screen.findByRole('heading', { name: 'T-0148' })).toBeOnTheScreen();
});

it('converts a sent quotation only on explicit confirmation', async () => {
  const { api } = await renderDetail('sent');
  await pressButton('Convert to booking');
  await screen.findByText('Book without acceptance?');
  expect(api.getRequests('post', '/quotations/{id}/convert')).toEqual([]);

  await pressButton('Convert');

  await screen.findByText('Booked as T-0148');
  expect(api.getRequests('post', '/quotations/{id}/convert')[0].body).toEqual({ confirm_unaccepted: true });
});

it('says why the server refused a status', async () => {
  const { api } = await renderDetail('sent');
  const error = createApiError(409, 'invalid_quotation_status', { params: { status: 'expired' } });
  api.on('post', '/quotations/{id}/status', () => Promise.reject(error));

  await pressButton('Accept');

  expect(await screen.findByText(/This quotation has expired/)).toBeOnTheScreen();
});

it('offers no conversion or edit once expired', async () => {
  await renderDetail('expired');

  await screen.findByText('Expired');

  expect(screen.queryByText(/Convert to booking|Edit/)).toBeNull();
});

it('shares the PDF', async () => {
  const { device } = await renderDetail('sent');

  await pressButton('Share PDF');

  await waitFor(() => expect(device.sharing.sharePdf).toHaveBeenCalled());
  expect(device.sharing.sharePdf.mock.calls[0][0].html).toContain('Q-0001');
});
