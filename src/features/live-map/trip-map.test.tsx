import { screen, waitFor } from '@testing-library/react-native';

import type { Trip } from '@/api/types';
import { buildStartedTrip, buildTrip } from '@test/builders';
import { createFakeApi } from '@test/fake-api';
import { installTripStore } from '@test/fake-api/trip-store';
import { renderApp } from '@test/render-app';

function buildPing(trip: Trip, lat: number, minutesAgo: number) {
  const recorded_at = new Date(Date.now() - minutesAgo * 60_000).toISOString();
  return { trip_id: trip.id, lat, lng: 75.8, speed_kmh: null, recorded_at };
}

function renderOwnTripMap(trip: Trip, pings: ReturnType<typeof buildPing>[] = []) {
  const api = createFakeApi({ role: 'driver', member: { id: trip.driver_id! } });
  installTripStore(api, [trip]).pings.push(...pings);
  return renderApp(`/trips/${trip.id}?tab=map`, { api });
}

it('says that there is no route before the start', async () => {
  await renderOwnTripMap(buildTrip());

  expect(await screen.findByText('No route yet')).toBeOnTheScreen();
});

it('says that location is not shared when a started trip has no position', async () => {
  await renderOwnTripMap(buildStartedTrip());

  expect(await screen.findByText('Location not shared')).toBeOnTheScreen();
});

it('shows the driver their own trail, extended by each location event', async () => {
  const trip = buildStartedTrip();
  const { api, device } = await renderOwnTripMap(trip, [buildPing(trip, 26.1, 9), buildPing(trip, 26.2, 8)]);

  await api.emitter.emit('trip:location', buildPing(trip, 26.3, 1));
  await api.emitter.emit('trip:location', buildPing(trip, 26.4, 0));

  await waitFor(() =>
    expect(device.MapView.mock.lastCall?.[0].trail?.points.map((point) => point.lat)).toEqual([26.1, 26.2, 26.3, 26.4]),
  );
});
