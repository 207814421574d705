import type { BigSource } from 'big.js';
import type { Dayjs } from 'dayjs';

import type { Catalog } from '@/locales/catalogs';

import { getCurrencySymbol } from './currencies';
import { formatMoney, formatNumber, formatShortMoney, formatSignedMoney } from './format-number';
import { getLocalDate, parseDate, toWallClock, type Instant } from './time-zone';

/** The no-break space keeps am or pm on the line of its time. */
const TIME_PATTERN = 'h:mm\u00A0a';

/** Display text for values. A `date` is YYYY-MM-DD; an `instant` is shown in the organization's time zone. */
export interface Formatter {
  currencySymbol: string;
  timeZone: string;
  /** ₹3,150.00 */
  money(amount: BigSource): string;
  /** ₹3,150 */
  shortMoney(amount: BigSource): string;
  /** +₹3,150 or −₹2,000 */
  signedMoney(amount: BigSource): string;
  /** 40,010 */
  number(value: BigSource): string;
  /** 40,010 km */
  distance(kilometres: number): string;
  /** 7:30 am */
  time(instant: Instant): string;
  /** 11 Jan, 7:30 am; with the year when it is not the current one */
  dateTime(instant: Instant): string;
  /** 11 Jan; with the year when it is not the current one */
  date(date: string): string;
  /** 11 Jan 2027 */
  fullDate(date: string): string;
  /** Monday, 11 January */
  weekdayDate(date: string): string;
  /** Today, Yesterday, Tomorrow or Mon, 11 Jan */
  relativeDate(date: string): string;
  /** `date` in a dayjs `pattern`, in the user's language */
  datePattern(date: string, pattern: string): string;
  /** 25 min, 2 h 10 min or 3 days */
  duration(durationMs: number): string;
  /** The calendar date of `instant`, or today's when it is omitted */
  localDate(instant?: Instant): string;
}

interface FormatterOptions {
  currency: string;
  timeZone: string;
  text: Catalog;
}

const MINUTES_PER_DAY = 24 * 60;

function formatDuration(durationMs: number, { common }: Catalog): string {
  const minuteCount = Math.max(0, Math.floor(durationMs / 60_000));
  if (minuteCount < 60) return common.minutes(minuteCount);
  if (minuteCount >= MINUTES_PER_DAY) return common.days(Math.round(minuteCount / MINUTES_PER_DAY));
  const hours = common.hours(Math.floor(minuteCount / 60));
  return minuteCount % 60 === 0 ? hours : `${hours} ${common.minutes(minuteCount % 60)}`;
}

export function createFormatter({ currency, timeZone, text }: FormatterOptions): Formatter {
  const { common } = text;
  const formatDay = (day: Dayjs, pattern: string): string => day.locale(common.dayjsLocale).format(pattern);
  const getToday = (): string => getLocalDate(Date.now(), timeZone);
  const getShortPattern = (day: Dayjs): string =>
    day.year() === parseDate(getToday()).year() ? 'D MMM' : 'D MMM YYYY';

  return {
    currencySymbol: getCurrencySymbol(currency),
    timeZone,
    money: (amount) => formatMoney(amount, currency),
    shortMoney: (amount) => formatShortMoney(amount, currency),
    signedMoney: (amount) => formatSignedMoney(amount, currency),
    number: (value) => formatNumber(value, currency),
    distance: (kilometres) => common.kilometres(formatNumber(kilometres, currency)),
    time: (instant) => formatDay(toWallClock(instant, timeZone), TIME_PATTERN),
    dateTime: (instant) => {
      const wallClock = toWallClock(instant, timeZone);
      return formatDay(wallClock, `${getShortPattern(wallClock)}, ${TIME_PATTERN}`);
    },
    date: (date) => formatDay(parseDate(date), getShortPattern(parseDate(date))),
    fullDate: (date) => formatDay(parseDate(date), 'D MMM YYYY'),
    weekdayDate: (date) => formatDay(parseDate(date), 'dddd, D MMMM'),
    relativeDate: (date) => {
      const day = parseDate(date);
      const nearbyDayName = [common.yesterday, common.today, common.tomorrow][
        day.diff(parseDate(getToday()), 'day') + 1
      ];
      return nearbyDayName ?? formatDay(day, `ddd, ${getShortPattern(day)}`);
    },
    datePattern: (date, pattern) => formatDay(parseDate(date), pattern),
    duration: (durationMs) => formatDuration(durationMs, text),
    localDate: (instant = Date.now()) => getLocalDate(instant, timeZone),
  };
}
