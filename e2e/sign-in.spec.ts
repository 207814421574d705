import { createEmail, createUser, expect, test } from './support';
import { requestCodeOnPage, signInOnPage } from './support/sign-in';

test('accepts the right code after a wrong one', async ({ openPage }) => {
  const page = await openPage(null, '/');
  const code = await requestCodeOnPage(page, createEmail());

  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText(/That code is not right/)).toBeVisible();
  await page.getByLabel('6-digit code').pressSequentially(code);

  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
});

test('accepts the code after a restart', async ({ openPage }) => {
  const page = await openPage(null, '/');
  const code = await requestCodeOnPage(page, createEmail());
  await expect(page.getByRole('heading', { name: 'Enter your code' })).toBeVisible();

  await page.reload();
  await page.getByLabel('6-digit code').fill(code);

  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
});

test('lets a waiting user in once they are invited', async ({ owner, openPage }) => {
  const user = await createUser();
  const page = await openPage(user, '/waiting-for-invite');
  await expect(page.getByText(user.email, { exact: true })).toBeVisible();

  await owner.api.post('/members', { body: { email: user.email, role: 'admin' } });

  // The screen checks every 15 seconds.
  await expect(page.getByRole('heading', { name: 'Aravalli Tours' })).toBeVisible({ timeout: 30_000 });
});

test('lets a member of two organizations choose one and switch to the other', async ({ driver, openPage }) => {
  await driver.api.post('/organizations', { body: { name: 'Gurjar Cabs', currency: 'INR', timezone: 'Asia/Kolkata' } });
  const page = await openPage(null, '/');

  await test.step('choose at sign-in', async () => {
    await signInOnPage(page, driver.email);
    await page.getByRole('button', { name: /Aravalli Tours/ }).click();
    await expect(page.getByRole('heading', { name: 'My Trips' })).toBeVisible();
  });

  await test.step('switch in Profile', async () => {
    await page.getByRole('tab', { name: 'Profile' }).click();
    await page.getByRole('button', { name: /Switch organization/ }).click();
    await page.getByRole('button', { name: /Gurjar Cabs/ }).click();
    await expect(
      page
        .getByText(/Gurjar Cabs/)
        .filter({ visible: true })
        .first(),
    ).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Cash' })).toHaveCount(0);
  });
});
