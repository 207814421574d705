import { createFormatter } from '@/lib/formatter';
import { en } from '@/locales/en';
import { buildActivity } from '@test/fake-api/reports';

import { listChanges } from './list-changes';

const format = createFormatter({ currency: 'INR', timeZone: 'Asia/Kolkata', text: en });

function listLines(overrides: Parameters<typeof buildActivity>[0]) {
  const activity = buildActivity({ entity: 'trip', action: 'update', ...overrides });
  return listChanges(activity, en, format).map(({ label, value }) => `${label}: ${value}`);
}

describe('listChanges', () => {
  it.each([
    ['agreed_amount', '3150.00', '3780.00', 'Agreed amount: ₹3,150 → ₹3,780'],
    ['end_odo', 41310, 40310, 'End odometer: 41,310\u00A0km → 40,310\u00A0km'],
    [
      'start_at',
      '2020-01-11T02:00:00Z',
      '2020-01-11T19:00:00Z',
      'Start: 11 Jan 2020, 7:30\u00A0am → 12 Jan 2020, 12:30\u00A0am',
    ],
    ['licence_expiry', null, '2030-05-01', 'Licence expiry: 1 May 2030'],
    ['tax_pct', '5', '12', 'Tax: 5% → 12%'],
    ['role', 'driver', 'admin', 'Role: Driver → Admin'],
    ['can_drive', true, false, 'Drives trips: Yes → No'],
    ['state_code', '08', '27', 'State: Rajasthan → Maharashtra'],
    ['driver', 'Ramesh', null, 'Driver: Ramesh → None'],
  ])('shows %s before and after', (field, before, after, expected) => {
    expect(listLines({ before: { [field]: before }, after: { [field]: after } })).toEqual([expected]);
  });

  it('shows only the line items that differ', () => {
    const fare = { description: 'SUV', qty: '2', rate: '1500.00' };
    const extraKm = { description: 'Extra km', qty: '50', rate: '12.00' };

    expect(listLines({ before: { items: [fare] }, after: { items: [fare, extraKm] } })).toEqual([
      'Items: Extra km (50 × ₹12)',
    ]);
  });

  it('leaves out ids and fields that have no label', () => {
    expect(listLines({ after: { driver_id: 'id', photo_key: 'key.jpg', status: 'in_progress' } })).toEqual([]);
  });

  it('summarizes a new record', () => {
    const after = { customer: 'Lotus Holidays', pax: 5, discount: '0.00', agreed_amount: '3150.00' };

    expect(listLines({ action: 'create', after })).toEqual(['Customer: Lotus Holidays', 'Agreed amount: ₹3,150']);
  });

  it('shows the last values of a deleted record', () => {
    expect(listLines({ entity: 'rate', action: 'delete', before: { rate: '12.00' }, after: {} })).toEqual([
      'Rate: ₹12',
    ]);
  });

  it('gives what the office needs to enter a rejected payment again', () => {
    const after = { method: 'cash', cash_member: 'Ramesh', reason: 'trip_closed', created_at: '2020-01-11T02:00:00Z' };

    expect(listLines({ entity: 'entry', action: 'reject', after })).toEqual([
      'Method: Cash',
      'Reason: The trip had been closed',
      'Driver cash: Ramesh',
      'Entered on the phone: 11 Jan 2020, 7:30\u00A0am',
    ]);
  });
});
