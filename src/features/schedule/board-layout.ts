import type { Trip } from '@/api/types';
import { getLocalDate, parseDate, toWallClock, type Instant } from '@/lib/time-zone';

export const HOUR_WIDTH = 22;
export const DAY_WIDTH = 24 * HOUR_WIDTH;
export const LABEL_WIDTH = 124;
export const MIN_BAR_WIDTH = 44;
const WORKING_DAY_START_X = 6 * HOUR_WIDTH;

export interface BoardDay {
  date: string;
  timeZone: string;
  nowMs: number;
}

interface BarLayout {
  left: number;
  width: number;
  /** The position of the day within the trip, from 1. */
  dayNumber: number;
  dayCount: number;
}

/** Returns the position of `instant` on the day's axis, which follows the wall clock, clamped to the day. */
export function calculateX(instant: Instant, { date, timeZone }: BoardDay): number {
  const hours = toWallClock(instant, timeZone).diff(parseDate(date), 'hour', true);
  return Math.min(Math.max(hours * HOUR_WIDTH, 0), DAY_WIDTH);
}

export function isToday({ date, timeZone, nowMs }: BoardDay): boolean {
  return getLocalDate(nowMs, timeZone) === date;
}

/** A trip in progress holds its driver and vehicle now, even before its `start_at` or after its `end_at`. */
export function calculateBarLayout(trip: Pick<Trip, 'status' | 'start_at' | 'end_at'>, day: BoardDay): BarLayout {
  const times = [Date.parse(trip.start_at), Date.parse(trip.end_at)];
  if (trip.status === 'in_progress') times.push(day.nowMs);
  const startMs = Math.min(...times);
  const endMs = Math.max(...times);

  const left = Math.min(calculateX(startMs, day), DAY_WIDTH - MIN_BAR_WIDTH);
  const countDaysTo = (date: string): number =>
    parseDate(date).diff(parseDate(getLocalDate(startMs, day.timeZone)), 'day') + 1;
  return {
    left,
    width: Math.max(calculateX(endMs, day) - left, MIN_BAR_WIDTH),
    dayNumber: countDaysTo(day.date),
    dayCount: countDaysTo(getLocalDate(endMs, day.timeZone)),
  };
}

/** Returns the scroll offset that shows the working day, moved just enough to keep the present in view. */
export function calculateInitialScrollX(day: BoardDay, visibleWidth: number): number {
  if (!isToday(day)) return WORKING_DAY_START_X;
  const nowX = calculateX(day.nowMs, day);
  return Math.max(Math.min(WORKING_DAY_START_X, nowX - HOUR_WIDTH), nowX - visibleWidth * 0.6, 0);
}
