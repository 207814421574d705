import { screen } from '@testing-library/react-native';

import { buildTrip } from '@test/builders';
import { createFakeApi } from '@test/fake-api';
import { installBookingDefaults } from '@test/fake-api/bookings';
import { buildCustomer, installCustomers } from '@test/fake-api/customers';
import { buildQuotation, installQuotations } from '@test/fake-api/quotations';
import { installTripStore } from '@test/fake-api/trip-store';
import { renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

function renderDetail(customer = buildCustomer()) {
  const api = createFakeApi();
  installCustomers(api, [customer]);
  installBookingDefaults(api);
  installQuotations(api, [buildQuotation({ customer, number: 'Q-0031' }), buildQuotation({ number: 'Q-0032' })]);
  installTripStore(api, [buildTrip({ customer, number: 'T-0142' }), buildTrip({ number: 'T-0143' })]);
  return renderApp(`/customers/${customer.id}`, { api });
}

it('shows the contact details and the total due', async () => {
  await renderDetail(buildCustomer({ address: '12 MI Road', state_code: '08', due_amount: '150000.00' }));

  expect(await screen.findByText('₹1,50,000.00')).toBeOnTheScreen();
  expect(screen.getByText(/12 MI Road\sRajasthan/)).toBeOnTheScreen();
});

it('lists only the quotations and bookings of this customer', async () => {
  await renderDetail();

  expect(await screen.findByText(/Q-0031/)).toBeOnTheScreen();
  expect(await screen.findByText(/T-0142/)).toBeOnTheScreen();
  expect(screen.queryByText(/Q-0032|T-0143/)).toBeNull();
});

it('starts a quotation with the customer chosen', async () => {
  await renderDetail();

  await pressButton('New quotation');

  await screen.findByText('Items');
  expect(screen.queryByText('Choose a customer')).toBeNull();
});

it('archives after confirmation, and then offers no new records', async () => {
  await renderDetail();

  await pressButton('Archive customer');
  await pressButton('Archive');

  expect(await screen.findByText('Restore customer')).toBeOnTheScreen();
  expect(screen.queryByText('New booking')).toBeNull();
});

it('restores an archived customer', async () => {
  await renderDetail(buildCustomer({ archived: true }));

  await pressButton('Restore customer');

  expect(await screen.findByText('New booking')).toBeOnTheScreen();
});
