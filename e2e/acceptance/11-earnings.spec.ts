import { addEntry, changeStatus, createStartedTrip, expect, test } from '../support';

test('11. the month’s Earnings show revenue 3150, expenses 2000 and net 1150', async ({ owner, driver, openPage }) => {
  const trip = await createStartedTrip(owner, driver);
  await addEntry(driver, trip, { type: 'expense', category: 'fuel', amount: '2000' });
  await addEntry(driver, trip, { type: 'checkpoint', place: 'Fatehpur Sikri' });
  await addEntry(driver, trip, { type: 'payment', method: 'cash', amount: '3150' });
  await changeStatus(driver, trip, { status: 'completed', odometer: 40_310 });
  await changeStatus(owner, trip, { status: 'closed' });
  const page = await openPage(owner, '/dashboard');

  await page.getByRole('button', { name: /Net earnings in \w+ ₹1,150/ }).click();

  await expect(page.getByRole('radio', { name: 'Month' })).toBeChecked();
  await expect(page.getByLabel('Revenue ₹3,150', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Expenses ₹2,000', { exact: true })).toBeVisible();
  await expect(page.getByText('₹1,150.00')).toBeVisible();
  await expect(page.getByText('300 km')).toBeVisible();
});
