import AsyncStorage from '@react-native-async-storage/async-storage';

import { createApiClient } from '@/api/client';
import type { Trip } from '@/api/types';
import { buildStartedTrip, buildTrip } from '@test/builders';
import { createApiError, createFakeApi, RawResponse } from '@test/fake-api';
import { installTripStore } from '@test/fake-api/trip-store';
import { createFakeDevice } from '@test/fake-device';
import { setOnline } from '@test/network';
import { buildEndItem, buildEntryItem, buildPaymentItem, buildStartItem, buildVoidItem } from '@test/outbox-builders';

import { openOutbox } from './outbox';
import type { OutboxItem } from './outbox-item';
import { getItemKey } from './outbox-storage';

const DRIVER_ID = 'driver-1';
const LONGEST_RETRY_DELAY_MS = 30_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const buildOwnTrip = (overrides?: Partial<Trip>) => buildTrip({ driver_id: DRIVER_ID, ...overrides });
const buildOwnStartedTrip = () => buildStartedTrip({ driver_id: DRIVER_ID });
const waitForSending = () => jest.advanceTimersByTimeAsync(0);
const waitForRetry = () => jest.advanceTimersByTimeAsync(LONGEST_RETRY_DELAY_MS);

async function createOutbox(...trips: Trip[]) {
  const api = createFakeApi({ role: 'driver', member: { id: DRIVER_ID } });
  const server = installTripStore(api, trips);
  const device = createFakeDevice();
  const options = {
    memberId: DRIVER_ID,
    api: createApiClient({ baseUrl: 'https://api.example.com', adapter: api.adapter, getToken: () => 'token' }),
    storage: AsyncStorage,
    photoFiles: device.photoFiles,
    onAcknowledged: async () => undefined,
    onRejected: () => undefined,
  };
  const outbox = await openOutbox(options);

  return {
    api,
    server,
    device,
    outbox,
    getItems: () => outbox.store.getState().items,
    enqueueItems: async (...items: OutboxItem[]) => {
      for (const item of items) await outbox.enqueue(item);
      await waitForSending();
    },
    restartOutbox: () => {
      outbox.stop();
      return openOutbox(options);
    },
    attachPhoto: async (item: OutboxItem) => ({ ...item, photo_file: await device.photoFiles.save({ uri: 'picked' }) }),
  };
}

