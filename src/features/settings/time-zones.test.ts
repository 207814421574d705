import { formatTimeZone, getDefaultCurrency, listTimeZones } from './time-zones';

const JANUARY_MS = Date.UTC(2027, 0, 11, 4, 30, 15, 700);

describe('formatTimeZone', () => {
  it.each([
    ['Asia/Kolkata', 'Kolkata (UTC+05:30)'],
    ['America/St_Johns', 'St Johns (UTC−03:30)'],
    ['Europe/London', 'London (UTC+00:00)'],
  ])('formats %s', (timeZone, expected) => {
    expect(formatTimeZone(timeZone, JANUARY_MS)).toBe(expected);
  });
});

describe('getDefaultCurrency', () => {
  it('returns the currency of a listed zone', () => {
    expect(getDefaultCurrency('Asia/Dubai')).toBe('AED');
  });

  it('returns rupees for any other zone', () => {
    expect(getDefaultCurrency('UTC')).toBe('INR');
  });
});

describe('listTimeZones', () => {
  it('offers a preferred zone that is not listed first', () => {
    expect(listTimeZones(['Asia/Tokyo'])[0]).toBe('Asia/Tokyo');
  });

  it('offers a preferred zone that is listed once', () => {
    expect(listTimeZones(['Asia/Kolkata']).filter((zone) => zone === 'Asia/Kolkata')).toHaveLength(1);
  });
});
