import { createScheduledTrip, createVehicle, expect, test } from './support';

test('adds a vehicle once its registration number is not a duplicate', async ({ admin, openPage }) => {
  await createVehicle(admin, { reg_no: 'MH 12 AB 1234' });
  const page = await openPage(admin, '/fleet');

  await test.step('another spelling of a known number is refused', async () => {
    await page.getByRole('button', { name: 'Add vehicle' }).click();
    await page.getByLabel('Registration no.', { exact: true }).fill('mh-12-ab-1234');
    await page.getByRole('radio', { name: 'Van' }).click();
    await page.getByLabel('Passenger seats').fill('12');
    await page.getByLabel('Current odometer').fill('1,05,000');
    await page.getByRole('button', { name: 'Save vehicle' }).click();
    await expect(page.getByRole('alert')).toContainText('already in your fleet');
  });

  await test.step('the corrected number is saved', async () => {
    await page.getByLabel('Registration no.', { exact: true }).fill('MH 12 AB 1235');
    await page.getByRole('button', { name: 'Save vehicle' }).click();
    await expect(page.getByRole('button', { name: /MH 12 AB 1235/ })).toContainText('Van · 12 seats · 1,05,000 km');
  });
});

test('deactivating a vehicle unassigns its scheduled trip', async ({ admin, driver, openPage }) => {
  const trip = await createScheduledTrip(admin, driver);
  const page = await openPage(admin, `/vehicles/${trip.vehicle_id}`);

  await page.getByRole('button', { name: 'Deactivate vehicle' }).click();
  await expect(page.getByText('1 trip will need a new assignment')).toBeVisible();
  await page.getByRole('button', { name: 'Deactivate', exact: true }).click();

  await expect(page.getByText('This vehicle is inactive')).toBeVisible();
  await expect(page.getByText('No trips yet')).toBeVisible();
});

test('an Admin records a driver’s licence', async ({ admin, driver, openPage }) => {
  const page = await openPage(admin, `/drivers/${driver.member.id}`);

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Licence no.' }).fill('RJ14 20150012345');
  await page.getByRole('button', { name: 'Save licence' }).click();

  await expect(page.getByRole('button', { name: /RJ14 20150012345/ })).toBeVisible();
});
