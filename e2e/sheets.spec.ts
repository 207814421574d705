import { createStartedTrip, expect, test } from './support';
import { openSheet } from './support/trip-detail';

test('closes a saved sheet although its backdrop is tapped during the animation', async ({
  owner,
  driver,
  openPage,
}) => {
  const trip = await createStartedTrip(owner, driver);
  const page = await openPage(driver, `/trips/${trip.id}`);
  const sheet = await openSheet(page, 'Add expense');
  await sheet.getByLabel('Amount (₹)').fill('2000');

  await sheet.getByRole('button', { name: 'Save expense' }).click();
  await page.waitForFunction(() => document.body.textContent?.includes('Expense saved'));
  await page.mouse.click(195, 120);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
