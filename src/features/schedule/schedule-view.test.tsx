import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMember, buildTrip } from '@test/builders';
import { createApiError, createFakeApi, createPage } from '@test/fake-api';
import { installTripStore } from '@test/fake-api/trip-store';
import { buildVehicle, installVehicles } from '@test/fake-api/vehicles';
import { flushEffects, renderApp } from '@test/render-app';
import { pickDate, pressButton } from '@test/user-actions';

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => jest.requireActual('@test/list-layout'));

const DRIVER = buildMember({ name: 'Salim Khan' });
const INTERVAL = { start_at: '2099-01-20T04:30:00.000Z', end_at: '2099-01-20T12:30:00.000Z' };

function buildVehicles(vehicleCount: number) {
  return Array.from({ length: vehicleCount }, (_, index) =>
    buildVehicle({ id: `vehicle-${index}`, reg_no: `RJ 14 TA ${1000 + index}` }),
  );
}

function createScheduleApi(trips = [], vehicles = buildVehicles(2)) {
  const api = createFakeApi();
  installTripStore(api, trips);
  installVehicles(api, vehicles);
  api.on('get', '/members', () => createPage([DRIVER]));
  return api;
}

function renderSchedule(api) {
  return renderApp('/trips?view=schedule&date=2099-01-20', { api });
}

it('describes a trip on the board and opens it', async () => {
  await renderSchedule(createScheduleApi([buildTrip({ ...INTERVAL, vehicle_id: 'vehicle-0' })]));

  await pressButton('T-0001 · Taj East Gate, Agra, Scheduled, 20 Jan 2099, 10:00 am to 20 Jan 2099, 6:00 pm');

  expect(await screen.findByRole('heading', { name: 'T-0001' })).toBeOnTheScreen();
});

it('leaves out cancelled trips', async () => {
  await renderSchedule(createScheduleApi([buildTrip({ ...INTERVAL, vehicle_id: 'vehicle-0', status: 'cancelled' })]));

  await screen.findByText('RJ 14 TA 1000');

  expect(screen.queryByText(/T-0001/)).toBeNull();
});

it('shows an inactive vehicle only on a day when it has a trip', async () => {
  const vehicles = buildVehicles(2).map((vehicle) => ({ ...vehicle, active: false }));

  await renderSchedule(createScheduleApi([buildTrip({ ...INTERVAL, vehicle_id: 'vehicle-1' })], vehicles));

  expect(await screen.findByText('RJ 14 TA 1001')).toBeOnTheScreen();
  expect(screen.queryByText('RJ 14 TA 1000')).toBeNull();
});

it('switches the rows to drivers', async () => {
  await renderSchedule(createScheduleApi([buildTrip({ ...INTERVAL, driver_id: DRIVER.id })]));

  await pressButton(/Switch to drivers/);

  expect(await screen.findByText('Salim Khan')).toBeOnTheScreen();
  expect(screen.getByText('1 trip')).toBeOnTheScreen();
});

it('loads the day that is picked', async () => {
  const { api } = await renderSchedule(createScheduleApi());

  await pickDate('Go to date', '2099-03-05');

  const getLastQuery = () => api.getRequests('get', '/trips').at(-1).query;
  await waitFor(() => expect(getLastQuery()).toMatchObject({ from: '2099-03-05', to: '2099-03-05' }));
});

it('returns to today with one tap', async () => {
  const { api } = await renderSchedule(createScheduleApi());

  await pressButton('Go to today');

  expect(api.getRequests('get', '/trips').at(-1).query).toMatchObject({ view: 'today' });
});

it('assigns an unassigned trip in three taps', async () => {
  const trip = buildTrip({ ...INTERVAL, status: 'unassigned' });
  const [vehicle] = buildVehicles(1);
  const api = createScheduleApi([trip], [vehicle]);
  api.on('get', '/trips/{id}/availability', () => ({
    drivers: [{ ...DRIVER, warnings: [] }],
    vehicles: [{ ...vehicle, warnings: [] }],
  }));
  api.on('put', '/trips/{id}/assignment', ({ body }) => Object.assign(trip, body, { status: 'scheduled' }));
  await renderSchedule(api);

  await pressButton('Assign T-0001');
  fireEvent.press(await screen.findByText('Salim Khan'));
  await pressButton('Assign');

  expect(await screen.findByRole('button', { name: /T-0001.*Scheduled/ })).toBeOnTheScreen();
});

it('mounts no more rows for 250 vehicles than for 50', async () => {
  const countMountedRows = async (vehicleCount: number) => {
    await renderSchedule(createScheduleApi([], buildVehicles(vehicleCount)));
    await screen.findByText('RJ 14 TA 1000');
    await flushEffects();
    const rowCount = screen.getAllByText(/^RJ 14 TA/).length;
    screen.unmount();
    return rowCount;
  };

  const smallFleetRowCount = await countMountedRows(50);
  const largeFleetRowCount = await countMountedRows(250);

  expect(smallFleetRowCount).toBeLessThan(50);
  expect(largeFleetRowCount).toBe(smallFleetRowCount);
});

it('points an organization without vehicles to Fleet', async () => {
  await renderSchedule(createScheduleApi([], []));

  expect(await screen.findByText('No vehicles yet')).toBeOnTheScreen();
});

it('does not show vehicles as free when the trips fail to load', async () => {
  const api = createScheduleApi();
  api.on('get', '/trips', () => Promise.reject(createApiError(500, 'internal')));

  await renderSchedule(api);

  expect(await screen.findByText('Could not load this')).toBeOnTheScreen();
  expect(screen.queryByText('RJ 14 TA 1000')).toBeNull();
});
