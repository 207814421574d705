import { createCompletedTrip, createCustomer, expect, test } from './support';
import { getVisibleText } from './support/booking-form';

test('saves a customer with the state of their GSTIN and returns to the list', async ({ owner, openPage }) => {
  const page = await openPage(owner, '/customers');

  await page.getByRole('button', { name: 'New customer' }).first().click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Sahyadri Tours');
  await page.getByRole('textbox', { name: 'Phone', exact: true }).fill('98220 12345');
  await page.getByLabel('GSTIN').fill('27aapfu0939f1zv');
  await page.getByRole('button', { name: 'Save customer' }).click();

  await expect(page.getByRole('button', { name: 'Sahyadri Tours' })).toBeVisible();
  const { items } = await owner.api.get('/customers', {});
  expect(items).toMatchObject([{ tax_id: '27AAPFU0939F1ZV', state_code: '27' }]);
});

test('finds a customer by a phone number written differently', async ({ owner, openPage }) => {
  await createCustomer(owner, { name: 'Lotus Holidays', phone: '+91 98765 43210' });
  await createCustomer(owner, { name: 'Hotel Amber View', phone: '+91 98291 70452' });
  const page = await openPage(owner, '/customers');
  await expect(page.getByText('Hotel Amber View')).toBeVisible();

  await page.getByLabel('Search name or phone').fill('9876543210');

  await expect(page.getByText('Hotel Amber View')).toBeHidden();
  await expect(page.getByText('Lotus Holidays')).toBeVisible();
});

test('keeps the dues of an archived customer', async ({ owner, driver, openPage }) => {
  const trip = await createCompletedTrip(owner, driver);
  const page = await openPage(owner, `/customers/${trip.customer_id}`);

  await page.getByRole('button', { name: 'Archive customer' }).click();
  await page.getByRole('button', { name: 'Archive', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Restore customer' })).toBeVisible();
  await expect(getVisibleText(page, '₹3,150.00')).toBeVisible();
});
