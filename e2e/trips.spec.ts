import type { Trip } from '@/api/types';

import {
  addEntry,
  addHours,
  createCompletedTrip,
  createScheduledTrip,
  createStartedTrip,
  expect,
  test,
} from './support';
import { getVisibleText, pickValue } from './support/booking-form';
import { chooseTripAction, getEntryRow, getSheet, openSheet, submitReading } from './support/trip-detail';
import type { Account } from '../dev/api/accounts';

function pollTrip(office: Account, trip: Trip) {
  return expect.poll(() => office.api.get('/trips/{id}', { path: { id: trip.id } }));
}

test('settles a prepayment with a cancellation fee and a refund', async ({ owner, driver, openPage }) => {
  const trip = await createScheduledTrip(owner, driver);
  const page = await openPage(owner, `/trips/${trip.id}`);

  await test.step('record a prepayment of 1000', async () => {
    const sheet = await openSheet(page, 'Record payment');
    await sheet.getByLabel('Amount (₹)').fill('1,000');
    await sheet.getByRole('button', { name: 'Save payment' }).click();
    await pollTrip(owner, trip).toMatchObject({ balance_due: '2150.00' });
  });

  await test.step('cancel with a fee of 300', async () => {
    await chooseTripAction(page, 'Cancel trip');
    const sheet = getSheet(page, 'Cancel T-0001?');
    await sheet.getByRole('radio', { name: 'Customer cancelled' }).click();
    await sheet.getByLabel('Cancellation fee (optional)').fill('300');
    await sheet.getByRole('button', { name: 'Cancel trip' }).click();
    await expect(getEntryRow(page, 'Trip cancelled')).toContainText('Fee ₹300');
  });

  await test.step('refund the other 700', async () => {
    const sheet = await openSheet(page, 'Record refund');
    await expect(sheet.getByLabel('Amount (₹)')).toHaveValue('700');
    await sheet.getByRole('button', { name: 'Save refund' }).click();
    await pollTrip(owner, trip).toMatchObject({ paid_amount: '300.00', balance_due: '0.00' });
  });
});

test('lets a driver void their own expense', async ({ owner, driver, openPage }) => {
  const trip = await createStartedTrip(owner, driver);
  await addEntry(driver, trip, { type: 'expense', category: 'toll', amount: '1200' });
  const page = await openPage(driver, `/trips/${trip.id}`);

  await getEntryRow(page, 'Toll').getByRole('button').click();
  const sheet = await openSheet(page, 'Void entry', 'Void this entry?');
  await sheet.getByRole('radio', { name: 'Wrong amount' }).click();
  await sheet.getByRole('button', { name: 'Void entry' }).click();

  await expect(getEntryRow(page, 'Toll')).toContainText('Voided: Wrong amount');
  await pollTrip(owner, trip).toMatchObject({ expense_amount: '0.00' });
});

test('ends a trip with the last payment and the guest’s signature', async ({ owner, driver, openPage }) => {
  const trip = await createStartedTrip(owner, driver);
  const page = await openPage(driver, `/trips/${trip.id}`);
  const sheet = await openSheet(page, 'End trip');

  await sheet.getByRole('button', { name: 'Record payment' }).click();
  await page.getByRole('button', { name: 'Save payment' }).click();
  await expect(getSheet(page, 'Record payment')).toBeHidden();
  await sheet.getByLabel('End odometer (km)').fill('40310');
  await sheet.getByRole('button', { name: 'Guest’s signature' }).click();
  const pad = sheet.getByRole('img', { name: /Sign/ });
  await pad.hover({ position: { x: 40, y: 40 } });
  await page.mouse.down();
  await pad.hover({ position: { x: 120, y: 90 } });
  await pad.hover({ position: { x: 220, y: 30 } });
  await page.mouse.up();
  await sheet.getByRole('button', { name: 'End trip' }).click();

  await pollTrip(owner, trip).toMatchObject({
    status: 'completed',
    balance_due: '0.00',
    signature: expect.stringMatching(/^M.+L/),
  });
});

test('names the Admin who starts and ends a trip for its driver', async ({ owner, admin, driver, openPage }) => {
  const trip = await createScheduledTrip(owner, driver);
  const page = await openPage(admin, `/trips/${trip.id}`);

  await submitReading(page, 'Start', '40010');
  await submitReading(page, 'End', '40310');

  await pollTrip(owner, trip).toMatchObject({ status: 'completed', distance_km: 300 });
  await expect(getEntryRow(page, 'Trip started')).toContainText('Kabir Mathur');
  await expect(getEntryRow(page, 'Trip ended')).toContainText('Kabir Mathur');
});

