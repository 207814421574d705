import { addEntry, createCompletedTrip, expect, openSharedPdf, scanQrCode, test } from './support';

test.beforeEach(async ({ owner }) => {
  await owner.api.patch('/organization', {
    body: { gstin: '27AAPFU0939F1ZV', state_code: '27', address: '4 FC Road, Pune', upi_address: 'aravalli@example' },
  });
});

test('an invoice is issued, reversed and issued again with another place of supply', async ({
  owner,
  driver,
  openPage,
}) => {
  const trip = await createCompletedTrip(owner, driver);
  const page = await openPage(owner, `/trips/${trip.id}?tab=money`);
  const issueSheet = page.getByRole('dialog', { name: 'Issue invoice' });

  await test.step('issue it within the state', async () => {
    await page.getByRole('button', { name: 'Issue invoice' }).click();
    await expect(issueSheet.getByText('CGST 2.5%')).toBeVisible();
    await issueSheet.getByRole('button', { name: 'Issue', exact: true }).click();
    await expect(page.getByRole('heading', { name: /^INV\/\d\d-\d\d\/00001$/ })).toBeVisible();
  });

  await test.step('reverse it', async () => {
    await page.getByRole('button', { name: 'Issue credit note' }).click();
    await page.getByLabel('Reason').fill('Wrong place of supply');
    await page.getByRole('button', { name: 'Reverse invoice' }).click();
    await expect(page.getByText(/^Reversed by CN\/\d\d-\d\d\/00001/)).toBeVisible();
  });

  await test.step('issue it for another state', async () => {
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await page.getByRole('button', { name: 'Issue invoice' }).click();
    await issueSheet.getByRole('button', { name: 'Place of supply: Maharashtra' }).click();
    await page.getByRole('textbox', { name: 'Search' }).fill('Karnataka');
    await page.getByRole('button', { name: 'Karnataka' }).click();
    await expect(issueSheet.getByText('IGST 5%')).toBeVisible();
    await issueSheet.getByRole('button', { name: 'Issue', exact: true }).click();
    await expect(page.getByRole('heading', { name: /^INV\/\d\d-\d\d\/00002$/ })).toBeVisible();
    await expect(page.getByText('Karnataka (29)')).toBeVisible();
  });
});

test('the invoice PDF carries a UPI code for the balance', async ({ owner, driver, openPage }) => {
  const trip = await createCompletedTrip(owner, driver);
  await addEntry(owner, trip, { type: 'payment', method: 'bank', amount: '1000' });
  const invoice = await owner.api.post('/invoices', { body: { trip_id: trip.id } });
  const page = await openPage(owner, `/invoices/${invoice.id}`);

  const pdf = await openSharedPdf(page, () => page.getByRole('button', { name: 'Share invoice' }).click());

  expect(await scanQrCode(pdf.locator('.upi svg'))).toBe(
    `upi://pay?pa=aravalli@example&pn=Aravalli%20Tours&am=2150.00&cu=INR&tn=${encodeURIComponent(invoice.number)}`,
  );
});

test('an ordinary invoice prints on one page', async ({ owner, driver, openPage }) => {
  const items = Array.from({ length: 6 }, (_, index) => ({ description: `Day ${index + 1}`, qty: '1', rate: '2000' }));
  const trip = await createCompletedTrip(owner, driver, { items });
  const invoice = await owner.api.post('/invoices', { body: { trip_id: trip.id } });
  const page = await openPage(owner, `/invoices/${invoice.id}`);

  const pdf = await openSharedPdf(page, () => page.getByRole('button', { name: 'Share invoice' }).click());

  const file = await pdf.pdf({ preferCSSPageSize: true });
  expect(file.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});
