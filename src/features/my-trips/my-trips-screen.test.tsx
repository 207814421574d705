import { screen } from '@testing-library/react-native';

import { buildTrip } from '@test/builders';
import { createFakeApi } from '@test/fake-api';
import { installTripStore } from '@test/fake-api/trip-store';
import { setOnline } from '@test/network';
import { renderApp } from '@test/render-app';
import { fillField, pressButton } from '@test/user-actions';

const DAY_MS = 86_400_000;

function buildInterval(dayOffset) {
  const startMs = Date.now() + dayOffset * DAY_MS;
  return { start_at: new Date(startMs).toISOString(), end_at: new Date(startMs + 3_600_000).toISOString() };
}

async function renderMyTrips(...tripOverrides) {
  const api = createFakeApi({ role: 'driver' });
  installTripStore(
    api,
    tripOverrides.map((overrides) => buildTrip({ driver_id: api.member.id, ...overrides })),
  );
  await renderApp('/my-trips', { api });
}

it('reads "No trips assigned" without trips', async () => {
  await renderMyTrips();

  expect(await screen.findByText('No trips assigned')).toBeOnTheScreen();
});

it('shows the vehicle and the amount to collect for the next trip', async () => {
  await renderMyTrips({ paid_amount: '1000.00', balance_due: '2150.00' });

  expect(await screen.findByText('RJ 14 TA 4821')).toBeOnTheScreen();
  expect(screen.getByText('₹2,150')).toBeOnTheScreen();
});

it('opens the trip once it is started from its card', async () => {
  await renderMyTrips({});

  await pressButton('Start trip');
  await fillField('Start odometer (km)', '40010');
  await pressButton('Start trip');

  expect(await screen.findByRole('button', { name: 'End trip' })).toBeOnTheScreen();
});

it('leads from an empty day to the upcoming trips', async () => {
  await renderMyTrips({ number: 'T-0009', ...buildInterval(3) });

  await pressButton('See upcoming trips');

  expect(await screen.findByText(/T-0009/)).toBeOnTheScreen();
});

it('lists an earlier trip under Past', async () => {
  await renderMyTrips({ number: 'T-0003', status: 'closed', ...buildInterval(-3) });

  await pressButton('Past', 'tab');

  expect(await screen.findByText(/T-0003/)).toBeOnTheScreen();
});

it('lists a trip that was due yesterday and is still to start under Past, without a connection', async () => {
  await renderMyTrips({ number: 'T-0004', ...buildInterval(-2) });
  await screen.findByText('No trips assigned');
  setOnline(false);

  await pressButton('Past', 'tab');

  expect(screen.getByText(/T-0004/)).toBeOnTheScreen();
});

it('lists a trip under Past once when the phone and the server both have it', async () => {
  await renderMyTrips({ number: 'T-0004', ...buildInterval(-2) });

  await pressButton('Past', 'tab');

  expect(screen.getAllByText(/T-0004/)).toHaveLength(1);
});
