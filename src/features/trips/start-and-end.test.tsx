import { screen, waitFor } from '@testing-library/react-native';

import { buildStartedTrip, buildTrip } from '@test/builders';
import { createFakeApi } from '@test/fake-api';
import { installTripStore } from '@test/fake-api/trip-store';
import { setOnline } from '@test/network';
import { renderApp } from '@test/render-app';
import { renderDriverTrip, renderTrip } from '@test/render-trip';
import { fillField, pressButton } from '@test/user-actions';

async function submitReading(action: 'Start' | 'End', reading) {
  await pressButton(`${action} trip`);
  await fillField(`${action} odometer (km)`, reading);
  await pressButton(`${action} trip`);
}

describe('Start trip', () => {
  it('refuses a reading below the vehicle’s without asking the server', async () => {
    const { api } = await renderDriverTrip(buildTrip());

    await submitReading('Start', '39990');

    expect(await screen.findByText('The vehicle’s last reading is 40,000 km. Enter that or more.')).toBeOnTheScreen();
    expect(api.getRequests('post', '/trips/{id}/status')).toEqual([]);
  });

  it('names the vehicle that the reading is from', async () => {
    const trip = buildTrip();
    const { api } = await renderDriverTrip(trip);

    await submitReading('Start', '40010');

    await waitFor(() =>
      expect(api.getRequests('post', '/trips/{id}/status')).toMatchObject([{ body: { vehicle_id: trip.vehicle_id } }]),
    );
  });

  it('puts the trip in progress while offline', async () => {
    await renderDriverTrip(buildTrip());
    setOnline(false);

    await submitReading('Start', '40010');

    expect(await screen.findByText('In progress')).toBeOnTheScreen();
  });

  it('tells the office on whose behalf it acts', async () => {
    await renderTrip(buildTrip());

    await pressButton('Start trip');

    expect(await screen.findByText(/On behalf of Ramesh Yadav/)).toBeOnTheScreen();
  });

  it('names the driver’s trip that is still in progress', async () => {
    const api = createFakeApi({ role: 'driver' });
    const nextTrip = buildTrip({ number: 'T-0002', driver_id: api.member.id });
    installTripStore(api, [buildStartedTrip({ driver_id: api.member.id }), nextTrip]);
    await renderApp(`/trips/${nextTrip.id}`, { api });

    await pressButton('Start trip');

    expect(await screen.findByText('T-0001 is still in progress')).toBeOnTheScreen();
  });
});

describe('End trip', () => {
  it('shows the distance before saving', async () => {
    await renderDriverTrip(buildStartedTrip());

    await pressButton('End trip');
    await fillField('End odometer (km)', '40310');

    expect(screen.getByText('300 km')).toBeOnTheScreen();
  });

  it('leads the driver back to My Trips afterwards', async () => {
    await renderDriverTrip(buildStartedTrip());
    await submitReading('End', '40310');

    await pressButton('Back to My Trips');

    expect(await screen.findByRole('tab', { name: 'Upcoming' })).toBeOnTheScreen();
  });

  it('refuses a trip of more than 3,000 km', async () => {
    await renderDriverTrip(buildStartedTrip());

    await submitReading('End', '403100');

    expect(await screen.findByText(/longer than 3,000 km/)).toBeOnTheScreen();
  });

  it('records the last payment first and keeps the typed reading', async () => {
    const { store } = await renderDriverTrip(buildStartedTrip());
    await pressButton('End trip');
    await fillField('End odometer (km)', '40310');

    await pressButton('Record payment');
    await pressButton('Save payment');
    await waitFor(() => expect(screen.queryByText('₹3,150.00 to collect')).toBeNull());
    await pressButton('End trip');

    await waitFor(() => expect(store.trips[0]).toMatchObject({ end_odo: 40_310, balance_due: '0.00' }));
    expect(store.entries.map((entry) => entry.type)).toEqual(['payment', 'status']);
  });
});
