import {
  addEntry,
  changeStatus,
  createCompletedTrip,
  createCustomer,
  createScheduledTrip,
  createStartedTrip,
  createTrip,
  expect,
  readSharedFile,
  test,
} from './support';

test('follows a trip on the Dashboard without a refresh', async ({ owner, driver, openPage }) => {
  const trip = await createScheduledTrip(owner, driver);
  const page = await openPage(owner, '/dashboard');
  await expect(page.getByRole('button', { name: '1 Scheduled' })).toBeVisible();

  await changeStatus(driver, trip, { status: 'in_progress', odometer: 40_010 });

  await expect(page.getByRole('button', { name: '1 In progress' })).toBeVisible();
  await expect(page.getByText(trip.drop)).toBeVisible();
});

test('keeps a cancellation fee as revenue after the rest is refunded', async ({ owner, openPage }) => {
  const trip = await createTrip(owner);
  await addEntry(owner, trip, { type: 'payment', method: 'upi', amount: '1000' });
  await changeStatus(owner, trip, { status: 'cancelled', text: 'Flight cancelled', cancellation_fee: '300' });
  await addEntry(owner, trip, { type: 'refund', method: 'upi', amount: '700' });

  const page = await openPage(owner, '/earnings');

  await expect(page.getByLabel('Revenue ₹300', { exact: true })).toBeVisible();
  await expect(page.getByText('−₹700.00')).toBeVisible();
});

test('shares payments and expenses as CSV', async ({ owner, driver, openPage }) => {
  const customer = await createCustomer(owner, { name: 'सुनीता शर्मा' });
  const trip = await createStartedTrip(owner, driver, { customer_id: customer.id });
  await addEntry(driver, trip, { type: 'expense', category: 'fuel', amount: '2000', text: '=1+1' });
  const page = await openPage(owner, '/earnings');

  await page.getByRole('button', { name: 'Export as CSV' }).click();
  const file = await readSharedFile(page, () => page.getByRole('button', { name: /^Payments and expenses/ }).click());

  expect(file.fileName).toMatch(/^entries_.*\.csv$/);
  expect(file.content).toMatch(/^\uFEFFDate,.*\r\n.*,सुनीता शर्मा,.*,Fuel,,2000\.00,.*,'=1\+1\r\n$/);
});

test('tells who changed a price, from what to what', async ({ owner, admin, openPage }) => {
  const trip = await createTrip(owner);
  await admin.api.patch('/trips/{id}', { path: { id: trip.id }, body: { discount: '0' } });
  const page = await openPage(owner, '/activity');

  await page.getByRole('button', { name: 'Member', exact: true }).click();
  await page.getByRole('dialog').getByText(admin.member.name).click();

  await expect(page.getByText(`booked ${trip.number}`)).toHaveCount(0);
  await expect(
    page.getByRole('button', { name: `${admin.member.name} changed the price of ${trip.number}` }),
  ).toContainText('Agreed amount: ₹3,150 → ₹3,675');
});

test('leads from the Dashboard to a payment that the server rejected', async ({ owner, driver, openPage }) => {
  const trip = await createScheduledTrip(owner, driver);
  await changeStatus(owner, trip, { status: 'cancelled', text: 'Flight cancelled' });
  await expect(addEntry(driver, trip, { type: 'payment', method: 'cash', amount: '500' })).rejects.toThrow();
  const page = await openPage(owner, '/dashboard');

  await page.getByText('1 driver entry was rejected').click();

  await expect(page.getByRole('button', { name: 'could not record a payment of ₹500' })).toContainText(
    'The trip had been cancelled',
  );
});

test('collects a due from the Dues screen', async ({ owner, driver, openPage }) => {
  const trip = await createCompletedTrip(owner, driver);
  await addEntry(owner, trip, { type: 'payment', method: 'upi', amount: '1000' });
  const page = await openPage(owner, '/dues');

  await page.getByRole('button', { name: /^Lotus Holidays.*₹2,150/ }).click();
  await page.getByRole('button', { name: `Record payment for ${trip.number}` }).click();
  await page.getByRole('button', { name: 'Save payment' }).click();

  await expect.poll(async () => (await owner.api.get('/dues')).amount).toBe('0.00');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Nothing is due' })).toBeVisible();
});
