import { createQuotation, expect, test } from './support';
import { addLine, chooseCustomer, fillRoute, getVisibleText, pickValue } from './support/booking-form';

test('quotes for a customer created inside the picker, at the total that the server rounds to', async ({
  owner,
  openPage,
}) => {
  const page = await openPage(owner, '/quotations/form');
  await page.getByRole('button', { name: 'Choose a customer' }).click();
  await page.getByLabel('Search name or phone').fill('Hotel Amber View');
  await page.getByRole('button', { name: 'New customer' }).click();
  await page.getByRole('textbox', { name: 'Phone', exact: true }).fill('98291 70452');
  await page.getByRole('button', { name: 'Save customer' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await fillRoute(page);
  await addLine(page, 'Airport transfer', '1', '1,003.30');
  await page.getByLabel('Tax').fill('5');
  await expect(getVisibleText(page, '₹1,053.47')).toBeVisible();
  await page.getByRole('button', { name: 'Mark sent' }).click();

  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
  const { items } = await owner.api.get('/quotations', {});
  expect(items).toMatchObject([{ status: 'sent', total: '1053.47', customer: { name: 'Hotel Amber View' } }]);
});

test('repeats a quotation from recent places, a saved rate and the last tax rate', async ({ owner, openPage }) => {
  await createQuotation(owner);
  await owner.api.post('/saved-rates', { body: { description: 'Agra day trip', rate: '4000' } });
  const page = await openPage(owner, '/quotations/form');

  await chooseCustomer(page, 'Lotus Holidays');
  await page.getByRole('button', { name: 'Jaipur Airport' }).first().click();
  await page.getByRole('button', { name: 'Taj East Gate, Agra' }).click();
  await pickValue(page, 'Start date', '2099-01-20');
  await page.getByLabel('Passengers').fill('4');
  await page.getByRole('button', { name: 'Agra day trip' }).click();
  await page.getByRole('button', { name: 'Save draft' }).click();

  await expect(page.getByRole('heading', { name: 'Q-0002' })).toBeVisible();
  await expect(getVisibleText(page, '₹4,200.00')).toBeVisible();
});

test('edits a draft and returns to it', async ({ owner, openPage }) => {
  const quotation = await createQuotation(owner);
  const page = await openPage(owner, `/quotations/${quotation.id}`);

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByLabel('Discount').fill('');
  await page.getByRole('button', { name: 'Save draft' }).click();

  await expect(page.getByRole('button', { name: 'Share PDF' })).toBeVisible();
  await expect(getVisibleText(page, '₹3,675.00')).toBeVisible();
});

test('duplicates a rejected quotation as a new draft', async ({ owner, openPage }) => {
  const { id } = await createQuotation(owner, { start_at: '2099-01-20T04:30:00Z', end_at: '2099-01-20T12:30:00Z' });
  await owner.api.post('/quotations/{id}/status', { path: { id }, body: { status: 'sent' } });
  const page = await openPage(owner, `/quotations/${id}`);
  await page.getByRole('button', { name: 'Reject' }).click();
  await page.getByRole('button', { name: 'Reject quotation' }).click();

  await page.getByRole('button', { name: 'Duplicate', exact: true }).click();
  await page.getByRole('button', { name: 'Save draft' }).click();

  await expect(page.getByRole('heading', { name: 'Q-0002' })).toBeVisible();
  const { items } = await owner.api.get('/quotations', {});
  expect(items).toMatchObject([{ status: 'draft', total: '3150.00' }, { status: 'rejected' }]);
});
