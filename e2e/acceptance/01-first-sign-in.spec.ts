import { createEmail, expect, test } from '../support';
import { signInOnPage } from '../support/sign-in';

test.use({ timezoneId: 'Asia/Kolkata' });

test('1. First sign-in: a new user creates an organization and, as its Owner, sees zeros', async ({ openPage }) => {
  const page = await openPage(null, '/');

  await test.step('sign in with no membership', async () => {
    await signInOnPage(page, createEmail());
    await expect(page.getByRole('button', { name: /Waiting for invite/ })).toBeVisible();
  });

  await test.step('create the organization with only a name', async () => {
    await page.getByRole('button', { name: /Create organization/ }).click();
    await page.getByLabel('Organization name').fill('Desert Trail Tours');
    await page.getByRole('button', { name: 'Create', exact: true }).click();
    await expect(page.getByRole('heading', { name: 'Desert Trail Tours' })).toBeVisible();
  });

  await test.step('the Dashboard shows zeros', async () => {
    for (const status of ['Unassigned', 'Scheduled', 'In progress', 'Completed']) {
      await expect(page.getByRole('button', { name: `0 ${status}`, exact: true })).toBeVisible();
    }
    await expect(page.getByText('0 open quotations')).toBeVisible();
    await expect(page.getByText('₹0', { exact: true })).toBeVisible();
  });

  await test.step('the user is the Owner', async () => {
    await page.getByRole('button', { name: 'Open profile' }).click();
    await expect(page.getByText('Owner at Desert Trail Tours')).toBeVisible();
  });
});
