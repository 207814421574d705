import type { Page } from '@playwright/test';

import {
  createCustomer,
  createQuotation,
  createScheduledTrip,
  createStartedTrip,
  expect,
  openSharedPdf,
  readSharedFile,
  scanQrCode,
  test,
} from './support';

async function drawSignature(page: Page) {
  const pad = page.getByRole('img', { name: 'Sign here' });
  await pad.hover({ position: { x: 40, y: 90 } });
  const { x, y } = (await pad.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 120, y + 30, { steps: 5 });
  await page.mouse.move(x + 240, y + 100, { steps: 5 });
  await page.mouse.up();
}

test('shares a quotation of 60 lines with the customer’s name as typed', async ({ owner, openPage }) => {
  const customer = await createCustomer(owner, { name: '<b>R&D</b> शर्मा' });
  const items = Array.from({ length: 60 }, (_, index) => ({ description: `Day ${index + 1}`, qty: '1', rate: '2000' }));
  const quotation = await createQuotation(owner, { customer_id: customer.id, items, discount: '20000', tax_pct: '0' });
  const page = await openPage(owner, `/quotations/${quotation.id}`);

  const pdf = await openSharedPdf(page, () => page.getByRole('button', { name: 'Share PDF' }).click());

  await expect(pdf.getByText('<b>R&D</b> शर्मा', { exact: true })).toBeVisible();
  await expect(pdf.getByRole('row', { name: /Day \d+/ })).toHaveCount(60);
  await expect(pdf.getByText('₹1,00,000.00')).toBeVisible();
});

test('shares the driver and vehicle of a trip as text', async ({ owner, driver, openPage }) => {
  const trip = await createScheduledTrip(owner, driver);
  const page = await openPage(owner, `/trips/${trip.id}?tab=money`);

  const { content } = await readSharedFile(page, () =>
    page.getByRole('button', { name: 'Share trip details' }).click(),
  );

  expect(content).toContain(`Driver: Ramesh Gurjar, +91 94140 22817\nVehicle: ${trip.vehicle?.reg_no}, SUV`);
});

test('shows a UPI code for the balance without a connection', async ({ owner, driver, openPage }) => {
  await owner.api.patch('/organization', { body: { upi_address: 'aravalli@example' } });
  const trip = await createStartedTrip(owner, driver);
  const page = await openPage(driver, `/trips/${trip.id}`);
  await expect(page.getByText('Trip started')).toBeVisible();
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Record payment' }).click();
  await page.getByRole('radio', { name: 'UPI' }).click();

  await expect
    .poll(() => scanQrCode(page.getByRole('img', { name: 'UPI QR code for ₹3,150.00' })))
    .toBe('upi://pay?pa=aravalli@example&pn=Aravalli%20Tours&am=3150.00&cu=INR&tn=T-0001');
});

test('a signature drawn offline reaches the office’s trip sheet', async ({ owner, driver, openPage }) => {
  const trip = await createStartedTrip(owner, driver);
  const driverPage = await openPage(driver, `/trips/${trip.id}`);
  await expect(driverPage.getByText('Trip started')).toBeVisible();

  await test.step('the guest signs as the driver ends the trip offline', async () => {
    await driverPage.context().setOffline(true);
    await driverPage.getByRole('button', { name: 'End trip' }).click();
    const sheet = driverPage.getByRole('dialog', { name: 'End trip' });
    await sheet.getByLabel('End odometer (km)').fill('40310');
    await sheet.getByRole('button', { name: /signature/ }).click();
    await drawSignature(driverPage);
    await sheet.getByRole('button', { name: 'End trip' }).click();
    await expect(driverPage.getByRole('button', { name: 'Pending sync (1)' })).toBeVisible();
  });

  await test.step('the office’s trip sheet carries the signature', async () => {
    await driverPage.context().setOffline(false);
    await expect(driverPage.getByRole('button', { name: 'Pending sync' })).toBeHidden();
    const officePage = await openPage(owner, `/trips/${trip.id}?tab=money`);
    const pdf = await openSharedPdf(officePage, () => officePage.getByRole('button', { name: 'Trip sheet' }).click());
    await expect(pdf.locator('.signature path')).toHaveAttribute('d', /^M\d+ \d+(L\d+ \d+){3,}$/);
  });
});
