import { screen, waitFor } from '@testing-library/react-native';

import { buildMember, buildTrip } from '@test/builders';
import { createFakeApi, createPage } from '@test/fake-api';
import { installTripStore } from '@test/fake-api/trip-store';
import { renderApp } from '@test/render-app';
import { fillField, pickDate, pressButton } from '@test/user-actions';

const DRIVER = buildMember({ name: 'Salim Khan' });
const TRIPS = [
  buildTrip({ number: 'T-0001', driver_id: DRIVER.id }),
  buildTrip({ number: 'T-0002', status: 'unassigned' }),
];

function renderTrips(path: string, trips = TRIPS) {
  const api = createFakeApi();
  installTripStore(api, trips);
  api.on('get', '/members', () => createPage([DRIVER]));
  return renderApp(path, { api });
}

function expectTripQuery(api, expectedQuery) {
  return waitFor(() =>
    expect(api.getRequests('get', '/trips').map(({ query }) => query)).toContainEqual(
      expect.objectContaining(expectedQuery),
    ),
  );
}

describe('the Trips tab', () => {
  it('prompts for the first booking', async () => {
    await renderTrips('/trips', []);

    expect(await screen.findByText('No trips today or later')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'New booking' })).toHaveLength(2);
  });

  it('opens on the trips from today on, soonest first', async () => {
    const { api } = await renderTrips('/trips');

    await expectTripQuery(api, { view: 'current', order: 'asc' });
  });

  it('lists a running trip that began on an earlier day under Today', async () => {
    await renderTrips('/trips', [buildTrip({ status: 'in_progress', start_at: '2020-03-02T04:30:00Z' })]);

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('finds a past trip by search', async () => {
    const interval = { start_at: '2020-03-02T04:30:00Z', end_at: '2020-03-02T12:30:00Z' };
    await renderTrips('/trips', [buildTrip({ number: 'T-0009', status: 'closed', ...interval })]);

    await fillField('Search no., customer or place', '9');

    expect(await screen.findByText(/T-0009/)).toBeOnTheScreen();
  });

  it('puts the trips of one day under one heading', async () => {
    await renderTrips('/trips');

    await screen.findByText(/T-0002/);

    expect(screen.getAllByRole('heading', { name: 'Today' })).toHaveLength(1);
  });

  it('searches on the server', async () => {
    const { api } = await renderTrips('/trips');

    await fillField('Search no., customer or place', ' Agra ');

    await expectTripQuery(api, { q: 'Agra' });
  });

  it('filters by status', async () => {
    const { api } = await renderTrips('/trips');

    await pressButton('Status');
    await pressButton('Closed');

    await expectTripQuery(api, { status: 'closed' });
  });

  it('filters by driver', async () => {
    await renderTrips('/trips');

    await pressButton('Driver');
    await pressButton('Salim Khan');

    expect(await screen.findByText(/T-0001/)).toBeOnTheScreen();
    expect(screen.queryByText(/T-0002/)).toBeNull();
  });

  it('moves the last day of a range that would end before it starts', async () => {
    const { api } = await renderTrips('/trips');
    await pressButton('Today onwards');
    await pressButton('Choose dates');

    await pickDate('From', '2099-01-20');
    await pressButton('Show trips');

    await expectTripQuery(api, { from: '2099-01-20', to: '2099-01-20', order: 'asc' });
  });
});

describe('the stacked trip list', () => {
  it('applies the filters of its link', async () => {
    const { api } = await renderTrips('/trips/search?scope=today&status=scheduled,unassigned');

    await expectTripQuery(api, { view: 'today', status: 'unassigned,scheduled', order: 'asc' });
    expect(screen.getByText('2 statuses')).toBeOnTheScreen();
  });

  it('ignores invalid filters in its link', async () => {
    await renderTrips('/trips/search?scope=never&status=lost&from=soon');

    expect(await screen.findByText(/T-0002/)).toBeOnTheScreen();
  });

  it('clears filters that match nothing', async () => {
    await renderTrips('/trips/search?status=closed');

    await pressButton('Clear filters');

    expect(await screen.findByText(/T-0001/)).toBeOnTheScreen();
  });
});
