import { createStartedTrip, expect, test } from '../support';
import { addFuelExpense } from '../support/driver-steps';

const REALTIME_LIMIT_MS = 5000;

test('7. Live timeline: the driver’s expense appears on the Admin’s open timeline within 5 s', async ({
  admin,
  driver,
  openPage,
}) => {
  const trip = await createStartedTrip(admin, driver);
  const adminPage = await openPage(admin, `/trips/${trip.id}`);
  const driverPage = await openPage(driver, `/trips/${trip.id}`);
  await expect(adminPage.getByText('Trip started')).toBeVisible();

  await addFuelExpense(driverPage, '2000');

  await expect(adminPage.getByRole('button', { name: 'Fuel −₹2,000' })).toBeVisible({ timeout: REALTIME_LIMIT_MS });
});
