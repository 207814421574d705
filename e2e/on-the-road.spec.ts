import path from 'node:path';

import type { Page } from '@playwright/test';

import { fetchAllPages } from '@/api/pages';
import type { Trip } from '@/api/types';

import {
  addMember,
  changeStatus,
  createScheduledTrip,
  createStartedTrip,
  createTrip,
  createVehicle,
  expect,
  test,
} from './support';
import { ROOT_DIRECTORY } from './support/environment';
import type { Account } from '../dev/api/accounts';

const REALTIME_LIMIT_MS = 5000;

function listEntries({ api }: Account, { id }: Trip) {
  return fetchAllPages(api, '/trips/{id}/entries', { path: { id } });
}

async function submitSheet(page: Page, title: string, fields: Record<string, string>, submitLabel: string) {
  await page.getByRole('button', { name: title, exact: true }).click();
  const sheet = page.getByRole('dialog', { name: title });
  for (const [label, value] of Object.entries(fields)) await sheet.getByLabel(label, { exact: true }).fill(value);
  await sheet.getByRole('button', { name: submitLabel, exact: true }).click();
  await expect(sheet).toBeHidden();
}

const startTrip = (page: Page) => submitSheet(page, 'Start trip', { 'Start odometer (km)': '40010' }, 'Start trip');
const endTrip = (page: Page) => submitSheet(page, 'End trip', { 'End odometer (km)': '40310' }, 'End trip');
const addCheckpoint = (page: Page) =>
  submitSheet(page, 'Add checkpoint', { Place: 'Fatehpur Sikri' }, 'Save checkpoint');
const recordPayment = (page: Page) => submitSheet(page, 'Record payment', { 'Amount (₹)': '3150' }, 'Save payment');

/** Waits for the trip's timeline, so that the trip is cached, then switches to airplane mode. */
async function goOffline(page: Page) {
  await expect(page.getByText(/Nothing logged yet|Trip started/)).toBeVisible();
  await page.context().setOffline(true);
}

test('acceptance 7: the driver’s expense appears on the Admin’s open timeline within 5 s', async ({
  admin,
  driver,
  openPage,
}) => {
  const trip = await createStartedTrip(admin, driver);
  const adminPage = await openPage(admin, `/trips/${trip.id}`);
  const driverPage = await openPage(driver, `/trips/${trip.id}`);
  await expect(adminPage.getByText('Trip started')).toBeVisible();

  await submitSheet(driverPage, 'Add expense', { 'Amount (₹)': '2000' }, 'Save expense');

  await expect(adminPage.getByRole('button', { name: 'Fuel −₹2,000' })).toBeVisible({ timeout: REALTIME_LIMIT_MS });
});

test('acceptance 8: offline entries show as pending, then each reaches the server once', async ({
  admin,
  driver,
  openPage,
}) => {
  const trip = await createStartedTrip(admin, driver);
  const adminPage = await openPage(admin, `/trips/${trip.id}`);
  const driverPage = await openPage(driver, `/trips/${trip.id}`);
  const pendingChip = driverPage.getByRole('button', { name: /Pending sync/ });

  await test.step('add a checkpoint and a payment in airplane mode', async () => {
    await goOffline(driverPage);
    await addCheckpoint(driverPage);
    await recordPayment(driverPage);
    await expect(pendingChip).toContainText('Pending sync (2)');
    await expect(driverPage.getByRole('img', { name: 'Waiting to sync' })).toHaveCount(2);
  });

  await test.step('reconnect', async () => {
    await driverPage.context().setOffline(false);
    await expect(pendingChip).toBeHidden();
    await expect(adminPage.getByText('Fatehpur Sikri')).toHaveCount(1);
    expect((await listEntries(admin, trip)).map((entry) => entry.type)).toEqual(['status', 'checkpoint', 'payment']);
  });
});

test('acceptance 12: without location the driver works on, and the Live Map says so', async ({
  admin,
  driver,
  openPage,
}) => {
  const trip = await createScheduledTrip(admin, driver);
  const adminPage = await openPage(admin, '/live-map');
  const driverPage = await openPage(driver, `/trips/${trip.id}`, { 'preview:location-access': 'denied' });

  await startTrip(driverPage);
  await expect(driverPage.getByText('Location is off').filter({ visible: true })).toBeVisible();

  await addCheckpoint(driverPage);
  await expect
    .poll(() => listEntries(admin, trip))
    .toMatchObject([{ type: 'status' }, { type: 'checkpoint', lat: null }]);

  await expect(adminPage.getByText('Location not shared')).toBeVisible();
});