describe('delivery', () => {
  it('removes an item once the API acknowledges it', async () => {
    const trip = buildOwnStartedTrip();
    const { server, enqueueItems } = await createOutbox(trip);

    await enqueueItems(buildPaymentItem(trip));

    expect(server.entries).toMatchObject([{ type: 'payment', amount: '500.00' }]);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('stores one row when the server commits a payment and the response is lost', async () => {
    const trip = buildOwnStartedTrip();
    const { api, server, getItems, enqueueItems } = await createOutbox(trip);
    api.loseNextResponse('post', '/trips/{id}/entries');

    await enqueueItems(buildPaymentItem(trip));
    await waitForRetry();

    expect(api.getRequests('post', '/trips/{id}/entries')).toHaveLength(2);
    expect(server.entries).toHaveLength(1);
    expect(getItems()).toEqual([]);
  });

  it.each([
    ['a portal that answers 200 with HTML', new RawResponse('text/html', '<h1>Hotel Wi-Fi</h1>')],
    ['a portal that answers 403 with HTML', new RawResponse('text/html', '<h1>Blocked</h1>', 403)],
    ['JSON that does not acknowledge the client_id', new RawResponse('application/json', '{"ok":true}')],
    ['a 429', createApiError(429, 'rate_limited')],
    ['a 503', createApiError(503, 'unavailable')],
  ])('keeps an item pending and retries it after %s', async (_, reply) => {
    const trip = buildOwnStartedTrip();
    const { api, getItems, enqueueItems } = await createOutbox(trip);
    api.on('post', '/trips/{id}/entries', () => (reply instanceof RawResponse ? reply : Promise.reject(reply)));

    await enqueueItems(buildPaymentItem(trip));
    await waitForRetry();

    expect(getItems()).toMatchObject([{ state: 'pending' }]);
    expect(getItems()[0]?.attempts).toBeGreaterThan(1);
  });

  it('pauses after a 401', async () => {
    const trip = buildOwnStartedTrip();
    const { api, getItems, enqueueItems } = await createOutbox(trip);
    api.on('post', '/trips/{id}/entries', () => Promise.reject(createApiError(401, 'unauthenticated')));

    await enqueueItems(buildPaymentItem(trip));
    await waitForRetry();

    expect(api.getRequests('post', '/trips/{id}/entries')).toHaveLength(1);
    expect(getItems()).toMatchObject([{ state: 'pending' }]);
  });

  it('ends one trip and starts the next when both were done offline', async () => {
    const [first, second] = [buildOwnStartedTrip(), buildOwnTrip()];
    const { enqueueItems } = await createOutbox(first, second);
    setOnline(false);
    await enqueueItems(buildEndItem(first, 40_310), buildStartItem(second, 40_315));

    setOnline(true);
    await waitForRetry();

    expect([first.status, second.status]).toEqual(['completed', 'in_progress']);
  });

  it('keeps the order of items across a restart', async () => {
    const trip = buildOwnStartedTrip();
    const { server, enqueueItems, restartOutbox } = await createOutbox(trip);
    const items = Array.from({ length: 12 }, () => buildEntryItem(trip));
    setOnline(false);
    await enqueueItems(...items.slice(0, -1));

    const restarted = await restartOutbox();
    setOnline(true);
    await restarted.enqueue(items.at(-1)!);
    await waitForSending();

    expect(server.entries.map((entry) => entry.client_id)).toEqual(items.map((item) => item.client_id));
  });
});

describe('rejection', () => {
  it('still syncs another trip’s items', async () => {
    const [cancelled, other] = [buildOwnTrip({ status: 'cancelled' }), buildOwnTrip()];
    const { getItems, enqueueItems } = await createOutbox(cancelled, other);

    await enqueueItems(buildStartItem(cancelled), buildStartItem(other));

    expect(other.status).toBe('in_progress');
    expect(getItems()).toMatchObject([{ state: 'rejected', last_error: { code: 'trip_cancelled' } }]);
  });

  it('sends the later items of a cancelled trip, so that the office learns of them', async () => {
    const trip = buildOwnTrip({ status: 'cancelled' });
    const { api, enqueueItems } = await createOutbox(trip);

    await enqueueItems(buildStartItem(trip), buildPaymentItem(trip));

    expect(api.getRequests('post', '/trips/{id}/entries')).toHaveLength(1);
  });

  it('holds a trip’s later items after its start is rejected for the odometer', async () => {
    const trip = buildOwnTrip();
    const { api, getItems, enqueueItems } = await createOutbox(trip);

    await enqueueItems(buildStartItem(trip, 39_990), buildPaymentItem(trip));

    expect(getItems().map((item) => item.state)).toEqual(['rejected', 'pending']);
    expect(api.getRequests('post', '/trips/{id}/entries')).toEqual([]);
  });

  it('releases the held items when the start is retried after a correction', async () => {
    const trip = buildOwnTrip();
    const { server, outbox, getItems, enqueueItems } = await createOutbox(trip);
    await enqueueItems(buildStartItem(trip, 39_990), buildPaymentItem(trip));
    trip.vehicle!.odometer_km = 39_900;

    await outbox.retry(getItems()[0]!);
    await waitForSending();

    expect(server.entries.map((entry) => entry.type)).toEqual(['status', 'payment']);
  });

  it('sends the void of a payment that a closed trip refused, so that the office learns of both', async () => {
    const trip = buildOwnTrip({ status: 'closed' });
    const { api, enqueueItems } = await createOutbox(trip);
    const payment = buildPaymentItem(trip);

    await enqueueItems(payment, buildVoidItem(trip, payment));

    expect(api.getRequests('post', '/trips/{id}/entries/{client_id}/void')).toHaveLength(1);
  });

  it('retries a payment together with its rejected void', async () => {
    const trip = buildOwnTrip({ driver_id: 'another-driver' });
    const { server, outbox, getItems, enqueueItems } = await createOutbox(trip);
    const payment = buildPaymentItem(trip);
    await enqueueItems(payment, buildVoidItem(trip, payment));
    trip.driver_id = DRIVER_ID;

    await outbox.retry(getItems()[0]!);
    await waitForSending();

    expect(server.entries).toMatchObject([{ type: 'payment', voided: true }]);
  });

  it('holds the void of an entry that was rejected for its input', async () => {
    const trip = buildOwnStartedTrip();
    const { api, getItems, enqueueItems } = await createOutbox(trip);
    api.on('post', '/trips/{id}/entries', () => Promise.reject(createApiError(422, 'validation_failed')));
    const payment = buildPaymentItem(trip);

    await enqueueItems(payment, buildVoidItem(trip, payment));

    expect(getItems().map((item) => item.state)).toEqual(['rejected', 'pending']);
  });

  it('discards an entry together with its void and its photo', async () => {
    const trip = buildOwnTrip({ status: 'closed' });
    const { device, outbox, getItems, enqueueItems, attachPhoto } = await createOutbox(trip);
    const payment = await attachPhoto(buildPaymentItem(trip));
    await enqueueItems(payment, buildVoidItem(trip, payment));

    await outbox.discard(getItems()[0]!);

    expect(getItems()).toEqual([]);
    expect(device.state.photoFiles.size).toBe(0);
  });
});

describe('photos', () => {
  it('uploads a photo after its entry, then deletes the file', async () => {
    const trip = buildOwnStartedTrip();
    const { server, device, enqueueItems, attachPhoto } = await createOutbox(trip);

    await enqueueItems(await attachPhoto(buildEntryItem(trip)));

    expect(server.entries[0]?.photo_key).toEqual(expect.any(String));
    expect(device.state.photoFiles.size).toBe(0);
  });

  it('keeps a failed photo queued without delaying later entries', async () => {
    const trip = buildOwnStartedTrip();
    const { api, server, getItems, enqueueItems, attachPhoto } = await createOutbox(trip);
    api.on('post', '/media', () => Promise.reject(createApiError(503, 'unavailable')));

    await enqueueItems(await attachPhoto(buildEntryItem(trip)), buildPaymentItem(trip));

    expect(server.entries).toHaveLength(2);
    expect(getItems()).toMatchObject([{ stage: 'photo', state: 'pending' }]);
  });

  it('reports a photo whose file is gone', async () => {
    const trip = buildOwnStartedTrip();
    const { getItems, enqueueItems } = await createOutbox(trip);

    await enqueueItems({ ...buildEntryItem(trip), photo_file: 'deleted.jpg' });

    expect(getItems()).toMatchObject([{ stage: 'photo', state: 'rejected', last_error: 'photo_missing' }]);
  });
});

describe('storage', () => {
  it('rejects an action that cannot be stored, and neither shows nor sends it', async () => {
    const trip = buildOwnStartedTrip();
    const { server, outbox, getItems } = await createOutbox(trip);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

    await expect(outbox.enqueue(buildPaymentItem(trip))).rejects.toMatchObject({ name: 'StorageError' });
    await waitForSending();

    expect([getItems(), server.entries]).toEqual([[], []]);
  });

  it.each([
    ['truncated JSON', '{"client_id":"'],
    ['another shape', '{"client_id":"damaged"}'],
  ])('reports an item stored as %s and sends the rest', async (_, storedValue) => {
    const trip = buildOwnStartedTrip();
    const { server, enqueueItems, restartOutbox } = await createOutbox(trip);
    setOnline(false);
    await enqueueItems(buildPaymentItem(trip));
    await AsyncStorage.setItem(getItemKey(DRIVER_ID, 'damaged'), storedValue);

    const restarted = await restartOutbox();
    setOnline(true);
    restarted.flush();
    await waitForSending();

    expect(restarted.store.getState()).toEqual({ items: [], unreadableKeys: [getItemKey(DRIVER_ID, 'damaged')] });
    expect(server.entries).toHaveLength(1);
  });
});
