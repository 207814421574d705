import { createFormatter } from '@/lib/formatter';
import { catalogs } from '@/locales/catalogs';

import { describeEntry } from './describe-entry';

const text = catalogs.en;
const format = createFormatter({ currency: 'INR', timeZone: 'Asia/Kolkata', text });

it.each([
  [
    { type: 'expense', category: 'fuel', amount: '2000.00' },
    { title: 'Fuel', amount: '−₹2,000' },
  ],
  [
    { type: 'payment', method: 'upi', amount: '3150.00' },
    { title: 'Payment by UPI', amount: '+₹3,150' },
  ],
  [
    { type: 'refund', method: 'cash', amount: '700.00' },
    { title: 'Refund in cash', amount: '−₹700' },
  ],
  [
    { type: 'status', status: 'in_progress', odometer: 0 },
    { title: 'Trip started', detail: 'Odometer 0\u00A0km' },
  ],
  [
    { type: 'status', status: 'cancelled', amount: '300.00' },
    { detail: 'Fee ₹300', amount: null },
  ],
  [
    { type: 'status', status: 'closed', amount: '150.00' },
    { detail: '₹150 written off', amount: null },
  ],
  [
    { type: 'price_change', previous_amount: '3150.00', amount: '3780.00' },
    { detail: 'From ₹3,150 to ₹3,780', amount: null },
  ],
  [
    { type: 'odometer_correction', reading: 'end', previous_odometer: 41_310, odometer: 40_310 },
    { title: 'End reading corrected', detail: 'From 41,310\u00A0km to 40,310\u00A0km' },
  ],
] as const)('describes %j', (entry, expected) => {
  expect(describeEntry(entry, text, format)).toMatchObject(expected);
});