test('records yesterday’s trip at the times when it happened', async ({ owner, driver, openPage }) => {
  const date = addHours(Date.now(), -24).slice(0, 10);
  const toInstant = (time: string) => new Date(`${date}T${time}:00+05:30`).toISOString();
  const trip = await createScheduledTrip(owner, driver, { start_at: toInstant('09:00'), end_at: toInstant('17:00') });
  const page = await openPage(owner, `/trips/${trip.id}`);
  const submitBackdated = async (title: string, [label, value]: [string, string], time: string, action = title) => {
    const sheet = await openSheet(page, title);
    await sheet.getByLabel(label).fill(value);
    await sheet.getByRole('button', { name: 'This happened earlier' }).click();
    await pickValue(page, 'When date', date);
    await pickValue(page, 'When time', time);
    await sheet.getByRole('button', { name: action }).click();
    await expect(sheet).toBeHidden();
  };

  await submitBackdated('Start trip', ['Start odometer (km)', '40010'], '09:05');
  await submitBackdated('Add expense', ['Amount (₹)', '2000'], '12:30', 'Save expense');
  await submitBackdated('End trip', ['End odometer (km)', '40310'], '16:45');

  await pollTrip(owner, trip).toMatchObject({ started_at: toInstant('09:05'), ended_at: toInstant('16:45') });
  await expect(getEntryRow(page, 'Fuel')).toContainText('12:30 pm');
});

test('returns to the trip after changing its drop on the road', async ({ owner, driver, openPage }) => {
  const trip = await createStartedTrip(owner, driver);
  const page = await openPage(owner, `/trips/${trip.id}`);

  await chooseTripAction(page, 'Edit trip');
  await page.getByLabel('Drop', { exact: true }).fill('Agra Fort');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByRole('heading', { name: 'T-0001' })).toBeVisible();
  await expect(getVisibleText(page, 'Agra Fort')).toBeVisible();
});

test('corrects the end reading and with it the vehicle’s odometer', async ({ owner, driver, openPage }) => {
  const trip = await createCompletedTrip(owner, driver);
  const page = await openPage(owner, `/trips/${trip.id}`);

  await chooseTripAction(page, 'Correct odometer');
  const sheet = getSheet(page, 'Correct odometer');
  await sheet.getByLabel('End reading (km)').fill('40210');
  await sheet.getByRole('radio', { name: 'Typing mistake' }).click();
  await sheet.getByRole('button', { name: 'Save correction' }).click();

  await expect(getEntryRow(page, 'End reading corrected')).toContainText('From 40,310 km to 40,210 km');
  await pollTrip(owner, trip).toMatchObject({ distance_km: 200, vehicle: { odometer_km: 40_210 } });
});

test('writes off the balance and frees the driver when closing', async ({ owner, driver, openPage }) => {
  const trip = await createCompletedTrip(owner, driver);
  const page = await openPage(owner, `/trips/${trip.id}`);

  const sheet = await openSheet(page, 'Close trip', 'Close T-0001?');
  await sheet.getByRole('button', { name: 'Write off ₹3,150 and close' }).click();

  await expect(getEntryRow(page, 'Trip closed')).toContainText('₹3,150 written off');
  const closedTrip = await owner.api.get('/trips/{id}', { path: { id: trip.id } });
  expect(Date.parse(closedTrip.end_at)).toBeLessThan(Date.parse(trip.end_at));
});

test('opens the timeline of a trip that was started without a connection', async ({ owner, driver, openPage }) => {
  await createScheduledTrip(owner, driver);
  const page = await openPage(driver, '/my-trips');
  await page.getByRole('button', { name: 'Start trip' }).waitFor();
  await page.context().setOffline(true);

  await submitReading(page, 'Start', '40010');

  await expect(getEntryRow(page, 'Trip started')).toBeInViewport();
});

test('opens a long timeline at its newest entry', async ({ owner, driver, openPage }) => {
  const trip = await createStartedTrip(owner, driver);
  for (let index = 1; index <= 40; index += 1) await addEntry(driver, trip, { type: 'note', text: `Stop ${index}` });

  const page = await openPage(driver, `/trips/${trip.id}`);

  await expect(getEntryRow(page, 'Stop 40')).toBeInViewport();
});
