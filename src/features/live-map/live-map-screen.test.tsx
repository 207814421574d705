import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Trip } from '@/api/types';
import { buildStartedTrip } from '@test/builders';
import { createFakeApi } from '@test/fake-api';
import { installTripStore } from '@test/fake-api/trip-store';
import { createFakeDevice } from '@test/fake-device';
import { flushEffects, renderApp } from '@test/render-app';

import * as rowModule from './live-trip-row';

const installFakeClock = () => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const getMinutesAgo = (minutes: number) => new Date(Date.now() - minutes * 60_000).toISOString();

function buildLocatedTrip(overrides: Partial<Trip> = {}) {
  return buildStartedTrip({ last_lat: 26.9124, last_lng: 75.7873, last_loc_at: getMinutesAgo(2), ...overrides });
}

function buildLocationEvent(trip: Trip, recordedAt = getMinutesAgo(0)) {
  return { trip_id: trip.id, lat: 27.1751, lng: 78.0421, speed_kmh: 60, recorded_at: recordedAt };
}

function renderLiveMap(trips: Trip[], device = createFakeDevice()) {
  const api = createFakeApi({ role: 'admin' });
  installTripStore(api, trips);
  return renderApp('/live-map', { api, device });
}

afterEach(() => jest.useRealTimers());

it('says when no trip is in progress', async () => {
  await renderLiveMap([]);

  expect(await screen.findByText('No trips in progress')).toBeOnTheScreen();
});

it('opens a trip from its pin', async () => {
  await renderLiveMap([buildLocatedTrip()]);

  fireEvent.press(await screen.findByRole('button', { name: 'Pin T-0001' }));

  expect(await screen.findByRole('tab', { name: 'Timeline' })).toBeOnTheScreen();
});

it.each([
  ['without sharing', buildLocatedTrip({ location_shared: false })],
  ['without any position', buildStartedTrip()],
])('lists a trip %s as not shared, with no pin', async (_, trip) => {
  await renderLiveMap([trip]);

  expect(await screen.findByText('Location not shared')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Pin T-0001' })).toBeNull();
});

it('lists the last positions without a map key', async () => {
  await renderLiveMap([buildLocatedTrip()], { ...createFakeDevice(), MapView: null as never });

  expect(await screen.findByText('26.9124, 75.7873')).toBeOnTheScreen();
});

it('marks a position stale after ten minutes without a new event', async () => {
  installFakeClock();
  await renderLiveMap([buildLocatedTrip({ last_loc_at: getMinutesAgo(9) })]);
  await screen.findByText('Updated 9 min ago');
  expect(screen.queryByText('stale')).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(90_000));

  expect(screen.getByText('stale')).toBeOnTheScreen();
});

it('adds a pin at a trip’s first position', async () => {
  const trip = buildStartedTrip();
  const { api } = await renderLiveMap([trip]);
  await screen.findByText('Location not shared');

  await api.emitter.emit('trip:location', buildLocationEvent(trip));

  expect(screen.getByRole('button', { name: 'Pin T-0001' })).toBeOnTheScreen();
});

it('does not let a late position replace a newer one', async () => {
  const trip = buildLocatedTrip();
  const { api } = await renderLiveMap([trip]);

  await api.emitter.emit('trip:location', buildLocationEvent(trip, getMinutesAgo(5)));

  expect(await screen.findByText('26.9124, 75.7873')).toBeOnTheScreen();
});

it('re-renders only one pin and one row for a location event among 250 trips, with no refetch', async () => {
  const trips = Array.from({ length: 250 }, (_, index) => buildLocatedTrip({ number: `T-${index}` }));
  const rowRenders = jest.spyOn(rowModule, 'LiveTripRow');
  // The clock that ages every position stays still, so that each render comes from the event.
  installFakeClock();
  const { api, device } = await renderLiveMap(trips);
  await screen.findByText('250 trips in progress');
  await act(() => jest.advanceTimersByTimeAsync(2000));
  const requestCount = api.getRequestCount();
  [rowRenders, device.MapPin, device.MapView].forEach((mock) => mock.mockClear());

  await api.emitter.emit('trip:location', buildLocationEvent(trips[1]!));
  await flushEffects();

  expect(device.MapPin.mock.calls.map(([props]) => props)).toMatchObject([{ label: 'T-1', lat: 27.1751 }]);
  expect(rowRenders.mock.calls.map(([props]) => props.trip.number)).toEqual(['T-1']);
  expect(device.MapView).not.toHaveBeenCalled();
  expect(api.getRequestCount()).toBe(requestCount);
});
