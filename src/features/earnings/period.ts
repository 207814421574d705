import type { Formatter } from '@/lib/formatter';
import { addDays, parseDate, toDateString } from '@/lib/time-zone';

export type CalendarUnit = 'day' | 'week' | 'month' | 'year';

/** Calendar dates (YYYY-MM-DD), both inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

export interface Period extends DateRange {
  unit: CalendarUnit | 'custom';
}

const DAYS_PER_WEEK = 7;

/** Returns the day, week (Monday to Sunday), month or year that contains `date`. */
export function getPeriodAround(date: string, unit: CalendarUnit): Period {
  const day = parseDate(date);
  const daysSinceMonday = (day.day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const start = unit === 'week' ? day.subtract(daysSinceMonday, 'day') : day.startOf(unit);
  return { unit, from: toDateString(start), to: toDateString(start.add(1, unit).subtract(1, 'day')) };
}

export function countDays({ from, to }: DateRange): number {
  return parseDate(to).diff(parseDate(from), 'day') + 1;
}

/** Returns the adjacent period of the same unit. A custom period moves by its own length. */
export function shiftPeriod(period: Period, direction: -1 | 1): Period {
  if (period.unit !== 'custom') {
    return getPeriodAround(addDays(direction === 1 ? period.to : period.from, direction), period.unit);
  }
  const dayOffset = direction * countDays(period);
  return { unit: 'custom', from: addDays(period.from, dayOffset), to: addDays(period.to, dayOffset) };
}

/** Formats a range without repeating its month or year: 1 – 31 January 2027. */
export function formatRange({ from, to }: DateRange, format: Formatter): string {
  const start = parseDate(from);
  const end = parseDate(to);
  const longEnd = format.datePattern(to, 'D MMMM YYYY');
  if (from === to) return longEnd;
  if (start.isSame(end, 'month')) return `${start.date()} – ${longEnd}`;
  const shortStart = start.isSame(end, 'year') ? format.datePattern(from, 'D MMM') : format.fullDate(from);
  return `${shortStart} – ${format.fullDate(to)}`;
}
