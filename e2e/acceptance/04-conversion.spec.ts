import { createQuotation, expect, test } from '../support';
import { getVisibleText } from '../support/booking-form';

test('4. Conversion: an accepted quotation converts to an unassigned trip of 3150', async ({ owner, openPage }) => {
  const quotation = await createQuotation(owner);
  const page = await openPage(owner, `/quotations/${quotation.id}`);

  await test.step('the quotation is sent and accepted', async () => {
    await page.getByRole('button', { name: 'Mark sent' }).click();
    await page.getByRole('button', { name: 'Accept' }).click();

    await expect(getVisibleText(page, 'Accepted')).toBeVisible();
  });

  await test.step('converting opens the new trip', async () => {
    await page.getByRole('button', { name: 'Convert to booking' }).click();

    await expect(page.getByRole('heading', { name: 'T-0001' })).toBeVisible();
    await expect(getVisibleText(page, 'Unassigned')).toBeVisible();
    const trips = await owner.api.get('/trips', {});
    expect(trips.items).toMatchObject([{ status: 'unassigned', agreed_amount: '3150.00' }]);
  });

  await test.step('the quotation shows as converted', async () => {
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(getVisibleText(page, 'Converted')).toBeVisible();
  });
});
