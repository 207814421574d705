import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { LocationAdapter, LocationFix } from '../types';

const LOCATION_TASK = 'trip-location';
const KMH_PER_METER_PER_SECOND = 3.6;

/** Must be called at module scope of the entry point, because the system runs the task without mounting React. */
export function defineLocationTask(handleFixes: (fixes: LocationFix[]) => Promise<void>): void {
  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(LOCATION_TASK, async ({ data, error }) => {
    if (!error) await handleFixes(data.locations.map(convertToFix));
  });
}

export const location: LocationAdapter = {
  getAccess: async () => {
    const permission = await Location.getForegroundPermissionsAsync();
    if (!permission.granted) {
      return permission.status === Location.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
    }
    return (await Location.hasServicesEnabledAsync()) ? 'granted' : 'services_disabled';
  },

  // Updates start while the app is on screen, so the foreground permission covers them in the background too.
  requestPermission: async () => {
    await Location.requestForegroundPermissionsAsync();
  },

  getRecentFix: async (maxAgeMs) =>
    convertToFix(
      (await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs })) ??
        (await Location.getCurrentPositionAsync({
          accuracy: Location.Accuracy.High,
          mayShowUserSettingsDialog: false,
        })),
    ),

  // The native options cannot express "60 s or 200 m", so the task receives frequent fixes and filters them.
  startUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(LOCATION_TASK, {
      accuracy: Location.Accuracy.High,
      distanceInterval: 0,
      timeInterval: 10_000,
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.AutomotiveNavigation,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    }),

  stopUpdates: async () => {
    if (await TaskManager.isTaskRegisteredAsync(LOCATION_TASK)) await Location.stopLocationUpdatesAsync(LOCATION_TASK);
  },
};

function convertToFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  // An unknown speed is -1 on iOS and null on Android.
  const speedKmh = coords.speed !== null && coords.speed >= 0 ? coords.speed * KMH_PER_METER_PER_SECOND : null;
  return { lat: coords.latitude, lng: coords.longitude, speedKmh, timestampMs: Math.round(timestamp) };
}
