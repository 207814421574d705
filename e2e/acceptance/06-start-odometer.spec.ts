import { createScheduledTrip, expect, test } from '../support';
import { getEntryRow, openSheet } from '../support/trip-detail';

test('6. Start odometer: with the vehicle at 40000, 39990 is rejected and 40010 starts the trip', async ({
  owner,
  driver,
  openPage,
}) => {
  const trip = await createScheduledTrip(owner, driver);
  const getStoredTrip = () => owner.api.get('/trips/{id}', { path: { id: trip.id } });
  const page = await openPage(driver, '/my-trips');
  const sheet = await openSheet(page, 'Start trip');

  await sheet.getByLabel('Start odometer (km)').fill('39990');
  await sheet.getByRole('button', { name: 'Start trip' }).click();

  await expect(sheet.getByRole('alert')).toContainText('The vehicle’s last reading is 40,000 km');
  expect(await getStoredTrip()).toMatchObject({ status: 'scheduled' });

  await sheet.getByLabel('Start odometer (km)').fill('40010');
  await sheet.getByRole('button', { name: 'Start trip' }).click();

  await expect(getEntryRow(page, 'Trip started')).toContainText('40,010 km');
  await expect.poll(getStoredTrip).toMatchObject({ status: 'in_progress', start_odo: 40_010 });
});
