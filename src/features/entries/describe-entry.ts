import Big from 'big.js';

import type { Entry, Trip } from '@/api/types';
import type { IconName } from '@/components/ui/icon';
import type { Formatter } from '@/lib/formatter';
import type { Catalog } from '@/locales/catalogs';
import type { Tone } from '@/theme/use-colors';

import { CATEGORY_ICONS, ENTRY_TYPE_STYLES } from './entry-styles';

/** The fields of a stored or queued entry that decide how it reads. */
export type DescribedEntry = Pick<Entry, 'type'> & Partial<Entry>;

export interface EntryDescription {
  title: string;
  icon: IconName;
  tone: Tone;
  /** The signed amount, or null when the entry moved no money. */
  amount: string | null;
  /** The reading, fee or change that the title leaves out. */
  detail: string | null;
}

const STATUS_ENTRY_STYLES: Partial<Record<Trip['status'], { icon: IconName; tone: Tone }>> = {
  completed: { icon: 'sports-score', tone: 'primary' },
  closed: { icon: 'lock', tone: 'muted' },
  cancelled: { icon: 'block', tone: 'error' },
};

function getTitle(entry: DescribedEntry, { entries }: Catalog): string {
  if (entry.status) return entries.titles.status[entry.status];
  if (entry.reading) return entries.titles.correction[entry.reading];
  if (entry.category) {
    return entry.category === 'other' ? entries.titles.otherExpense : entries.categories[entry.category];
  }
  if (entry.method) return entries.titles[entry.type === 'refund' ? 'refund' : 'payment'][entry.method];
  return entry.place ?? entries.types[entry.type];
}

function getStyle({ type, status, category }: DescribedEntry): { icon: IconName; tone: Tone } {
  const typeStyle = ENTRY_TYPE_STYLES[type];
  if (category && category !== 'other') return { ...typeStyle, icon: CATEGORY_ICONS[category] };
  return (status && STATUS_ENTRY_STYLES[status]) ?? typeStyle;
}

/** Status and price entries also carry an `amount`, but no money moves with them. */
function getSignedAmount({ type, amount }: DescribedEntry): Big | null {
  if (!amount) return null;
  if (type === 'payment') return Big(amount);
  return type === 'expense' || type === 'refund' ? Big(amount).neg() : null;
}

function getDetail(entry: DescribedEntry, { entries: { details } }: Catalog, format: Formatter): string | null {
  const { status, amount, previous_amount, odometer, previous_odometer } = entry;
  if (typeof odometer === 'number') {
    return typeof previous_odometer === 'number'
      ? details.change(format.distance(previous_odometer), format.distance(odometer))
      : details.odometer(format.distance(odometer));
  }
  if (amount && previous_amount) return details.change(format.shortMoney(previous_amount), format.shortMoney(amount));
  if (!status || !amount || Big(amount).eq(0)) return null;
  return (status === 'cancelled' ? details.cancellationFee : details.writtenOff)(format.shortMoney(amount));
}

export function describeEntry(entry: DescribedEntry, text: Catalog, format: Formatter): EntryDescription {
  const signedAmount = getSignedAmount(entry);
  return {
    ...getStyle(entry),
    title: getTitle(entry, text),
    amount: signedAmount && format.signedMoney(signedAmount),
    detail: getDetail(entry, text, format),
  };
}
