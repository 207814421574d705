import { createScheduledTrip, expect, test } from '../support';
import { addCheckpoint, listEntries } from '../support/driver-steps';
import { submitReading } from '../support/trip-detail';

test('12. Location denied: the driver works on, and the Live Map says so', async ({ admin, driver, openPage }) => {
  const trip = await createScheduledTrip(admin, driver);
  const adminPage = await openPage(admin, '/live-map');
  const driverPage = await openPage(driver, `/trips/${trip.id}`, { 'preview:location-access': 'denied' });

  await submitReading(driverPage, 'Start', '40010');
  await expect(driverPage.getByText('Location is off').filter({ visible: true })).toBeVisible();

  await addCheckpoint(driverPage, 'Fatehpur Sikri');
  await expect
    .poll(() => listEntries(admin, trip))
    .toMatchObject([{ type: 'status' }, { type: 'checkpoint', lat: null }]);

  await expect(adminPage.getByText('Location not shared')).toBeVisible();
});
