import type { Schemas } from '@/api/types';
import type { Formatter } from '@/lib/formatter';
import type { Catalog } from '@/locales/catalogs';

import { findByKey } from './diff';

/** The fields of the records that the server logs whole. A new one fails the type check until it has a label. */
type RecordField = keyof (Schemas['Organization'] &
  Schemas['Member'] &
  Schemas['Customer'] &
  Schemas['Vehicle'] &
  Schemas['SavedRate']);
/** Bookkeeping, and the fields that the sentence itself reports. */
type HiddenField =
  'id' | 'org_id' | 'user_id' | 'updated_at' | 'currency_locked' | 'due_amount' | 'status' | 'active' | 'archived';

export type FieldName = keyof Catalog['activity']['fields'] | Exclude<RecordField, HiddenField>;

type ValueFormatter = (value: string, format: Formatter, text: Catalog) => string | undefined;

const formatMoney: ValueFormatter = (value, format) => format.shortMoney(value);
const formatDate: ValueFormatter = (value, format) => format.fullDate(value);
const formatInstant: ValueFormatter = (value, format) => format.dateTime(value);
const formatDistance: ValueFormatter = (value, format) => format.distance(Number(value));
const formatPercentage: ValueFormatter = (value) => `${value}%`;

/** A field that is not listed is shown as it was typed. */
const VALUE_FORMATTERS: Partial<Record<FieldName, ValueFormatter>> = {
  rate: formatMoney,
  discount: formatMoney,
  total: formatMoney,
  agreed_amount: formatMoney,
  written_off_amount: formatMoney,
  licence_expiry: formatDate,
  insurance_expiry: formatDate,
  permit_expiry: formatDate,
  fitness_expiry: formatDate,
  pollution_expiry: formatDate,
  valid_until: formatDate,
  start_at: formatInstant,
  end_at: formatInstant,
  created_at: formatInstant,
  odometer: formatDistance,
  odometer_km: formatDistance,
  start_odo: formatDistance,
  end_odo: formatDistance,
  tax_pct: formatPercentage,
  default_tax_pct: formatPercentage,
  timezone: (value) => value.replaceAll('_', ' '),
  role: (value, _, text) => findByKey(text.common.roles, value),
  state_code: (value, _, text) => findByKey(text.settings.states, value),
  category: (value, _, text) => findByKey(text.entries.categories, value),
  method: (value, _, text) => findByKey(text.entries.methods, value),
  reason: (value, _, text) => findByKey(text.activity.entry.rejectionReasons, value),
};

/** Formats one logged scalar for people. Null stays null. */
export function formatFieldValue(field: FieldName, value: unknown, text: Catalog, format: Formatter): string | null {
  if (value === null) return null;
  if (typeof value === 'boolean') return value ? text.activity.yes : text.activity.no;
  return VALUE_FORMATTERS[field]?.(String(value), format, text) ?? String(value);
}

/** Formats the line items in `items` that `otherItems` lacks, or returns null if there are none. */
export function formatMissingItems(
  items: unknown,
  otherItems: unknown,
  text: Catalog,
  format: Formatter,
): string | null {
  const formatLines = (lines: unknown): string[] =>
    ((lines ?? []) as Schemas['LineItem'][]).map(({ description, qty, rate }) =>
      text.activity.lineItem(description, format.number(qty), format.shortMoney(rate)),
    );
  const otherLines = formatLines(otherItems);
  return (
    formatLines(items)
      .filter((line) => !otherLines.includes(line))
      .join(', ') || null
  );
}
