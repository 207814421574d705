import { screen, within } from '@testing-library/react-native';

import type { Entry, Trip } from '@/api/types';

import { createFakeApi, type FakeApi } from './fake-api';
import { installTripStore } from './fake-api/trip-store';
import { renderApp } from './render-app';
import { pressButton } from './user-actions';

interface RenderTripOptions {
  api?: FakeApi;
  entries?: Entry[];
  tab?: 'money' | 'map';
}

/** Opens Trip Detail on `trip`. A member with the Driver role becomes its driver. */
export async function renderTrip(trip: Trip, { api = createFakeApi(), entries = [], tab }: RenderTripOptions = {}) {
  const { id, name, phone, role } = api.member;
  if (role === 'driver') Object.assign(trip, { driver_id: id, driver: { id, name, phone } });
  const store = installTripStore(
    api,
    [trip],
    entries.map((entry) => ({ ...entry, trip_id: trip.id })),
  );
  const app = await renderApp(`/trips/${trip.id}${tab ? `?tab=${tab}` : ''}`, { api });
  await screen.findByText(trip.number);
  return { ...app, store };
}

export function renderDriverTrip(trip: Trip, options: RenderTripOptions = {}) {
  return renderTrip(trip, { api: createFakeApi({ role: 'driver' }), ...options });
}

export async function chooseTripAction(label: string) {
  await pressButton('Trip actions');
  await pressButton(new RegExp(label));
}

export async function findEntryRow(title: string) {
  await screen.findAllByText(title);
  return within(screen.getAllByTestId('entry-row').find((row) => within(row).queryByText(title))!);
}
