import type { Formatter } from '@/lib/formatter';
import type { TimelineEntry } from '@/outbox/use-timeline';

export interface EntrySection {
  /** Unique within a list. A section without one has no heading. */
  title: string | null;
  /** Shown at the end of the heading, such as the section's total. */
  summary?: string;
  /** Shown in place of the rows when there are none. */
  emptyText?: string;
  entries: TimelineEntry[];
}

/** Groups `entries`, which are in time order, by calendar day. Entries that are all of today get no heading. */
export function groupEntriesByDay(entries: TimelineEntry[], format: Formatter): EntrySection[] {
  const entriesByDate = new Map<string, TimelineEntry[]>();
  for (const entry of entries) {
    const date = format.localDate(entry.created_at);
    const dayEntries = entriesByDate.get(date) ?? [];
    dayEntries.push(entry);
    entriesByDate.set(date, dayEntries);
  }
  const isOnlyToday = entriesByDate.size === 1 && entriesByDate.has(format.localDate());
  return [...entriesByDate].map(([date, dayEntries]) => ({
    title: isOnlyToday ? null : format.relativeDate(date),
    entries: dayEntries,
  }));
}
