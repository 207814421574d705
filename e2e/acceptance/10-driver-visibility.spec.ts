import { addMember, createScheduledTrip, expect, test } from '../support';

test('10. Driver visibility: Customers and another driver’s trip are "Not permitted"', async ({
  owner,
  driver,
  openPage,
}) => {
  const otherDriver = await addMember(owner, 'driver', 'Imran Khan');
  const otherTrip = await createScheduledTrip(owner, otherDriver);
  const page = await openPage(driver, '/customers');

  await test.step('the Customers route', async () => {
    await expect(page.getByRole('heading', { name: 'Not permitted' })).toBeVisible();
    await expect(page.getByText(otherTrip.customer.name)).toHaveCount(0);
  });

  await test.step('another driver’s trip', async () => {
    await page.goto(`/trips/${otherTrip.id}`);
    await expect(page.getByRole('heading', { name: 'Not permitted' })).toBeVisible();
    await expect(page.getByText(otherTrip.pickup)).toHaveCount(0);
  });
});
