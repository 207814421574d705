import { createFormatter } from '@/lib/formatter';
import { en } from '@/locales/en';

import { formatRange, getPeriodAround, shiftPeriod } from './period';

describe('getPeriodAround', () => {
  it.each([
    ['2027-01-11', 'day', '2027-01-11', '2027-01-11'],
    ['2027-01-11', 'week', '2027-01-11', '2027-01-17'],
    ['2027-01-03', 'week', '2026-12-28', '2027-01-03'],
    ['2028-02-10', 'month', '2028-02-01', '2028-02-29'],
    ['2027-06-30', 'year', '2027-01-01', '2027-12-31'],
  ] as const)('puts %s in the %s from %s to %s', (date, unit, from, to) => {
    expect(getPeriodAround(date, unit)).toEqual({ unit, from, to });
  });
});

describe('shiftPeriod', () => {
  it('moves to a whole adjacent month', () => {
    const march = getPeriodAround('2027-03-31', 'month');

    expect(shiftPeriod(march, -1)).toMatchObject({ from: '2027-02-01', to: '2027-02-28' });
    expect(shiftPeriod(march, 1)).toMatchObject({ from: '2027-04-01', to: '2027-04-30' });
  });

  it('moves a custom period by its own length', () => {
    const period = { unit: 'custom', from: '2027-01-11', to: '2027-01-20' } as const;

    expect(shiftPeriod(period, -1)).toMatchObject({ from: '2027-01-01', to: '2027-01-10' });
  });
});

describe('formatRange', () => {
  const format = createFormatter({ currency: 'INR', timeZone: 'Asia/Kolkata', text: en });

  it.each([
    ['2027-01-11', '2027-01-11', '11 January 2027'],
    ['2027-01-01', '2027-01-31', '1 – 31 January 2027'],
    ['2027-01-25', '2027-02-03', '25 Jan – 3 Feb 2027'],
    ['2026-04-01', '2027-03-31', '1 Apr 2026 – 31 Mar 2027'],
  ])('formats %s to %s as %s', (from, to, expected) => {
    expect(formatRange({ from, to }, format)).toBe(expected);
  });
});
