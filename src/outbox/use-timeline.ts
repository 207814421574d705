import { useMemo } from 'react';

import { useFullList } from '@/api/use-full-list';
import { useMember } from '@/session/use-session';

import { overlayTimeline, type TimelineEntry } from './overlay-timeline';
import { useOutboxItems } from './use-outbox';
import { replaceQueryData, type OverlaidQuery } from './use-trip';

export type { TimelineEntry };

/** Returns all of a trip's entries, oldest first, including those that are still in the outbox. */
export function useTimeline(tripId: string): OverlaidQuery<TimelineEntry[]> {
  const query = useFullList('/trips/{id}/entries', { path: { id: tripId } });
  const author = useMember();
  const items = useOutboxItems();

  const timeline = useMemo(() => {
    const tripItems = items.filter((item) => item.trip.id === tripId);
    return query.data || tripItems.length > 0 ? overlayTimeline(query.data ?? [], tripItems, author) : undefined;
  }, [query.data, items, tripId, author]);

  return replaceQueryData(query, timeline);
}