test('shows the driver’s position on the open Live Map, as a pin that opens the trip', async ({
  admin,
  driver,
  openPage,
}) => {
  const trip = await createScheduledTrip(admin, driver);
  const adminPage = await openPage(admin, '/live-map');
  await expect(adminPage.getByText('No trips in progress')).toBeVisible();

  await startTrip(await openPage(driver, `/trips/${trip.id}`));
  await adminPage.getByRole('button', { name: trip.number, exact: true }).click();

  await expect(adminPage.getByRole('heading', { name: trip.number })).toBeVisible();
});

test('syncs a trip that was started, logged and ended offline', async ({ admin, driver, openPage }) => {
  const trip = await createScheduledTrip(admin, driver);
  const page = await openPage(driver, `/trips/${trip.id}`);
  await goOffline(page);
  await startTrip(page);
  await recordPayment(page);
  await endTrip(page);

  await page.context().setOffline(false);

  await expect
    .poll(() => admin.api.get('/trips/{id}', { path: { id: trip.id } }))
    .toMatchObject({ status: 'completed', distance_km: 300, balance_due: '0.00' });
});

test('shows the reason on a start when the office cancelled the trip meanwhile', async ({
  admin,
  driver,
  openPage,
}) => {
  const trip = await createScheduledTrip(admin, driver);
  const page = await openPage(driver, `/trips/${trip.id}`);
  await goOffline(page);
  await startTrip(page);
  await changeStatus(admin, trip, { status: 'cancelled', text: 'Flight cancelled' });

  await page.context().setOffline(false);

  await expect(page.getByRole('alert').getByText('The office has cancelled this trip.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'End trip' })).toBeHidden();
});

test('shows a rejected payment once in the office’s activity, also after a retry', async ({
  admin,
  driver,
  openPage,
}) => {
  const trip = await createStartedTrip(admin, driver);
  const driverPage = await openPage(driver, `/trips/${trip.id}`);
  await goOffline(driverPage);
  await recordPayment(driverPage);
  await changeStatus(admin, trip, { status: 'completed', odometer: 40_310 });
  await changeStatus(admin, trip, { status: 'closed', confirm_write_off: true });

  await driverPage.context().setOffline(false);
  await expect(driverPage.getByText(/The office has closed this trip/)).toBeVisible();
  await Promise.all([
    driverPage.waitForResponse((response) => response.status() === 409),
    driverPage.getByRole('button', { name: 'Retry' }).click(),
  ]);

  const adminPage = await openPage(admin, '/activity');
  await expect(adminPage.getByText(/could not record a payment of ₹3,150/)).toHaveCount(1);
});

test('gives a driver a trip when assigned and takes it when reassigned, without a refresh', async ({
  owner,
  driver,
  openPage,
}) => {
  const [trip, vehicle, otherDriver] = await Promise.all([
    createTrip(owner),
    createVehicle(owner),
    addMember(owner, 'driver', 'Suresh Meena'),
  ]);
  const assignTrip = ({ member }: Account) =>
    owner.api.put('/trips/{id}/assignment', {
      path: { id: trip.id },
      body: { driver_id: member.id, vehicle_id: vehicle.id },
    });
  const page = await openPage(driver, '/my-trips');
  await expect(page.getByText('No trips assigned')).toBeVisible();

  await assignTrip(driver);
  await expect(page.getByText('Lotus Holidays')).toBeVisible();

  await assignTrip(otherDriver);
  await expect(page.getByText('No trips assigned')).toBeVisible();
});

test('shows the office a receipt that the driver attached offline', async ({ admin, driver, openPage }) => {
  const trip = await createStartedTrip(admin, driver);
  const adminPage = await openPage(admin, `/trips/${trip.id}`);
  const driverPage = await openPage(driver, `/trips/${trip.id}`);
  await goOffline(driverPage);
  await driverPage.getByRole('button', { name: 'Add expense' }).click();
  await driverPage.getByLabel('Amount (₹)').fill('2000');
  const [chooser] = await Promise.all([
    driverPage.waitForEvent('filechooser'),
    driverPage.getByRole('button', { name: 'Receipt' }).click(),
  ]);
  await chooser.setFiles(path.join(ROOT_DIRECTORY, 'assets/icon.png'));
  await expect(driverPage.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await driverPage.getByRole('button', { name: 'Save expense' }).click();

  await driverPage.context().setOffline(false);
  await adminPage.getByRole('button', { name: 'View photo' }).click();

  await expect(adminPage.getByRole('dialog').getByRole('img', { name: 'Photo' })).toHaveJSProperty(
    'naturalWidth',
    1024,
  );
});
