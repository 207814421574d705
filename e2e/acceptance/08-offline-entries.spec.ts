import { createStartedTrip, expect, test } from '../support';
import { addCheckpoint, goOffline, listEntries, recordPayment } from '../support/driver-steps';

test('8. Offline entries: both show as pending, then each reaches the server once', async ({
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
    await addCheckpoint(driverPage, 'Fatehpur Sikri');
    await recordPayment(driverPage, '3150');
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
