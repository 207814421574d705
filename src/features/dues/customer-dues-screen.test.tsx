import { fireEvent, screen } from '@testing-library/react-native';

import { buildTrip } from '@test/builders';
import { createFakeApi, createPage } from '@test/fake-api';
import { buildCustomer } from '@test/fake-api/customers';
import { installTripStore } from '@test/fake-api/trip-store';
import { setOnline } from '@test/network';
import { renderApp } from '@test/render-app';

const DAY_MS = 86_400_000;

function getPastInstant(dayCount: number) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

async function renderCustomerDues(query = '') {
  const api = createFakeApi();
  const customer = buildCustomer();
  const fee = { agreed_amount: '300.00', cancellation_fee: '300.00', balance_due: '300.00' };
  const trips = [
    buildTrip({ customer, number: 'T-0001', status: 'cancelled', cancelled_at: getPastInstant(31), ...fee }),
    buildTrip({ customer, number: 'T-0002', status: 'completed', ended_at: getPastInstant(30) }),
  ];
  installTripStore(api, trips);
  api.on('get', '/trips', () => createPage(trips));
  api.on('get', '/customers/{id}', () => customer);
  await renderApp(`/dues/${customer.id}${query}`, { api });
}

describe('Customer dues', () => {
  it('lists the trips behind the total, with their ages', async () => {
    await renderCustomerDues();

    expect(await screen.findByText('₹3,450.00')).toBeOnTheScreen();
    expect(screen.getByText('₹0 paid of the ₹300 cancellation fee')).toBeOnTheScreen();
    expect(screen.getByText('Due for 30 days')).toBeOnTheScreen();
  });

  it('lists only the trips of the chosen age, until all are asked for', async () => {
    await renderCustomerDues('?age=days_31_60');
    expect(await screen.findByText(/^T-0001/)).toBeOnTheScreen();
    expect(screen.queryByText(/^T-0002/)).toBeNull();

    fireEvent.press(screen.getByRole('button', { name: 'Show all ages' }));

    expect(await screen.findByText(/^T-0002/)).toBeOnTheScreen();
  });

  it('drops a trip that is paid offline, so that it is not paid twice', async () => {
    await renderCustomerDues();
    const paymentButton = await screen.findByRole('button', { name: 'Record payment for T-0002' });
    setOnline(false);

    fireEvent.press(paymentButton);
    fireEvent.press(await screen.findByRole('button', { name: 'Save payment' }));

    expect(await screen.findByText('Pending sync (1)')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Record payment for T-0002' })).toBeNull();
  });
});
