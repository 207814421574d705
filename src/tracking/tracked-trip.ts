import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import type { LocationAdapter, LocationFix, TrackingNotification } from '@/device/types';
import { parseStoredJson } from '@/lib/stored-json';

// The location task runs without React, so it learns from storage whose trip is being tracked.
const TRACKED_TRIP_KEY = 'tracking:trip';
const LAST_PING_KEY = 'tracking:last-ping';

const trackedTripSchema = z.object({ memberId: z.string(), tripId: z.string() });
export type TrackedTrip = z.infer<typeof trackedTripSchema>;

export const fixSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  speedKmh: z.number().nullable(),
  timestampMs: z.number(),
});

const lastPingSchema = z.object({ tripId: z.string(), fix: fixSchema });

export async function loadTrackedTrip(): Promise<TrackedTrip | null> {
  return parseStoredJson(await AsyncStorage.getItem(TRACKED_TRIP_KEY), trackedTripSchema);
}

export async function startTracking(
  location: LocationAdapter,
  trackedTrip: TrackedTrip,
  notification: TrackingNotification,
): Promise<void> {
  await AsyncStorage.setItem(TRACKED_TRIP_KEY, JSON.stringify(trackedTrip));
  await location.startUpdates(notification);
}

export async function stopTracking(location: Pick<LocationAdapter, 'stopUpdates'>): Promise<void> {
  await AsyncStorage.multiRemove([TRACKED_TRIP_KEY, LAST_PING_KEY]);
  await location.stopUpdates();
}

export async function loadLastPing(tripId: string): Promise<LocationFix | null> {
  const lastPing = parseStoredJson(await AsyncStorage.getItem(LAST_PING_KEY), lastPingSchema);
  return lastPing?.tripId === tripId ? lastPing.fix : null;
}

export function saveLastPing(tripId: string, fix: LocationFix): Promise<void> {
  return AsyncStorage.setItem(LAST_PING_KEY, JSON.stringify({ tripId, fix }));
}
