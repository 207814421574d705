import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import {
  getCachedEntries,
  getEntriesKey,
  mergeTrip,
  updateCachedEntries,
  updateCachedTrip,
  upsertCachedEntry,
} from '@/api/trip-cache';
import type { Entry, Member, Page, Schemas } from '@/api/types';
import { updateQuery } from '@/api/update-query';
import { getPagedListKey } from '@/api/use-paged-list';

import { applyTotals, calculateEntryTotals } from './entry-totals';
import type { OutboxItem } from './outbox-item';
import { buildLedger } from './overlay-ledger';
import { buildLocalEntry } from './overlay-timeline';
import type { Acknowledgement } from './send-item';

/** Writes an acknowledged item into the cache, so that it stays on screen if the signal is lost before a refetch. */
export async function cacheAcknowledgement(
  queryClient: QueryClient,
  author: Member,
  item: OutboxItem,
  acknowledgement: Acknowledgement,
): Promise<void> {
  const tripId = item.trip.id;

  switch (acknowledgement.kind) {
    case 'entry': {
      await upsertCachedEntry(queryClient, acknowledgement.entry);
      await updateCachedLedger(queryClient, item, acknowledgement.entry);
      const entries = getCachedEntries(queryClient, tripId);
      if (entries) {
        await updateCachedTrip(queryClient, tripId, (trip) => applyTotals(trip, calculateEntryTotals(entries)));
      }
      return;
    }
    case 'trip': {
      await updateCachedTrip(queryClient, tripId, (trip) => mergeTrip(trip, acknowledgement.trip));
      // The response has no timeline row, so the local one remains until the entries are refetched.
      await updateCachedEntries(queryClient, tripId, (entries) =>
        item.kind === 'void' || entries.some((entry) => entry.client_id === item.client_id)
          ? entries
          : [...entries, buildLocalEntry(item, author)],
      );
      void queryClient.invalidateQueries({ queryKey: getEntriesKey(tripId) });
      return;
    }
    case 'photo':
      await updateCachedEntries(queryClient, tripId, (entries) =>
        entries.map((entry) =>
          entry.client_id === item.client_id ? { ...entry, photo_key: acknowledgement.photoKey } : entry,
        ),
      );
  }
}

/** Applies a stored or voided `entry` to the cached ledger of the driver whose cash it moved. */
async function updateCachedLedger(queryClient: QueryClient, item: OutboxItem, entry: Entry): Promise<void> {
  const memberId = entry.cash_member_id;
  if (!memberId) return;
  const change =
    item.kind === 'void'
      ? { entries: [], voidedClientIds: [entry.client_id] }
      : { entries: [{ ...entry, trip_number: item.trip.number }], voidedClientIds: [] };

  const queryKey = getPagedListKey('/cash/members/{id}/ledger', { path: { id: memberId } });
  await updateQuery<InfiniteData<Page<Schemas['CashMovement']>>>(queryClient, queryKey, ({ pages }) => {
    // A void changes the running balance across pages, so the loaded pages become one.
    const movements = pages.flatMap((page) => page.items);
    const { rows } = buildLedger(memberId, movements, change);
    return { pages: [{ items: rows, next_cursor: pages.at(-1)?.next_cursor ?? null }], pageParams: [null] };
  });
}
