import { addDays, getLocalDate, toInstant, toWallClock } from './time-zone';

describe('toWallClock', () => {
  it('applies a half-hour offset', () => {
    expect(toWallClock('2027-01-11T05:00:00Z', 'Asia/Kolkata').format('HH:mm')).toBe('10:30');
  });

  it('reads midnight as hour 0 of the new day', () => {
    expect(toWallClock('2027-01-10T18:30:00Z', 'Asia/Kolkata').format('D HH:mm')).toBe('11 00:00');
  });
});

describe('toInstant', () => {
  it.each([
    ['a fixed offset', '2027-01-11', '10:30', 'Asia/Kolkata', '2027-01-11T05:00:00.000Z'],
    ['the new offset after a clock change', '2027-03-14', '12:00', 'America/New_York', '2027-03-14T16:00:00.000Z'],
    ['the first of a repeated time', '2027-11-07', '01:30', 'America/New_York', '2027-11-07T05:30:00.000Z'],
    ['the hour after a skipped time', '2027-03-14', '02:30', 'America/New_York', '2027-03-14T07:30:00.000Z'],
  ])('uses %s', (_, date, time, timeZone, expected) => {
    expect(toInstant(date, time, timeZone)).toBe(expected);
  });
});

it('takes the calendar date from the given time zone', () => {
  expect(getLocalDate('2027-01-31T19:00:00Z', 'Asia/Kolkata')).toBe('2027-02-01');
});

it('adds days across the end of a year', () => {
  expect(addDays('2026-12-30', 3)).toBe('2027-01-02');
});
