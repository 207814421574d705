import { en } from '@/locales/en';

import { abbreviateTick, calculateTicks } from './chart-scale';

describe('calculateTicks', () => {
  it('spans the largest value with round steps', () => {
    expect(calculateTicks([24_000, 56_200])).toEqual([60_000, 30_000, 0]);
  });

  it('extends below zero for a day of refunds', () => {
    expect(calculateTicks([1000, -700])).toEqual([1000, 0, -1000]);
  });

  it('keeps a height when every value is zero', () => {
    expect(calculateTicks([0, 0])).toEqual([1, 0]);
  });
});

describe('abbreviateTick', () => {
  it.each([
    [0, 'INR', '0'],
    [-1500, 'INR', '−1.5k'],
    [250_000, 'INR', '2.5L'],
    [30_000_000, 'INR', '3Cr'],
    [250_000, 'USD', '250k'],
    [2_000_000, 'USD', '2M'],
  ])('shortens %d in %s to %s', (value, currency, expected) => {
    expect(abbreviateTick(value, currency, en.earnings.abbreviations)).toBe(expected);
  });
});
