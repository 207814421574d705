import { buildDocumentContext, extractText } from '@test/documents';
import { buildQuotation } from '@test/fake-api/quotations';

import { buildQuotationPdf } from './quotation-pdf';

const context = buildDocumentContext({ terms: 'Parking is extra.' });

it('prints the line items and totals', () => {
  const text = extractText(buildQuotationPdf(context, buildQuotation()));

  expect(text).toContain('2 ₹1,500.00 ₹3,000.00');
  expect(text).toContain('Subtotal ₹3,500.00 Discount −₹500.00 Tax 5% ₹150.00 Total ₹3,150.00');
});

it('prints the validity date and the terms', () => {
  const text = extractText(buildQuotationPdf(context, buildQuotation()));

  expect(text).toContain('Valid until 18 Jan 2099');
  expect(text).toContain('Terms Parking is extra.');
});

it('prints a customer name that looks like markup as typed', () => {
  const quotation = buildQuotation({ customer: { id: 'customer', name: '<b>R&D</b>', phone: '' } });

  expect(extractText(buildQuotationPdf(context, quotation))).toContain('Prepared for <b>R&D</b>');
});
