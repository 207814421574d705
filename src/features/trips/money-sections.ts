import Big from 'big.js';

import type { EntrySection } from '@/features/entries/entry-sections';
import type { Formatter } from '@/lib/formatter';
import type { Catalog } from '@/locales/catalogs';
import { isRejectedEntry, type TimelineEntry } from '@/outbox/overlay-timeline';

/** Splits a timeline into payments, refunds and expenses, each with the total of the entries that count. */
export function groupMoneyEntries(timeline: TimelineEntry[], text: Catalog, format: Formatter): EntrySection[] {
  const { money } = text.trips;
  const buildSection = (type: TimelineEntry['type'], title: string, emptyText?: string): EntrySection => {
    const entries = timeline.filter((entry) => entry.type === type);
    const total = entries
      .filter((entry) => !entry.voided && !isRejectedEntry(entry))
      .reduce((sum, entry) => sum.plus(entry.amount ?? 0), Big(0));
    return { title, emptyText, entries, summary: entries.length > 0 ? format.money(total) : undefined };
  };
  const refunds = buildSection('refund', money.refunds);
  return [
    buildSection('payment', money.payments, money.noPayments),
    ...(refunds.entries.length > 0 ? [refunds] : []),
    buildSection('expense', money.expenses, money.noExpenses),
  ];
}
