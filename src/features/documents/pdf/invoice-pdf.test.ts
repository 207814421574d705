import { buildDocumentContext, decodeQrCode, extractText } from '@test/documents';
import { buildInvoice, CREDIT_NOTE, INTERSTATE } from '@test/fake-api/invoices';

import { buildCreditNotePdf, buildInvoicePdf } from './invoice-pdf';

const context = buildDocumentContext({ upi_address: 'deserttrail@example' });
const invoice = buildInvoice();

function scanQrCode({ html }: { html: string }) {
  const [, size, path] = /viewBox="0 0 (\d+) \1"><path d="([^"]+)"/.exec(html) ?? [];
  return path && decodeQrCode({ size: Number(size), path });
}

it.each([
  'Tax invoice INV/26-27/00001 11 Jan 2027',
  'Desert Trail Tours 4 FC Road, Pune 411004',
  'GSTIN 27AAPFU0939F1ZV',
  'Lotus Holidays 88 Residency Road, Bengaluru 560025',
  'GSTIN 29AAGCB7383J1Z4',
  'Place of supply Maharashtra (27)',
  'SAC 996601',
  'Reverse charge No',
  'Taxable value ₹3,000.00 CGST 2.5% ₹75.00 SGST 2.5% ₹75.00 Total ₹3,150.00',
  'Authorized signatory',
])('prints "%s" on a tax invoice', (expected) => {
  expect(extractText(buildInvoicePdf(context, invoice))).toContain(expected);
});

it('prints IGST for another state', () => {
  expect(extractText(buildInvoicePdf(context, buildInvoice(INTERSTATE)))).toContain('₹3,000.00 IGST 5% ₹150.00 Total');
});

it('prints a round-off when there is one', () => {
  const rounded = buildInvoice({ amounts: { ...invoice.amounts, round_off: '-0.01' } });

  expect(extractText(buildInvoicePdf(context, rounded))).toContain('Round-off −₹0.01');
});

it('has no GST wording when the supplier had no GSTIN', () => {
  const plain = buildInvoice({ tax_scheme: 'plain', supplier: { ...invoice.supplier, tax_id: '' } });

  const text = extractText(buildInvoicePdf(context, plain));

  expect(text).toContain('Tax 5% ₹150.00');
  expect(text).not.toMatch(/GST|Tax invoice|SAC|supply/);
});

it('does not call a foreign tax ID a GSTIN', () => {
  const foreign = buildInvoice({ customer: { ...invoice.customer, tax_id: 'FR40303265045' } });

  expect(extractText(buildInvoicePdf(context, foreign))).toContain('Tax ID FR40303265045');
});

it('bills a cancellation fee as one line', () => {
  const cancelled = buildInvoice({ items: [], journey: { ...invoice.journey, cancelled: true } });

  expect(extractText(buildInvoicePdf(context, cancelled))).toContain('Cancellation fee 1 ₹3,500.00');
});

it('carries a QR code for the balance due', () => {
  const pdf = buildInvoicePdf(context, buildInvoice({ paid_amount: '1000.00', balance_due: '2150.00' }));

  expect(scanQrCode(pdf)).toBe(
    'upi://pay?pa=deserttrail@example&pn=Desert%20Trail%20Tours&am=2150.00&cu=INR&tn=INV%2F26-27%2F00001',
  );
});

it.each([
  ['paid', { paid_amount: '3150.00', balance_due: '0.00' }],
  ['credited', { credit_note: CREDIT_NOTE }],
])('asks for no payment once %s', (_, overrides) => {
  expect(scanQrCode(buildInvoicePdf(context, buildInvoice(overrides)))).toBeUndefined();
});

it('names the file without path separators', () => {
  expect(buildInvoicePdf(context, invoice).fileName).toBe('Tax-invoice-INV-26-27-00001.pdf');
});

it('refers to the invoice and gives the reason on a credit note', () => {
  const text = extractText(buildCreditNotePdf(context, invoice, CREDIT_NOTE));

  expect(text).toMatch(/Credit note CN\/26-27\/00001 .* Against invoice INV\/26-27\/00001 .* Reason Wrong address/);
});
