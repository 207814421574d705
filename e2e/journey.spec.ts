import type { Page } from '@playwright/test';

import { addHours, createEmail, expect, test } from './support';
import { signInOnPage } from './support/sign-in';
import { getEntryRow, openSheet, submitReading } from './support/trip-detail';

// A new organization takes its time zone and currency from the device.
test.use({ timezoneId: 'Asia/Kolkata' });

/** Screens lower in the stack stay mounted, so a control is the last one of its name. */
function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function fillField(page: Page, name: string, value: string) {
  return page.getByRole('textbox', { name, exact: true }).last().fill(value);
}

async function pickDate(page: Page, label: string, hoursFromNow: number) {
  await pressButton(page, new RegExp(`^${label}: `));
  await page.locator('input[type=date]').fill(addHours(Date.now(), hoursFromNow).slice(0, 10));
  await pressButton(page, 'Done');
}

test('an operator takes a first trip from sign-in to closure', async ({ openPage }) => {
  test.slow();
  const driverEmail = createEmail();
  const office = await openPage(null, '/');

  await test.step('the operator signs in and creates an organization', async () => {
    await signInOnPage(office, createEmail());
    await pressButton(office, /Create organization/);
    await fillField(office, 'Organization name', 'Desert Trail Tours');
    await pressButton(office, 'Create');
    await expect(office.getByText('First steps')).toBeVisible();
  });

  await test.step('they add a vehicle', async () => {
    await pressButton(office, /Add a vehicle/);
    await fillField(office, 'Registration no.', 'RJ 14 TA 4821');
    await office.getByRole('radio', { name: 'SUV' }).click();
    await fillField(office, 'Passenger seats', '7');
    await fillField(office, 'Current odometer', '40000');
    await pressButton(office, 'Save vehicle');
    await expect(office.getByRole('button', { name: 'Save vehicle' })).toBeHidden();
  });

  await test.step('they invite a driver', async () => {
    await pressButton(office, /Add a driver/);
    await fillField(office, 'E-mail', driverEmail);
    await fillField(office, 'Name (optional)', 'Ramesh Gurjar');
    await pressButton(office, 'Send invitation');
    await expect(office.getByRole('button', { name: 'Send invitation' })).toBeHidden();
  });

  const driver = await test.step('the driver joins on first sign-in', async () => {
    const page = await openPage(null, '/');
    await signInOnPage(page, driverEmail);
    await expect(page.getByText('No trips assigned')).toBeVisible();
    return page;
  });

  await test.step('the operator adds a customer', async () => {
    await pressButton(office, 'New customer');
    await fillField(office, 'Name', 'Lotus Holidays');
    await fillField(office, 'Phone', '98765 43210');
    await pressButton(office, 'Save customer');
    await expect(office.getByRole('button', { name: 'Save customer' })).toBeHidden();
  });

  await test.step('they quote a trip', async () => {
    await pressButton(office, 'New quotation');
    await pressButton(office, /Choose a customer/);
    await pressButton(office, /Lotus Holidays/);
    await fillField(office, 'Pickup', 'Jaipur Airport');
    await fillField(office, 'Drop', 'Taj East Gate, Agra');
    await pickDate(office, 'Start date', 0);
    await pickDate(office, 'End date', 48);
    await fillField(office, 'Vehicle type', 'SUV');
    await fillField(office, 'Passengers', '5');
    await pressButton(office, 'Add item');
    await fillField(office, 'Description', 'SUV with driver, per day');
    await fillField(office, 'Quantity', '2');
    await fillField(office, 'Rate', '1,500');
    await fillField(office, 'Tax', '5');
    await pressButton(office, 'Mark sent');
    await expect(office.getByRole('heading', { name: 'Q-0001' })).toBeVisible();
  });

  await test.step('they convert the accepted quotation', async () => {
    await pressButton(office, 'Accept');
    await expect(office.getByRole('button', { name: 'Reject' })).toBeHidden();
    await pressButton(office, 'Convert to booking');
    await expect(office.getByRole('heading', { name: 'T-0001' })).toBeVisible();
  });

  await test.step('they assign it, and it reaches the driver', async () => {
    const sheet = await openSheet(office, 'Assign driver and vehicle', 'Assign T-0001');
    await sheet.getByRole('radio', { name: 'Ramesh Gurjar' }).click();
    await pressButton(office, 'Assign');
    await expect(driver.getByRole('button', { name: /Lotus Holidays.*Scheduled/ })).toBeVisible();
  });

  await test.step('the driver starts it', async () => {
    await submitReading(driver, 'Start', '40010');
    await expect(getEntryRow(office, 'Trip started')).toContainText('40,010 km');
  });

  await test.step('the driver logs fuel', async () => {
    await pressButton(driver, 'Add expense');
    await fillField(driver, 'Amount (₹)', '2000');
    await pressButton(driver, 'Save expense');
    await expect(getEntryRow(office, 'Fuel')).toContainText('−₹2,000');
  });

  await test.step('the driver logs a checkpoint', async () => {
    await pressButton(driver, 'Add checkpoint');
    await fillField(driver, 'Place', 'Fatehpur Sikri');
    await pressButton(driver, 'Save checkpoint');
    await expect(getEntryRow(office, 'Fatehpur Sikri')).toBeVisible();
  });

  await test.step('the driver collects the fare', async () => {
    await pressButton(driver, 'Record payment');
    await pressButton(driver, 'Save payment');
    await expect(getEntryRow(office, 'Payment in cash')).toContainText('+₹3,150');
  });

  await test.step('the driver ends the trip', async () => {
    await submitReading(driver, 'End', '40310');
    await expect(office.getByText('300 km', { exact: true })).toBeVisible();
  });

  await test.step('the office closes it, with a margin of 1150', async () => {
    const sheet = await openSheet(office, 'Close trip', 'Close T-0001?');
    await sheet.getByRole('button', { name: 'Close trip' }).click();
    await expect(driver.getByText('This trip is closed')).toBeVisible();
    await office.getByRole('tab', { name: 'Money' }).click();
    await expect(office.getByText('₹1,150.00')).toBeVisible();
  });
});
