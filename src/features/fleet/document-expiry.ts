import { parseDate } from '@/lib/time-zone';
import type { Catalog } from '@/locales/catalogs';

export type DocumentField = keyof Catalog['fleet']['documents'];

export const VEHICLE_DOCUMENT_FIELDS = [
  'insurance_expiry',
  'permit_expiry',
  'fitness_expiry',
  'pollution_expiry',
] as const satisfies DocumentField[];

const WARNING_DAY_COUNT = 30;

export interface Expiry {
  status: 'valid' | 'expiring' | 'expired';
  remainingDayCount: number;
}

/** Classifies a document on the date `today`. It is valid through `expiryDate`. */
export function classifyExpiry(expiryDate: string, today: string): Expiry {
  const remainingDayCount = parseDate(expiryDate).diff(parseDate(today), 'day');
  if (remainingDayCount < 0) return { status: 'expired', remainingDayCount };
  return { status: remainingDayCount <= WARNING_DAY_COUNT ? 'expiring' : 'valid', remainingDayCount };
}

export type DocumentDates = Partial<Record<DocumentField, string | null>>;

/** Returns the expired and expiring documents of a vehicle or a driver, earliest first. */
export function listDueDocuments(
  dates: DocumentDates,
  today: string,
): (Expiry & { field: DocumentField; expiryDate: string })[] {
  return [...VEHICLE_DOCUMENT_FIELDS, 'licence_expiry' as const]
    .flatMap((field) => {
      const expiryDate = dates[field];
      return expiryDate ? [{ field, expiryDate, ...classifyExpiry(expiryDate, today) }] : [];
    })
    .filter(({ status }) => status !== 'valid')
    .sort((first, second) => first.remainingDayCount - second.remainingDayCount);
}
