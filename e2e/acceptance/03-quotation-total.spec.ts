import { createCustomer, expect, test } from '../support';
import { addLine, chooseCustomer, fillRoute, getVisibleText } from '../support/booking-form';

test('3. Quotation total: 2 × 1500 and 1 × 500, less 500, with 5% tax, totals 3150.00', async ({ owner, openPage }) => {
  await createCustomer(owner);
  const page = await openPage(owner, '/quotations');

  await test.step('the form shows the total as it is typed', async () => {
    await page.getByRole('button', { name: 'New quotation' }).first().click();
    await chooseCustomer(page, 'Lotus Holidays');
    await fillRoute(page);
    await addLine(page, 'SUV with driver, per day', '2', '1500');
    await addLine(page, 'Driver allowance', '1', '500');
    await page.getByLabel('Discount').fill('500');
    await page.getByLabel('Tax').fill('5');

    await expect(getVisibleText(page, '₹3,150.00')).toBeVisible();
  });

  await test.step('the server stores the same total', async () => {
    await page.getByRole('button', { name: 'Save draft' }).click();

    await expect(page.getByRole('heading', { name: 'Q-0001' })).toBeVisible();
    expect((await owner.api.get('/quotations', {})).items).toMatchObject([{ status: 'draft', total: '3150.00' }]);
  });
});
