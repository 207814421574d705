// dayjs's timezone plugin needs `formatToParts` with `timeZoneName`, which Hermes on iOS mislabels.
// These functions read numeric fields only.
import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** An RFC 3339 timestamp, a Date or epoch milliseconds. */
export type Instant = string | number | Date;

const DATE_PATTERN = 'YYYY-MM-DD';
const DAY_MS = 86_400_000;

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getNumericFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
  formatsByTimeZone.set(timeZone, format);
  return format;
}

/** Returns a UTC-mode Dayjs whose fields show what a clock in `timeZone` reads at `instant`. */
export function toWallClock(instant: Instant, timeZone: string): Dayjs {
  const fields = getNumericFormat(timeZone).format(new Date(instant)).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0, second = 0] = fields.map(Number);
  // With `hour12: false`, midnight is formatted as hour 24.
  return dayjs.utc(Date.UTC(year, month - 1, day, hour % 24, minute, second));
}

/**
 * Returns the RFC 3339 instant at which a clock in `timeZone` reads `date` (YYYY-MM-DD) and `time` (HH:mm).
 * A time that a clock change repeats is its first occurrence; a time that it skips moves forward.
 */
export function toInstant(date: string, time: string, timeZone: string): string {
  const wallClockMs = dayjs.utc(`${date}T${time}`).valueOf();
  const subtractOffsetAt = (epochMs: number): number =>
    wallClockMs - (toWallClock(epochMs, timeZone).valueOf() - epochMs);
  const beforeChangeMs = subtractOffsetAt(wallClockMs - DAY_MS);
  const exactMs = [beforeChangeMs, subtractOffsetAt(wallClockMs + DAY_MS)].find(
    (epochMs) => toWallClock(epochMs, timeZone).valueOf() === wallClockMs,
  );
  return new Date(exactMs ?? beforeChangeMs).toISOString();
}

/** Returns the calendar date (YYYY-MM-DD) in `timeZone` at `instant`. */
export function getLocalDate(instant: Instant, timeZone: string): string {
  return toWallClock(instant, timeZone).format(DATE_PATTERN);
}

/** Parses a calendar date (YYYY-MM-DD) for arithmetic that the phone's time zone cannot affect. */
export function parseDate(date: string): Dayjs {
  return dayjs.utc(date);
}

/** Serializes the result of `parseDate` or `toWallClock` as YYYY-MM-DD. */
export function toDateString(day: Dayjs): string {
  return day.format(DATE_PATTERN);
}

export function addDays(date: string, dayCount: number): string {
  return toDateString(parseDate(date).add(dayCount, 'day'));
}
