import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { LocationAccess } from '@/device/types';
import { setAppState } from '@test/app-state';
import { buildStartedTrip, buildTrip } from '@test/builders';
import { createFakeApi } from '@test/fake-api';
import { installTripStore } from '@test/fake-api/trip-store';
import { createFakeDevice } from '@test/fake-device';
import { renderApp } from '@test/render-app';

function createDriver(access: LocationAccess = 'granted', buildOwnTrip = buildStartedTrip) {
  const api = createFakeApi({ role: 'driver' });
  const trip = buildOwnTrip({ driver_id: api.member.id });
  const device = createFakeDevice();
  device.state.locationAccess = access;
  return { api, device, trip, server: installTripStore(api, [trip]) };
}

async function saveExpense() {
  fireEvent.press(await screen.findByRole('button', { name: 'Add expense' }));
  fireEvent.changeText(await screen.findByLabelText('Amount (₹)'), '2000');
  await screen.findByRole('button', { name: 'Save expense' });
  fireEvent.press(screen.getByRole('button', { name: 'Save expense' }));
}

describe('tracking', () => {
  it('resumes at launch for a trip in progress', async () => {
    const { device } = await renderApp('/my-trips', createDriver());

    await waitFor(() => expect(device.state.isTracking).toBe(true));
  });

  it('stops a registration that outlived its trip', async () => {
    const driver = createDriver('granted', buildTrip);
    driver.device.state.isTracking = true;

    await renderApp('/my-trips', driver);

    await waitFor(() => expect(driver.device.state.isTracking).toBe(false));
  });

  it('stops when the office ends the trip', async () => {
    const driver = createDriver();
    await renderApp('/my-trips', driver);
    await waitFor(() => expect(driver.device.state.isTracking).toBe(true));

    await driver.api.emitter.emit('trip:status', Object.assign(driver.trip, { status: 'completed' as const }));

    await waitFor(() => expect(driver.device.state.isTracking).toBe(false));
  });

  it('stops and tells the server when sharing is turned off', async () => {
    const { api, device } = await renderApp('/profile', createDriver());
    await waitFor(() => expect(device.state.isTracking).toBe(true));

    fireEvent.press(await screen.findByLabelText('Share location'));

    await waitFor(() => expect(api.member.location_sharing).toBe(false));
    expect(device.state.isTracking).toBe(false);
  });
});

describe('permission', () => {
  it('shows the disclosure before the system’s prompt', async () => {
    const { device } = await renderApp('/my-trips', createDriver('undetermined'));
    await screen.findByText('Share your location on this trip?');
    expect(device.location.requestPermission).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

    await waitFor(() => expect(device.state.isTracking).toBe(true));
  });

  it('shows a banner that opens Settings when denied', async () => {
    const { device } = await renderApp('/my-trips', createDriver('denied'));

    fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

    expect(screen.getByText('Location is off')).toBeOnTheScreen();
    expect(device.openSettings).toHaveBeenCalled();
  });

  it('starts tracking on return from Settings', async () => {
    const { device } = await renderApp('/my-trips', createDriver('denied'));
    await setAppState('background');
    device.state.locationAccess = 'granted';

    await setAppState('active');

    await waitFor(() => expect(device.state.isTracking).toBe(true));
    expect(screen.queryByText('Location is off')).toBeNull();
  });
});

describe('an entry’s position', () => {
  it('is the recent fix', async () => {
    const driver = createDriver();
    await renderApp(`/trips/${driver.trip.id}`, driver);

    await saveExpense();

    await waitFor(() => expect(driver.server.entries).toMatchObject([{ lat: 26.9124, lng: 75.7873 }]));
  });

  it('is left out when the position request never resolves, and the expense saves at once', async () => {
    const driver = createDriver();
    driver.device.location.getRecentFix.mockReturnValue(new Promise(() => undefined));
    await renderApp(`/trips/${driver.trip.id}`, driver);

    await saveExpense();

    await waitFor(() => expect(driver.server.entries).toMatchObject([{ type: 'expense', lat: null }]));
  });
});
