import { buildOrganization } from '@test/builders';
import { decodeQrCode } from '@test/documents';

import { drawQrCode } from './qr-code';
import { buildUpiLink } from './upi-link';

const organization = buildOrganization({ upi_address: 'deserttrail@example' });

it('draws a QR code that scans as the payment link', () => {
  const drawing = drawQrCode(buildUpiLink(organization, '2150', 'T-0001')!);

  expect(decodeQrCode(drawing)).toBe(
    'upi://pay?pa=deserttrail@example&pn=Desert%20Trail%20Tours&am=2150.00&cu=INR&tn=T-0001',
  );
});

it('keeps a name with reserved and Devanagari characters in its own parameter', () => {
  const name = 'शर्मा & Sons&am=1';

  const { searchParams } = new URL(buildUpiLink({ ...organization, name }, '10.5', 'T-0001')!);

  expect([searchParams.get('pn'), searchParams.getAll('am')]).toEqual([name, ['10.50']]);
});

it.each([
  ['the organization has no UPI address', { upi_address: '' }, '100'],
  ['the currency is not INR', { currency: 'USD' }, '100'],
  ['nothing is due', {}, '0.00'],
  ['the customer is in credit', {}, '-50.00'],
])('builds no link when %s', (_, overrides, amount) => {
  expect(buildUpiLink({ ...organization, ...overrides }, amount, 'T-0001')).toBeNull();
});
