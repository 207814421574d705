import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/api/client';
import { isRejection } from '@/api/errors';
import type { Trip } from '@/api/types';
import type { LocationAccess, LocationAdapter, TrackingNotification } from '@/device/types';
import { createRetryLoop } from '@/lib/retry-loop';
import { createSerialQueue } from '@/lib/serial-queue';
import type { Outbox } from '@/outbox/outbox';
import { isUnsentStart } from '@/outbox/outbox-item';

import { uploadPingBatch } from './ping-queue';
import { startTracking, stopTracking } from './tracked-trip';

export interface TrackerState {
  /** The member's own choice in Profile. */
  isSharingEnabled: boolean;
  /** Null until the first check. */
  access: LocationAccess | null;
}

export interface Tracker {
  store: StoreApi<TrackerState>;
  setActiveTrip: (trip: Trip | null) => void;
  setSharingEnabled: (isEnabled: boolean) => Promise<void>;
  requestPermission: () => Promise<void>;
  /** Starts or stops location updates to match the trip, the toggle and the permission, then sends what is queued. */
  reconcile: () => Promise<void>;
  /** Stops sending. The system's location updates outlive the app's screens and end with `stopTracking`. */
  stop: () => void;
}

interface TrackerOptions {
  memberId: string;
  api: ApiClient;
  outbox: Outbox;
  location: LocationAdapter;
  getNotification: (trip: Trip) => TrackingNotification;
}

export function isSharingLocation({ isSharingEnabled, access }: TrackerState): boolean {
  return isSharingEnabled && access === 'granted';
}

export async function openTracker(options: TrackerOptions): Promise<Tracker> {
  const { memberId, api, outbox, location, getNotification } = options;
  const preferenceKey = `tracking:sharing:${memberId}`;
  const isSharingEnabled = (await AsyncStorage.getItem(preferenceKey)) !== 'false';
  const store = createStore<TrackerState>(() => ({ isSharingEnabled, access: null }));
  const runSerially = createSerialQueue();
  // Undefined until the member's trips are known: a missing cache must not stop a trip's tracking.
  let activeTrip: Trip | null | undefined;
  let lastReport: { tripId: string; isShared: boolean } | undefined;
  let isStopped = false;

  const uploadLoop = createRetryLoop(
    async () => (await reportSharing()) || (await uploadPingBatch(api, memberId)) !== null,
  );
  // An acknowledged start releases its trip's pings.
  const unsubscribeOutbox = outbox.store.subscribe((state, previous) => {
    if (state.items.filter(isUnsentStart).length < previous.items.filter(isUnsentStart).length) uploadLoop.run();
  });

  /** Tells the server whether the trip's location is shared. Resolves to false if it already knows. */
  async function reportSharing(): Promise<boolean> {
    const tripId = activeTrip?.id;
    const isShared = isSharingLocation(store.getState());
    if (!tripId || (lastReport?.tripId === tripId && lastReport.isShared === isShared)) return false;
    if (outbox.store.getState().items.some((item) => item.trip.id === tripId && isUnsentStart(item))) return false;

    try {
      await api.patch('/me', { body: { location_sharing: isShared } });
    } catch (error) {
      if (!isRejection(error)) throw error;
    }
    lastReport = { tripId, isShared };
    return true;
  }

  async function applyTrackingState(): Promise<void> {
    store.setState({ access: await location.getAccess() });
    if (isStopped) return;

    if (activeTrip === null || !isSharingLocation(store.getState())) {
      await stopTracking(location);
    } else if (activeTrip && focusManager.isFocused()) {
      // Android starts a foreground service only while the app is on screen.
      await startTracking(location, { memberId, tripId: activeTrip.id }, getNotification(activeTrip));
    }
  }

  async function reconcile(): Promise<void> {
    await runSerially(applyTrackingState).catch((error: unknown) => {
      console.warn('Reconciling location updates failed; it is retried on the next return to the foreground', error);
    });
    uploadLoop.run();
  }

  return {
    store,
    reconcile,
    setActiveTrip: (trip) => {
      const hasChanged = activeTrip === undefined || activeTrip?.id !== trip?.id;
      activeTrip = trip;
      if (hasChanged) void reconcile();
    },
    setSharingEnabled: async (isEnabled) => {
      await AsyncStorage.setItem(preferenceKey, String(isEnabled));
      store.setState({ isSharingEnabled: isEnabled });
      await reconcile();
    },
    requestPermission: async () => {
      await location.requestPermission();
      await reconcile();
    },
    stop: () => {
      isStopped = true;
      unsubscribeOutbox();
      uploadLoop.stop();
    },
  };
}
