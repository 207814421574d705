import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadCredentials, saveSession } from '@/session/session-storage';
import { buildFix, buildMember, buildStartedTrip } from '@test/builders';
import { createFakeApi } from '@test/fake-api';
import { installTripStore } from '@test/fake-api/trip-store';
import { createFakeDevice } from '@test/fake-device';
import { setOnline } from '@test/network';
import { buildStartItem, storeOutboxItems } from '@test/outbox-builders';

import { createLocationTask } from './location-task';
import { MAX_QUEUED_PINGS } from './ping-queue';
import { startTracking } from './tracked-trip';

const buildFixAt = (minute: number) => buildFix({ timestampMs: 1_800_000_000_000 + minute * 60_000 });
const listPingKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('ping:'));

async function createTrackedPhone() {
  const api = createFakeApi({ role: 'driver' });
  const trip = buildStartedTrip({ driver_id: api.member.id });
  const server = installTripStore(api, [trip]);
  const device = createFakeDevice();
  await saveSession(device.secureStorage, api.getSession());
  await startTracking(device.location, { memberId: api.member.id, tripId: trip.id }, { title: '', body: '' });
  const handleFixes = createLocationTask({
    server: { baseUrl: 'https://api.example.com', adapter: api.adapter },
    device,
  });
  return { api, trip, server, device, handleFixes };
}

it('uploads every ping among the fixes of one call', async () => {
  const { server, handleFixes } = await createTrackedPhone();

  await handleFixes([buildFixAt(0), buildFixAt(0.5), buildFixAt(1)]);

  expect(server.pings).toHaveLength(2);
  expect(await listPingKeys()).toEqual([]);
});

it('takes one ping from calls that overlap', async () => {
  const { server, handleFixes } = await createTrackedPhone();

  await Promise.all([handleFixes([buildFixAt(0)]), handleFixes([buildFixAt(0.1)])]);

  expect(server.pings).toHaveLength(1);
});

it('queues the ping and keeps the session when the token read throws', async () => {
  const { device, handleFixes } = await createTrackedPhone();
  device.secureStorage.getItem.mockRejectedValueOnce(new Error('User interaction is not allowed'));

  await handleFixes([buildFixAt(0)]);

  expect(await listPingKeys()).toHaveLength(1);
  expect(await loadCredentials(device.secureStorage)).not.toBeNull();
  expect(device.state.isTracking).toBe(true);
});

it('sends the pings queued offline with the next one', async () => {
  const { server, handleFixes } = await createTrackedPhone();
  setOnline(false);
  await handleFixes([buildFixAt(0)]);

  setOnline(true);
  await handleFixes([buildFixAt(1)]);

  expect(server.pings).toHaveLength(2);
});

it('holds pings until the server has acknowledged the start', async () => {
  const { api, trip, server, handleFixes } = await createTrackedPhone();
  await storeOutboxItems(api.member, [buildStartItem(trip)]);

  await handleFixes([buildFixAt(0)]);

  expect(server.pings).toEqual([]);
  expect(await listPingKeys()).toHaveLength(1);
});

it('stops updates when the office has ended the trip', async () => {
  const { trip, device, handleFixes } = await createTrackedPhone();
  trip.status = 'completed';

  await handleFixes([buildFixAt(0)]);

  expect(device.state.isTracking).toBe(false);
});

it('sends nothing with another member’s token', async () => {
  const { api, device, handleFixes } = await createTrackedPhone();
  await saveSession(device.secureStorage, { ...api.getSession(), member: buildMember() });

  await handleFixes([buildFixAt(0)]);

  expect(api.getRequestCount()).toBe(0);
});

it('drops the oldest pings beyond the limit', async () => {
  const { handleFixes } = await createTrackedPhone();
  setOnline(false);

  await handleFixes(Array.from({ length: MAX_QUEUED_PINGS + 5 }, (_, minute) => buildFixAt(minute)));

  const keys = (await listPingKeys()).sort();
  expect(keys).toHaveLength(MAX_QUEUED_PINGS);
  expect(keys[0]).toContain(String(buildFixAt(5).timestampMs));
});
