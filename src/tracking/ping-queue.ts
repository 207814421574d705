import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ApiClient } from '@/api/client';
import { isRejection } from '@/api/errors';
import type { LocationFix } from '@/device/types';
import { parseStoredJson } from '@/lib/stored-json';
import { isUnsentStart } from '@/outbox/outbox-item';
import { loadOutbox } from '@/outbox/outbox-storage';

import { fixSchema, type TrackedTrip } from './tracked-trip';

/** About 1,600 km of driving, and 2.5 MB of the 6 MB that Android allows. */
export const MAX_QUEUED_PINGS = 8000;
const MAX_BATCH_SIZE = 500;
/** Android allows the location task 15 s. */
const UPLOAD_TIMEOUT_MS = 10_000;

// A key is `ping:<timestampMs>:<memberId>:<tripId>`. One key a ping lets the task append while the app uploads.
const KEY_PREFIX = 'ping:';

function parseKey(key: string): TrackedTrip {
  const [, , memberId = '', tripId = ''] = key.split(':');
  return { memberId, tripId };
}

/** Returns every member's keys, oldest first. */
async function listKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX)).sort();
}

/** Stores `fixes`, and drops the oldest pings beyond `MAX_QUEUED_PINGS`. */
export async function enqueuePings({ memberId, tripId }: TrackedTrip, fixes: LocationFix[]): Promise<void> {
  await AsyncStorage.multiSet(
    fixes.map((fix) => [`${KEY_PREFIX}${fix.timestampMs}:${memberId}:${tripId}`, JSON.stringify(fix)]),
  );
  const excessKeys = (await listKeys()).slice(0, -MAX_QUEUED_PINGS);
  if (excessKeys.length > 0) await AsyncStorage.multiRemove(excessKeys);
}

export interface UploadedBatch {
  tripId: string;
  /** False once the server says that the member is no longer driving the trip. */
  isTripActive: boolean;
}

/**
 * Uploads the newest batch, so that the office sees the current position before the backlog. Pings wait until the
 * server has acknowledged their trip's start. Resolves to null if none can be sent.
 */
export async function uploadPingBatch(api: ApiClient, memberId: string): Promise<UploadedBatch | null> {
  const keys = (await listKeys()).filter((key) => parseKey(key).memberId === memberId);
  if (keys.length === 0) return null;

  const { items } = await loadOutbox(AsyncStorage, memberId);
  const unstartedTripIds = items.filter(isUnsentStart).map((item) => item.trip.id);
  const newestKey = keys.findLast((key) => !unstartedTripIds.includes(parseKey(key).tripId));
  if (!newestKey) return null;

  const { tripId } = parseKey(newestKey);
  const batchKeys = keys.filter((key) => parseKey(key).tripId === tripId).slice(-MAX_BATCH_SIZE);
  const fixes = (await AsyncStorage.multiGet(batchKeys)).flatMap(([, json]) => parseStoredJson(json, fixSchema) ?? []);
  const isTripActive = fixes.length === 0 || (await sendPings(api, tripId, fixes));
  await AsyncStorage.multiRemove(batchKeys);
  return { tripId, isTripActive };
}

/** Resolves to whether the member is still driving the trip. A batch that the API refuses is not worth keeping. */
async function sendPings(api: ApiClient, tripId: string, fixes: LocationFix[]): Promise<boolean> {
  const pings = fixes.map(({ lat, lng, speedKmh, timestampMs }) => ({
    lat,
    lng,
    speed_kmh: speedKmh,
    recorded_at: new Date(timestampMs).toISOString(),
  }));
  try {
    const params = { path: { id: tripId }, body: { pings }, timeout: UPLOAD_TIMEOUT_MS };
    return (await api.post('/trips/{id}/pings', params)).trip_status === 'in_progress';
  } catch (error) {
    if (!isRejection(error)) throw error;
    return error.code === 'validation_failed';
  }
}
