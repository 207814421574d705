import type { Formatter } from '@/lib/formatter';
import type { Catalog } from '@/locales/catalogs';

import type { Activity } from './diff';
import { formatFieldValue, formatMissingItems, type FieldName } from './field-values';

export interface ChangeLine {
  field: FieldName;
  label: string;
  /** The new value, preceded by the old one if there was one. */
  value: string;
}

/** A row that holds a whole record, such as its creation, shows only these of its fields. */
const SUMMARY_FIELDS: Record<Activity['entity'], FieldName[]> = {
  organization: [],
  member: ['role'],
  customer: ['phone'],
  vehicle: ['type', 'odometer_km'],
  rate: ['rate'],
  quotation: ['customer', 'total'],
  trip: ['customer', 'start_at', 'driver', 'vehicle', 'agreed_amount'],
  entry: ['category', 'method', 'place', 'odometer', 'text', 'void_reason', 'reason'],
  cash_transfer: ['note', 'reason'],
  invoice: ['total', 'credit_note_number', 'reason'],
};

function listShownFields({ entity, action }: Activity, text: Catalog): FieldName[] {
  if (action === 'update' || action === 'status') return Object.keys(text.activity.fields) as FieldName[];
  // The office needs the time and whose cash it was to enter a rejected payment again.
  return action === 'reject' ? [...SUMMARY_FIELDS[entity], 'cash_member', 'created_at'] : SUMMARY_FIELDS[entity];
}

/** Returns the values that a row changed, in the user's words. */
export function listChanges(activity: Activity, text: Catalog, format: Formatter): ChangeLine[] {
  return listShownFields(activity, text).flatMap((field) => {
    const change = activity.diff[field];
    if (!change) return [];
    const formatSide = (value: unknown, otherValue: unknown): string | null =>
      field === 'items'
        ? formatMissingItems(value, otherValue, text, format)
        : formatFieldValue(field, value, text, format);
    const before = formatSide(change.before, change.after);
    const after = formatSide(change.after, change.before);

    const isChange = before !== null && activity.action !== 'delete';
    const value = isChange ? text.activity.change(before, after ?? text.activity.noValue) : (after ?? before);
    return value === null ? [] : [{ field, label: text.activity.fields[field], value }];
  });
}
