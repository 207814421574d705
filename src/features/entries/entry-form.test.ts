import { createFormatter } from '@/lib/formatter';
import { catalogs } from '@/locales/catalogs';
import { buildStartedTrip } from '@test/builders';

import { createEntrySchema, getDefaultEntryValues } from './entry-form';

const text = catalogs.en;
const format = createFormatter({ currency: 'INR', timeZone: 'Asia/Kolkata', text });
const trip = buildStartedTrip({ paid_amount: '1000.00', balance_due: '2150.00' });

function parseEntry(type, values) {
  const defaults = getDefaultEntryValues(type, trip, trip.driver_id!);
  const { data, error } = createEntrySchema(trip, text, format).safeParse({ ...defaults, ...values });
  return { entry: data?.entry, message: error?.issues[0]?.message };
}

it('drops the fields of other entry types', () => {
  const { entry } = parseEntry('note', { text: ' Guest asleep ', amount: '500', odometer: 'x' });

  expect(entry).toEqual({ type: 'note', text: 'Guest asleep' });
});

it('keeps a UPI payment out of the driver’s cash', () => {
  expect(parseEntry('payment', { method: 'upi' }).entry?.cash_member_id).toBeNull();
});

it('refuses a refund above what was paid', () => {
  expect(parseEntry('refund', { amount: '1000.01' }).message).toBe('Only ₹1,000.00 has been paid. Enter that or less.');
});

it('names the fault in a refund that is not a number', () => {
  expect(parseEntry('refund', { amount: 'all' }).message).toBe('Enter a number, such as 1500');
});

it('starts a refund from the credit', () => {
  const overpaidTrip = buildStartedTrip({ balance_due: '-700.50' });

  expect(getDefaultEntryValues('refund', overpaidTrip, 'member-id').amount).toBe('700.50');
});

it('refuses a checkpoint reading below the start', () => {
  expect(parseEntry('checkpoint', { place: 'Dausa', odometer: '4021' }).message).toMatch('started at 40,010\u00A0km');
});

it('sends the time of a backdated entry', () => {
  const createdAt = '2026-03-01T04:30:00.000Z';

  expect(parseEntry('expense', { amount: '50', createdAt }).entry?.created_at).toBe(createdAt);
});

it('refuses a time in the future', () => {
  const createdAt = new Date(Date.now() + 60_000).toISOString();

  expect(parseEntry('expense', { amount: '50', createdAt }).message).toBe('Choose a time that has passed');
});
