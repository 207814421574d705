import { addEntry, createStartedTrip, expect, test } from '../support';
import { getEntryRow, getSheet, openSheet, submitReading } from '../support/trip-detail';

test('9. Completion and closing: ending at 40310 gives 300 km, and the closed trip is read-only', async ({
  owner,
  driver,
  openPage,
}) => {
  const trip = await createStartedTrip(owner, driver);
  await addEntry(driver, trip, { type: 'payment', method: 'cash', amount: '3150' });
  const driverPage = await openPage(driver, `/trips/${trip.id}`);

  await submitReading(driverPage, 'End', '40310');

  await expect(driverPage.getByText('300 km', { exact: true })).toBeVisible();
  await expect
    .poll(() => owner.api.get('/vehicles/{id}', { path: { id: trip.vehicle_id! } }))
    .toMatchObject({ odometer_km: 40_310 });

  const officePage = await openPage(owner, `/trips/${trip.id}`);
  const closeSheet = await openSheet(officePage, 'Close trip', 'Close T-0001?');
  await closeSheet.getByRole('button', { name: 'Close trip' }).click();

  for (const page of [officePage, driverPage]) {
    await expect(page.getByText('This trip is closed')).toBeVisible();
    await expect(page.getByRole('button', { name: /Add note|Add expense|Record payment/ })).toHaveCount(0);
  }
  await getEntryRow(officePage, 'Payment in cash').getByRole('button').click();
  await expect(getSheet(officePage, 'Payment in cash')).toContainText('₹3,150.00');
  await expect(officePage.getByRole('button', { name: 'Void entry' })).toHaveCount(0);
  await expect(addEntry(owner, trip, { type: 'note', text: 'Late note' })).rejects.toThrow('trip_closed');
});
