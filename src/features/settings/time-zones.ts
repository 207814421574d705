import type { CurrencyCode } from '@/lib/currencies';
import { toWallClock } from '@/lib/time-zone';

const DEFAULT_CURRENCY: CurrencyCode = 'INR';

/** The zones where each offered currency is used. Hermes has no `Intl.supportedValuesOf` to list them. */
const TIME_ZONES_BY_CURRENCY: Record<CurrencyCode, string[]> = {
  INR: ['Asia/Kolkata', 'Asia/Thimphu'],
  USD: [
    'America/New_York',
    'America/Chicago',
    'America/Denver',
    'America/Phoenix',
    'America/Los_Angeles',
    'America/Anchorage',
    'Pacific/Honolulu',
  ],
  EUR: [
    'Europe/Amsterdam',
    'Europe/Athens',
    'Europe/Berlin',
    'Europe/Dublin',
    'Europe/Helsinki',
    'Europe/Lisbon',
    'Europe/Madrid',
    'Europe/Paris',
    'Europe/Rome',
  ],
  GBP: ['Europe/London'],
  AED: ['Asia/Dubai'],
  SAR: ['Asia/Riyadh'],
  LKR: ['Asia/Colombo'],
  NPR: ['Asia/Kathmandu'],
  BDT: ['Asia/Dhaka'],
  THB: ['Asia/Bangkok'],
  MYR: ['Asia/Kuala_Lumpur'],
  SGD: ['Asia/Singapore'],
  AUD: ['Australia/Sydney', 'Australia/Brisbane', 'Australia/Adelaide', 'Australia/Darwin', 'Australia/Perth'],
  CAD: [
    'America/St_Johns',
    'America/Halifax',
    'America/Toronto',
    'America/Winnipeg',
    'America/Regina',
    'America/Edmonton',
    'America/Vancouver',
  ],
  KES: ['Africa/Nairobi'],
  ZAR: ['Africa/Johannesburg'],
};

/** Android and browsers still report these zones by their former names. */
const RENAMED_TIME_ZONES: Record<string, string> = {
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
};

export const CURRENCY_CODES = Object.keys(TIME_ZONES_BY_CURRENCY) as CurrencyCode[];

export function getDeviceTimeZone(): string {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return RENAMED_TIME_ZONES[timeZone] ?? timeZone;
}

/** Returns the currency used in `timeZone`. The locale is no guide: many phones in India are set to US English. */
export function getDefaultCurrency(timeZone: string): CurrencyCode {
  return CURRENCY_CODES.find((code) => TIME_ZONES_BY_CURRENCY[code].includes(timeZone)) ?? DEFAULT_CURRENCY;
}

/** Returns the zones to offer, each once: `preferredZones` first, then the rest by name. */
export function listTimeZones(preferredZones: string[]): string[] {
  return [...new Set([...preferredZones, ...Object.values(TIME_ZONES_BY_CURRENCY).flat().sort()])];
}

/** Returns the name and the offset of `timeZone` at `nowMs`, as in "Kolkata (UTC+05:30)". */
export function formatTimeZone(timeZone: string, nowMs: number): string {
  const offsetMinutes = Math.round(toWallClock(nowMs, timeZone).diff(nowMs, 'minute', true));
  const offset = new Date(Math.abs(offsetMinutes) * 60_000).toISOString().slice(11, 16);
  const city = timeZone.replace(/.*\//, '').replaceAll('_', ' ');
  return `${city} (UTC${offsetMinutes < 0 ? '−' : '+'}${offset})`;
}
