import { expect, test } from '../support';

test('2. Customer validation: a customer without a phone is not saved', async ({ owner, openPage }) => {
  const page = await openPage(owner, '/customers');
  await expect(page.getByText('No customers yet – add one')).toBeVisible();

  await page.getByRole('button', { name: 'New customer' }).last().click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Lotus Holidays');
  await page.getByRole('button', { name: 'Save customer' }).click();

  await expect(page.getByText('Phone required')).toBeVisible();
  expect((await owner.api.get('/customers', {})).items).toEqual([]);
});
