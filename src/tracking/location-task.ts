import { createApiClient, type ApiClientOptions } from '@/api/client';
import { hasStatus } from '@/api/errors';
import type { LocationAdapter, LocationFix, SecureStorage } from '@/device/types';
import { createSerialQueue } from '@/lib/serial-queue';
import { loadCredentials } from '@/session/session-storage';

import { selectPings } from './ping-filter';
import { enqueuePings, uploadPingBatch } from './ping-queue';
import { loadLastPing, loadTrackedTrip, saveLastPing, stopTracking, type TrackedTrip } from './tracked-trip';

interface LocationTaskOptions {
  server: Pick<ApiClientOptions, 'baseUrl' | 'adapter'>;
  device: { secureStorage: SecureStorage; location: Pick<LocationAdapter, 'stopUpdates'> };
}

/** Returns the handler of location fixes. It needs no React tree, and stores pings before it tries to upload them. */
export function createLocationTask({ server, device }: LocationTaskOptions): (fixes: LocationFix[]) => Promise<void> {
  // iOS may deliver a fix every second, before the previous call has stored its ping.
  const runSerially = createSerialQueue();

  /** Resolves to the tracked trip if a ping was queued for it. */
  async function recordFixes(fixes: LocationFix[]): Promise<TrackedTrip | null> {
    const trackedTrip = await loadTrackedTrip();
    if (!trackedTrip) {
      await device.location.stopUpdates();
      return null;
    }
    const pings = selectPings(await loadLastPing(trackedTrip.tripId), fixes);
    const lastPing = pings.at(-1);
    if (!lastPing) return null;

    await enqueuePings(trackedTrip, pings);
    await saveLastPing(trackedTrip.tripId, lastPing);
    return trackedTrip;
  }

  /** Resolves to false if the member has signed out or is no longer driving the trip. */
  async function uploadPings({ memberId, tripId }: TrackedTrip): Promise<boolean> {
    try {
      const credentials = await loadCredentials(device.secureStorage);
      if (credentials?.memberId !== memberId) return false;
      const batch = await uploadPingBatch(createApiClient({ ...server, getToken: () => credentials.token }), memberId);
      return batch?.tripId !== tripId || batch.isTripActive;
    } catch (error) {
      // After a locked keychain or a failed request the pings stay queued for the next call.
      return !hasStatus(error, 401);
    }
  }

  return async (fixes) => {
    const trackedTrip = await runSerially(() => recordFixes(fixes));
    if (!trackedTrip || (await uploadPings(trackedTrip))) return;
    // The next trip may have started during the upload.
    if ((await loadTrackedTrip())?.tripId === trackedTrip.tripId) await stopTracking(device.location);
  };
}
