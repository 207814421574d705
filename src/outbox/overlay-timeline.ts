import type { Entry, Member } from '@/api/types';
import { getMemberName } from '@/lib/member-name';

import type { OutboxItem } from './outbox-item';

export type TimelineEntry = Entry & {
  sync: 'synced' | 'pending' | 'rejected';
  /** The item that `sync` describes: the entry itself, its photo or its void. */
  outboxItem: OutboxItem | null;
  /** The photo's local file, until it is uploaded. */
  photoFile: string | null;
};

export type EntryItem = Exclude<OutboxItem, { kind: 'void' }>;

/** Returns the entry that the server will store for `item`. */
export function buildLocalEntry(item: EntryItem, author: Member): Entry {
  const details = item.kind === 'entry' ? item.payload : undefined;
  return {
    id: item.client_id,
    client_id: item.client_id,
    trip_id: item.trip.id,
    author_id: author.id,
    author_name: getMemberName(author),
    type: details?.type ?? 'status',
    status: item.kind === 'status' ? item.payload.status : null,
    amount: details?.amount ?? null,
    category: details?.category ?? null,
    method: details?.method ?? null,
    place: details?.place ?? null,
    cash_member_id: getCashMemberId(item, author),
    odometer: item.payload.odometer ?? null,
    text: item.payload.text ?? null,
    lat: item.payload.lat ?? null,
    lng: item.payload.lng ?? null,
    photo_key: null,
    previous_amount: null,
    previous_odometer: null,
    reading: null,
    created_at: item.created_at,
    received_at: item.created_at,
    voided: false,
    voided_at: null,
    void_reason: null,
  };
}

function getCashMemberId(item: EntryItem, author: Member): string | null {
  if (item.kind !== 'entry') return null;
  const { type, method, cash_member_id } = item.payload;
  if (cash_member_id !== undefined) return cash_member_id;
  const movesCash = type === 'expense' || (type === 'payment' && method === 'cash');
  return movesCash && item.trip.driver_id === author.id ? author.id : null;
}

/**
 * Merges one trip's outbox items into its server entries, oldest first. Rows are matched by `client_id`, so an entry
 * whose acknowledgement was lost appears once.
 */
export function overlayTimeline(entries: Entry[], items: OutboxItem[], author: Member): TimelineEntry[] {
  const rows = new Map<string, TimelineEntry>(
    entries.map((entry) => [entry.client_id, { ...entry, sync: 'synced', outboxItem: null, photoFile: null }]),
  );

  for (const item of items) {
    const syncFields = { sync: item.state, outboxItem: item };
    if (item.kind !== 'void') {
      const entry = rows.get(item.client_id) ?? buildLocalEntry(item, author);
      rows.set(item.client_id, { ...entry, ...syncFields, photoFile: item.photo_file });
      continue;
    }
    const row = rows.get(item.payload.entry_client_id);
    if (!row) continue;
    const voidFields = { voided: true, voided_at: item.created_at, void_reason: item.payload.reason };
    rows.set(row.client_id, {
      ...row,
      ...(item.state === 'pending' && voidFields),
      ...(row.sync !== 'rejected' && syncFields),
    });
  }

  return [...rows.values()].sort((a, b) => Date.parse(a.created_at) - Date.parse(b.created_at));
}

/** True if the server refused the entry itself, not only its photo or its void. Such an entry counts in no total. */
export function isRejectedEntry({ outboxItem }: TimelineEntry): boolean {
  return outboxItem?.state === 'rejected' && outboxItem.stage === 'action' && outboxItem.kind !== 'void';
}
