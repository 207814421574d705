import { createQuotation, expect, test } from './support';
import { signInOnPage } from './support/sign-in';

test('a renamed organization shows on the Dashboard', async ({ owner, openPage }) => {
  const page = await openPage(owner, '/settings');

  await page.getByLabel('Organization name').fill('Thar Tours');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Thar Tours' })).toBeVisible();
});

test('the first quotation fixes the currency', async ({ owner, openPage }) => {
  const page = await openPage(owner, '/more');
  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();

  await createQuotation(owner);
  await page.getByRole('button', { name: /Org Settings/ }).click();

  await expect(page.getByText(/The currency is fixed/)).toBeVisible();
});

test('the business profile is saved as the server stores it', async ({ owner, openPage }) => {
  const page = await openPage(owner, '/settings/business');

  await page.getByLabel('GSTIN').fill('27 aapfu0939f1zv');
  await page.getByLabel('Default tax').fill('12.5');
  await page.getByLabel('UPI ID').fill(' aravalli@okbank ');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Business profile saved')).toBeVisible();
  expect(await owner.api.get('/organization')).toMatchObject({
    gstin: '27AAPFU0939F1ZV',
    state_code: '27',
    default_tax_pct: '12.5',
    upi_address: 'aravalli@okbank',
  });
});

test('a driver’s new name shows in Profile', async ({ driver, openPage }) => {
  const page = await openPage(driver, '/profile');

  await page.getByRole('button', { name: /Ramesh Gurjar/ }).click();
  await page.getByLabel('Name', { exact: true }).fill('रमेश गुर्जर');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /रमेश गुर्जर/ })).toBeVisible();
});

test('sign-out lasts through a restart', async ({ driver, openPage }) => {
  const page = await openPage(driver, '/profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('a deleted account signs in again as a new user', async ({ owner, openPage }) => {
  const page = await openPage(owner, '/delete-account');
  await expect(page.getByText(/Nobody else is active/)).toBeVisible();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await signInOnPage(page, owner.email);

  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
});
