import path from 'node:path';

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
import { goOffline, recordPayment } from './support/driver-steps';
import { ROOT_DIRECTORY } from './support/environment';
import { submitReading } from './support/trip-detail';
import type { Account } from '../dev/api/accounts';

test('shows the driver’s position on the open Live Map, as a pin that opens the trip', async ({
  admin,
  driver,
  openPage,
}) => {
  const trip = await createScheduledTrip(admin, driver);
  const adminPage = await openPage(admin, '/live-map');
  await expect(adminPage.getByText('No trips in progress')).toBeVisible();

  await submitReading(await openPage(driver, `/trips/${trip.id}`), 'Start', '40010');
  await adminPage.getByRole('button', { name: trip.number, exact: true }).click();

  await expect(adminPage.getByRole('heading', { name: trip.number })).toBeVisible();
});

test('syncs a trip that was started, logged and ended offline', async ({ admin, driver, openPage }) => {
  const trip = await createScheduledTrip(admin, driver);
  const page = await openPage(driver, `/trips/${trip.id}`);
  await goOffline(page);
  await submitReading(page, 'Start', '40010');
  await recordPayment(page, '3150');
  await submitReading(page, 'End', '40310');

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
  await submitReading(page, 'Start', '40010');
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
  await recordPayment(driverPage, '3150');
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
