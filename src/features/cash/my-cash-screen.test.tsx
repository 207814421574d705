import { fireEvent, screen } from '@testing-library/react-native';

import { buildStartedTrip } from '@test/builders';
import { createFakeApi, createNetworkError } from '@test/fake-api';
import { buildCashBalance, buildMovement, installCashLedger } from '@test/fake-api/cash';
import { installTripStore } from '@test/fake-api/trip-store';
import { setOnline } from '@test/network';
import { renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

function createDriverApi(movements = [buildMovement()]) {
  const api = createFakeApi({ role: 'driver' });
  installCashLedger(api, buildCashBalance({ member_id: api.member.id }), movements);
  return api;
}

describe('Cash tab', () => {
  it('shows the driver’s ledger, which they cannot change', async () => {
    await renderApp('/my-cash', { api: createDriverApi() });

    expect(await screen.findByText('₹3,000.00')).toBeOnTheScreen();
    expect(screen.getByText('Advance from office')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Advance from office|Give advance/ })).toBeNull();
  });

  it('counts a payment taken offline, even if the tab was never opened online', async () => {
    const api = createDriverApi();
    const trip = buildStartedTrip({ driver_id: api.member.id });
    installTripStore(api, [trip]);
    await renderApp(`/trips/${trip.id}`, { api });
    const paymentButton = await screen.findByRole('button', { name: /payment/i });
    setOnline(false);

    fireEvent.press(paymentButton);
    fireEvent.press(await screen.findByRole('button', { name: 'Save payment' }));
    await screen.findByText('Pending sync (1)');
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    fireEvent.press(await screen.findByRole('tab', { name: 'Cash' }));

    expect(await screen.findByText('₹6,150.00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Cash payment/ })).toHaveTextContent(/Waiting to sync.*\+₹3,150/);
  });

  it('still counts a payment when the signal is lost just after the server took it', async () => {
    const api = createDriverApi();
    const trip = buildStartedTrip({ driver_id: api.member.id });
    installTripStore(api, [trip]);
    await renderApp(`/trips/${trip.id}`, { api });
    await pressButton('Record payment');
    api.on('get', '/cash/members/{id}/ledger', () => Promise.reject(createNetworkError()));

    await pressButton('Save payment');
    await pressButton('Back');
    await pressButton('Cash', 'tab');

    expect(screen.getByText('₹6,150.00')).toBeOnTheScreen();
  });

  it('explains an empty ledger', async () => {
    await renderApp('/my-cash', { api: createDriverApi([]) });

    expect(await screen.findByText('No cash recorded')).toBeOnTheScreen();
  });
});
