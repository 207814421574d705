import type { QueryClient } from '@tanstack/react-query';

import {
  getCachedEntries,
  getEntriesKey,
  mergeTrip,
  updateCachedEntries,
  updateCachedTrip,
  upsertCachedEntry,
} from '@/api/trip-cache';
import type { Member } from '@/api/types';

import { applyTotals, calculateEntryTotals } from './entry-totals';
import type { OutboxItem } from './outbox-item';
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
