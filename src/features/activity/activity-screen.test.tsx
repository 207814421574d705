import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { en } from '@/locales/en';
import { buildMember, buildTrip } from '@test/builders';
import { createApiError, createFakeApi, createPage } from '@test/fake-api';
import { buildActivity } from '@test/fake-api/reports';
import { installTripStore } from '@test/fake-api/trip-store';
import { renderApp } from '@test/render-app';

import type { Activity } from './diff';

const DAY_MS = 86_400_000;
const driver = buildMember();
const trip = buildTrip();

async function renderActivity(rows: Activity[], path = '/activity') {
  const api = createFakeApi();
  installTripStore(api, [trip]);
  api.on('get', '/members', () => createPage([driver]));
  api.on('get', '/activity', ({ query }) =>
    createPage(
      rows.filter(
        (row) => (query.trip_id ?? row.trip_id) === row.trip_id && (query.member_id ?? row.actor_id) === row.actor_id,
      ),
    ),
  );
  return renderApp(path, { api });
}

describe('Activity', () => {
  it('groups sentences under one heading a day', async () => {
    const yesterday = new Date(Date.now() - DAY_MS).toISOString();
    await renderActivity([buildActivity({ id: 3 }), buildActivity({ id: 2 }), buildActivity({ id: 1, at: yesterday })]);

    expect(await screen.findAllByText('Meera recorded a payment of ₹3,150 on T-0001')).toHaveLength(3);
    expect(screen.getAllByText('Today')).toHaveLength(1);
    expect(screen.getAllByText('Yesterday')).toHaveLength(1);
  });

  it('opens the trip of an entry', async () => {
    await renderActivity([buildActivity({ trip_id: trip.id })]);

    fireEvent.press(await screen.findByText(/recorded a payment/));

    expect(await screen.findByText('Taj East Gate, Agra')).toBeOnTheScreen();
  });

  it('filters by member', async () => {
    await renderActivity([
      buildActivity({ id: 2 }),
      buildActivity({ id: 1, actor_id: driver.id, actor_name: 'Ramesh' }),
    ]);

    fireEvent.press(await screen.findByRole('button', { name: 'Member' }));
    fireEvent.press(await screen.findByText(driver.name));

    await waitFor(() => expect(screen.queryByText(/^Meera recorded/)).toBeNull());
    expect(await screen.findByText(/^Ramesh recorded/)).toBeOnTheScreen();
  });

  it('gives the reason instead of an empty picker when the members did not load', async () => {
    const api = createFakeApi();
    api.on('get', '/activity', () => createPage([]));
    api.on('get', '/members', () => Promise.reject(createApiError(403, 'forbidden')));
    await renderApp('/activity', { api });
    await screen.findByText('No activity yet');

    fireEvent.press(screen.getByRole('button', { name: 'Member' }));

    expect(await screen.findByText(en.errors.codes.forbidden as string)).toBeOnTheScreen();
  });

  it('filters by trip, and tells no match from no activity', async () => {
    await renderActivity([buildActivity()]);

    fireEvent.press(await screen.findByRole('button', { name: 'Trip' }));
    fireEvent.press(await screen.findByText('T-0001 · Lotus Holidays'));

    expect(await screen.findByText('No matching activity')).toBeOnTheScreen();
  });

  it('clears a filter that came with the link', async () => {
    await renderActivity([buildActivity()], `/activity?tripId=${trip.id}`);

    fireEvent.press(await screen.findByRole('button', { name: 'T-0001' }));

    expect(await screen.findByText(/^Meera recorded/)).toBeOnTheScreen();
  });

  it('says that a new organization has no activity', async () => {
    await renderActivity([]);

    expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
  });
});
