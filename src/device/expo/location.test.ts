import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { defineLocationTask, location } from './location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

it('requests frequent, accurate updates that never pause, in a foreground service', async () => {
  await location.startUpdates({ title: 'Sharing', body: 'Until the trip ends' });

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining({
      accuracy: Location.Accuracy.High,
      distanceInterval: 0,
      timeInterval: 10_000,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'Sharing', notificationBody: 'Until the trip ends' },
    }),
  );
});

it('asks for the foreground permission only', async () => {
  await location.requestPermission();

  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalled();
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

it('does not stop a task that is not registered, which would throw', async () => {
  jest.mocked(TaskManager.isTaskRegisteredAsync).mockResolvedValue(false);

  await location.stopUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it.each([
  ['granted', true, 'granted'],
  ['granted', false, 'services_disabled'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'denied'],
])('reports permission %s with services enabled %s as %s', async (status, hasServices, expected) => {
  const permission = { status, granted: status === 'granted' } as Location.LocationPermissionResponse;
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission);
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(hasServices);

  expect(await location.getAccess()).toBe(expected);
});

it('passes on every location of a task call, with its speed in km/h or null', async () => {
  const handleFixes = jest.fn();
  defineLocationTask(handleFixes);
  const runTask = jest.mocked(TaskManager.defineTask).mock.calls[0]![1];
  const locations = [10, -1, null].map((speed) => ({ coords: { latitude: 26, longitude: 75, speed }, timestamp: 1.4 }));

  await runTask({ data: { locations }, error: null, executionInfo: { eventId: '', taskName: '' } });

  expect(handleFixes).toHaveBeenCalledWith(
    [36, null, null].map((speedKmh) => ({ lat: 26, lng: 75, speedKmh, timestampMs: 1 })),
  );
});
