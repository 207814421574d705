import { addEntry, createStartedTrip, expect, test } from './support';

test('tracks a driver’s cash from the advance to the handover', async ({ owner, driver, openPage }) => {
  const trip = await createStartedTrip(owner, driver);
  const page = await openPage(owner, '/cash');

  await test.step('the office gives an advance of 3000', async () => {
    await page.getByRole('button', { name: driver.member.name }).click();
    await page.getByRole('button', { name: 'Give advance' }).click();
    await page.getByLabel('Amount (₹)').fill('3,000');
    await page.getByRole('button', { name: 'Save advance' }).click();
    await expect(page.getByText('Balance ₹3,000')).toBeVisible();
  });

  await test.step('a cash payment of 3150 and fuel for 2000 leave 4150', async () => {
    await addEntry(driver, trip, { type: 'payment', method: 'cash', amount: '3150' });
    await addEntry(driver, trip, { type: 'expense', category: 'fuel', amount: '2000' });
    await expect(page.getByText('Balance ₹4,150')).toBeVisible();
  });

  await test.step('the office receives all of it', async () => {
    await page.getByRole('button', { name: 'Receive cash' }).click();
    await page.getByRole('button', { name: 'Save handover' }).click();
    await expect(page.getByText('Balance ₹0')).toBeVisible();
  });

  await test.step('the driver sees the same ledger', async () => {
    const driverPage = await openPage(driver, '/my-cash');
    await expect(driverPage.getByText('−₹4,150')).toBeVisible();
    await expect(driverPage.getByText('₹0.00')).toBeVisible();
  });
});
