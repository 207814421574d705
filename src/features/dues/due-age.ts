import type { Schemas } from '@/api/types';
import type { Formatter } from '@/lib/formatter';
import { parseDate } from '@/lib/time-zone';
import type { Tone } from '@/theme/use-colors';

export type DueAge = Schemas['AgeDue']['age'];

export const AGE_TONES: Record<DueAge, Tone> = {
  days_0_30: 'info',
  days_31_60: 'warning',
  days_61_90: 'warning',
  days_over_90: 'error',
};

/** Returns the calendar days since the trip was cancelled or ended. */
export function countDaysDue(trip: Schemas['Trip'], format: Formatter): number {
  const dueDate = format.localDate(trip.cancelled_at ?? trip.ended_at ?? trip.end_at);
  return parseDate(format.localDate()).diff(parseDate(dueDate), 'day');
}

export function getDueAge(dayCount: number): DueAge {
  if (dayCount <= 30) return 'days_0_30';
  if (dayCount <= 60) return 'days_31_60';
  return dayCount <= 90 ? 'days_61_90' : 'days_over_90';
}

/** Reads an age from a deep link. */
export function parseDueAge(value: string | undefined): DueAge | undefined {
  return (Object.keys(AGE_TONES) as DueAge[]).find((age) => age === value);
}
