import { catalogs } from '@/locales/catalogs';

import { createFormatter } from './formatter';

function buildFormatter(currency = 'INR') {
  return createFormatter({ currency, timeZone: 'Asia/Kolkata', text: catalogs.en });
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T20:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('amounts', () => {
  it.each([
    ['INR', '100000', '₹1,00,000.00'],
    ['INR', '123456789.5', '₹12,34,56,789.50'],
    ['INR', '-999', '−₹999.00'],
    ['INR', '1053.465', '₹1,053.47'],
    ['USD', '100000', '$100,000.00'],
    ['AED', '1500', 'AED\u00A01,500.00'],
  ])('formats %s %s as %s', (currency, amount, expected) => {
    expect(buildFormatter(currency).money(amount)).toBe(expected);
  });

  it('drops zero paise from a short amount', () => {
    expect(buildFormatter().shortMoney('3150.00')).toBe('₹3,150');
  });

  it('keeps other paise in a short amount', () => {
    expect(buildFormatter().shortMoney('3150.50')).toBe('₹3,150.50');
  });

  it('marks a positive signed amount', () => {
    expect(buildFormatter().signedMoney('3150.00')).toBe('+₹3,150');
  });
});

describe('dates', () => {
  it("takes today from the organization's time zone", () => {
    expect(buildFormatter().relativeDate('2027-01-11')).toBe('Today');
  });

  it('names the weekday of a date that is not nearby', () => {
    expect(buildFormatter().relativeDate('2027-01-13')).toBe('Wed, 13 Jan');
  });

  it('adds the year to an instant in another year', () => {
    expect(buildFormatter().dateTime('2026-12-20T02:00:00Z')).toBe('20 Dec 2026, 7:30\u00A0am');
  });

  it('writes a Hindi date with Latin digits', () => {
    const format = createFormatter({ currency: 'INR', timeZone: 'Asia/Kolkata', text: catalogs.hi });

    expect(format.dateTime('2026-12-20T02:00:00Z')).toBe('20 दिस 2026, 7:30\u00A0am');
  });

  it.each([
    [25, '25 min'],
    [120, '2 h'],
    [130, '2 h 10 min'],
    [3 * 24 * 60, '3 days'],
  ])('formats %d minutes as %s', (minuteCount, expected) => {
    expect(buildFormatter().duration(minuteCount * 60_000)).toBe(expected);
  });
});
