import {
  createCompletedTrip,
  createCustomer,
  createScheduledTrip,
  createTrip,
  createVehicle,
  expect,
  test,
} from './support';
import { addLine, chooseCustomer, fillRoute, pickValue } from './support/booking-form';

/** From 10:00 to 14:00 in the organization's time zone. */
function buildInterval(date: string) {
  return { start_at: `${date}T10:00:00+05:30`, end_at: `${date}T14:00:00+05:30` };
}

test('books a trip without a quotation, in the time zone of the organization', async ({ owner, openPage }) => {
  await createCustomer(owner);
  const page = await openPage(owner, '/trips');

  await page.getByRole('button', { name: 'New booking' }).first().click();
  await chooseCustomer(page, 'Lotus Holidays');
  await fillRoute(page);
  await addLine(page, 'Airport transfer', '1', '₹ 1,200');
  await page.getByRole('button', { name: 'Book trip' }).click();

  await expect(page.getByRole('heading', { name: 'T-0001' })).toBeVisible();
  const { items } = await owner.api.get('/trips', {});
  expect(items).toMatchObject([{ start_at: '2099-01-20T03:30:00.000Z', agreed_amount: '1200.00' }]);
});

test('reschedules a trip once the new time is free', async ({ owner, driver, openPage }) => {
  await createScheduledTrip(owner, driver, buildInterval('2099-01-21'));
  const trip = await createScheduledTrip(owner, driver, buildInterval('2099-01-20'));
  const page = await openPage(owner, `/trips/form/${trip.id}`);

  await test.step('a time that conflicts names the other trip', async () => {
    await pickValue(page, 'Start date', '2099-01-21');
    await page.getByRole('button', { name: 'Save changes' }).click();

    await expect(page.getByText('Ramesh Gurjar is already booked for T-0001')).toBeVisible();
  });

  await test.step('a free time is saved', async () => {
    await pickValue(page, 'Start date', '2099-01-22');
    await page.getByRole('button', { name: 'Save changes' }).click();

    await expect(page.getByRole('heading', { name: 'T-0002' })).toBeVisible();
    const savedTrip = await owner.api.get('/trips/{id}', { path: { id: trip.id } });
    expect(savedTrip.end_at).toBe('2099-01-22T08:30:00.000Z');
  });
});

test('reprices a completed trip with 50 extra kilometres', async ({ owner, driver, openPage }) => {
  const trip = await createCompletedTrip(owner, driver);
  const page = await openPage(owner, `/trips/${trip.id}`);

  await page.getByRole('button', { name: 'Trip actions' }).click();
  await page.getByRole('button', { name: 'Edit price' }).click();
  await addLine(page, 'Extra km', '50', '12');
  await page.getByRole('button', { name: 'Save price' }).click();

  await expect(page.getByRole('heading', { name: 'T-0001' })).toBeVisible();
  expect((await owner.api.get('/trips/{id}', { path: { id: trip.id } })).agreed_amount).toBe('3780.00');
});

test('searches trips by place', async ({ owner, openPage }) => {
  await createTrip(owner, { drop: 'Pushkar' });
  await createTrip(owner, { drop: 'Ranthambore' });
  const page = await openPage(owner, '/trips');
  await expect(page.getByRole('button', { name: 'Ranthambore' })).toBeVisible();

  await page.getByLabel('Search no., customer or place').fill('push');

  await expect(page.getByRole('button', { name: 'Ranthambore' })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Pushkar' })).toBeVisible();
});

test('assigns a trip from the schedule in three taps', async ({ owner, driver, openPage }) => {
  await createVehicle(owner);
  await createTrip(owner, buildInterval('2099-01-20'));
  const page = await openPage(owner, '/trips?view=schedule&date=2099-01-20');

  await page.getByRole('button', { name: 'Assign T-0001' }).click();
  await page.getByRole('dialog').getByText(driver.member.name).click();
  await page.getByRole('button', { name: 'Assign', exact: true }).click();

  await expect(page.getByRole('button', { name: /T-0001.*Scheduled/ })).toBeVisible();
});
