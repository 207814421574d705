import { createEmail, createScheduledTrip, expect, readMail, test } from './support';
import { signInOnPage } from './support/sign-in';

test('an invited driver joins on first sign-in', async ({ owner, openPage }) => {
  const email = createEmail();
  const ownerPage = await openPage(owner, '/members');

  await test.step('the Owner invites', async () => {
    await ownerPage.getByRole('button', { name: 'Add member' }).click();
    await ownerPage.getByLabel('E-mail', { exact: true }).fill(email.toUpperCase());
    await ownerPage.getByLabel('Name (optional)').fill('Imran Khan');
    await ownerPage.getByRole('button', { name: 'Send invitation' }).click();
    await expect(ownerPage.getByRole('button', { name: /Imran Khan/ })).toContainText('Invited');
  });

  await test.step('the invitation arrives', async () => {
    await expect.poll(() => readMail(email)).toMatchObject([{ subject: 'Join Aravalli Tours on Tourmile' }]);
  });

  await test.step('the driver signs in', async () => {
    const driverPage = await openPage(null, '/');
    await signInOnPage(driverPage, email);
    await expect(driverPage.getByText('No trips assigned')).toBeVisible();
  });
});

test('a revoked invitation leaves the list', async ({ owner, openPage }) => {
  await owner.api.post('/members', { body: { email: createEmail(), role: 'admin', name: 'Imran Khan' } });
  const page = await openPage(owner, '/members');

  await page.getByRole('button', { name: /Imran Khan/ }).click();
  await page.getByRole('button', { name: 'Revoke' }).click();
  await page.getByRole('button', { name: 'Revoke invitation' }).click();

  await expect(page.getByText('Only you so far')).toBeVisible();
});

test('a driver added by name is active at once', async ({ owner, openPage }) => {
  const page = await openPage(owner, '/fleet?tab=drivers');

  await page.getByRole('button', { name: 'Add driver' }).first().click();
  await page.getByRole('switch', { name: 'Uses Tourmile' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Bhanwar Lal');
  await page.getByRole('button', { name: 'Add driver' }).click();
  await page.getByRole('button', { name: /Bhanwar Lal/ }).click();

  await expect(page.getByText('Driver · Active')).toBeVisible();
});

test('deactivating a driver unassigns the trip that it showed', async ({ owner, driver, openPage }) => {
  const trip = await createScheduledTrip(owner, driver);
  const page = await openPage(owner, `/members/${driver.member.id}`);

  await page.getByRole('button', { name: 'Deactivate member' }).click();
  await expect(page.getByRole('dialog')).toContainText(trip.number);
  await page.getByRole('button', { name: 'Deactivate', exact: true }).click();

  await expect(page.getByText('This member is deactivated')).toBeVisible();
  expect(await owner.api.get('/trips/{id}', { path: { id: trip.id } })).toMatchObject({
    status: 'unassigned',
    driver_id: null,
  });
});

test('the last Owner cannot step down', async ({ owner, openPage }) => {
  const page = await openPage(owner, `/members/${owner.member.id}`);

  await page.getByRole('button', { name: /^Role/ }).click();
  await page.getByRole('button', { name: /^Admin/ }).click();
  await page.getByRole('button', { name: 'Change role' }).click();

  await expect(page.getByText(/Aravalli Tours needs an Owner/)).toBeVisible();
});
