import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createLocationTask } from '@/tracking/location-task';
import { setAppState } from '@test/app-state';
import { buildEntry, buildFix, buildMember, buildStartedTrip, buildTrip } from '@test/builders';
import { createApiError, createFakeApi, createNetworkError, getToken } from '@test/fake-api';
import { installTripStore } from '@test/fake-api/trip-store';
import { createFakeDevice } from '@test/fake-device';
import { setOnline } from '@test/network';
import { buildEntryItem, buildPaymentItem, buildStartItem, storeOutboxItems } from '@test/outbox-builders';
import { createServerConnection, flushEffects, renderApp, restartApp } from '@test/render-app';

function createDriverApi(buildOwnTrip = buildStartedTrip) {
  const api = createFakeApi({ role: 'driver' });
  const trip = buildOwnTrip({ driver_id: api.member.id });
  return { api, trip, server: installTripStore(api, [trip]) };
}

async function waitForCachedText(text: string) {
  await waitFor(async () => expect(await AsyncStorage.getItem('query-cache')).toContain(text));
}

async function pressButton(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
  await flushEffects();
}

async function signIn() {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'driver@example.com');
  await pressButton('Sign in with e-mail');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
  await flushEffects();
}

describe('offline', () => {
  it('opens a trip that was never viewed, after a restart without signal', async () => {
    const { api, trip, server } = createDriverApi(buildTrip);
    server.entries.push(buildEntry({ trip_id: trip.id, text: 'Guest arrives at gate 2' }));
    const app = await renderApp('/profile', { api });
    await waitForCachedText('Guest arrives at gate 2');
    setOnline(false);

    await restartApp(`/trips/${trip.id}`, app);

    expect(await screen.findByText(/Guest arrives at gate 2/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start trip' })).toBeOnTheScreen();
  });

  it('still shows an acknowledged start when no refetch succeeds before a restart', async () => {
    const { api, trip } = createDriverApi(buildTrip);
    const app = await renderApp('/profile', { api });
    await waitForCachedText('/trips/{id}/entries');
    await storeOutboxItems(api.member, [buildStartItem(trip)]);
    for (const path of ['/trips', '/trips/{id}', '/trips/{id}/entries'] as const) {
      api.on('get', path, () => Promise.reject(createNetworkError()));
    }
    await restartApp('/sync', app);
    await screen.findByText('Everything is synced');

    await restartApp(`/trips/${trip.id}`, app);

    expect(await screen.findByRole('button', { name: 'End trip' })).toBeOnTheScreen();
    expect(screen.getByText('Trip started')).toBeOnTheScreen();
  });

  it('loses none of 20 photos and 5,000 pings across a restart', async () => {
    const { api, trip, server } = createDriverApi();
    const device = createFakeDevice();
    await renderApp('/sync', { api, device });
    await waitFor(() => expect(device.state.isTracking).toBe(true));
    setOnline(false);
    const photoFiles = await Promise.all(Array.from({ length: 20 }, () => device.photoFiles.save({ uri: 'picked' })));
    const items = photoFiles.map((photo_file) => ({ ...buildEntryItem(trip, { type: 'photo' }), photo_file }));
    await storeOutboxItems(api.member, items);
    const fixes = Array.from({ length: 5000 }, (_, minute) => buildFix({ timestampMs: Date.now() - minute * 61_000 }));
    await createLocationTask({ server: createServerConnection(api), device })(fixes.reverse());

    await restartApp('/sync', { api, device });
    setOnline(true);

    await screen.findByText('Everything is synced');
    expect(server.entries.filter((entry) => entry.photo_key)).toHaveLength(20);
    await waitFor(() => expect(server.pings.length).toBe(5000));
  });
});

describe('two drivers on one phone', () => {
  async function signOutWithPendingPayment() {
    const { api, trip, server } = createDriverApi();
    const restoreEntries = api.on('post', '/trips/{id}/entries', () =>
      Promise.reject(createApiError(503, 'unavailable')),
    );
    await storeOutboxItems(api.member, [buildPaymentItem(trip)]);
    const app = await renderApp('/profile', { api });
    await waitForCachedText(trip.id);
    await pressButton(/Sign out/);
    await pressButton(/Sign out/);
    await screen.findByLabelText('E-mail');
    restoreEntries();
    return { app, api, server };
  }

  it('neither sends nor shows the first driver’s items and trips to the second', async () => {
    const { app, api, server } = await signOutWithPendingPayment();
    api.member = buildMember({ name: 'Suresh Meena' });

    await restartApp('/my-trips', app);
    await signIn();

    expect(await screen.findByText('No trips assigned')).toBeOnTheScreen();
    expect(screen.queryByText(/Pending sync/)).toBeNull();
    expect(server.entries).toEqual([]);
    expect(api.getRequests('post', '/trips/{id}/entries').map(({ token }) => token)).not.toContain(
      getToken(api.member),
    );
  });

  it('syncs the first driver’s items when they return', async () => {
    const { api, server } = await signOutWithPendingPayment();
    const firstDriver = api.member;
    api.member = buildMember({ name: 'Suresh Meena' });
    await signIn();
    await pressButton(/Sign out/);
    await pressButton(/Sign out/);

    api.member = firstDriver;
    await signIn();

    await waitFor(() => expect(server.entries).toMatchObject([{ type: 'payment', author_id: firstDriver.id }]));
  });

  it('removes the cache and stops tracking at sign-out', async () => {
    const { app } = await signOutWithPendingPayment();

    expect(await AsyncStorage.getItem('query-cache')).toBeNull();
    expect(app.device.state.isTracking).toBe(false);
  });
});

describe('realtime', () => {
  async function openTripAsAdmin() {
    const api = createFakeApi({ role: 'admin' });
    const trip = buildStartedTrip();
    const server = installTripStore(api, [trip]);
    await renderApp(`/trips/${trip.id}`, { api });
    await screen.findByRole('tab', { name: 'Timeline' });
    const entry = buildEntry({ trip_id: trip.id, type: 'checkpoint', place: 'Fatehpur Sikri' });
    return { api, trip, server, entry };
  }

  it('shows an entry once when its event arrives twice', async () => {
    const { api, entry } = await openTripAsAdmin();

    await api.emitter.emit('trip:entry', entry);
    await api.emitter.emit('trip:entry', entry);

    expect(await screen.findAllByText('Fatehpur Sikri')).toHaveLength(1);
  });

  it('shows an entry once that was added while the app was in the background', async () => {
    const { api, server, entry } = await openTripAsAdmin();
    await setAppState('background');
    server.entries.push(entry);
    await api.emitter.emit('trip:entry', entry);

    await setAppState('active');

    expect(await screen.findAllByText('Fatehpur Sikri')).toHaveLength(1);
  });

  it('marks an entry voided when its event arrives', async () => {
    const { api, entry } = await openTripAsAdmin();

    await api.emitter.emit('trip:void', { ...entry, voided: true, void_reason: 'Wrong town' });

    expect(await screen.findByText(/Wrong town/)).toBeOnTheScreen();
  });

  it('takes an open trip from a driver when it is reassigned', async () => {
    const { api, trip } = createDriverApi(buildTrip);
    await renderApp(`/trips/${trip.id}`, { api });
    await screen.findByRole('button', { name: 'Start trip' });
    trip.driver_id = 'another-driver';

    await api.emitter.emit('trip:removed', { trip_id: trip.id });

    expect(await screen.findByText('Not permitted')).toBeOnTheScreen();
  });
});
