import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';

import type { Trip } from '@/api/types';
import { QueryView } from '@/components/query-view';
import { EmptyState } from '@/components/ui/empty-state';
import { ListSkeleton } from '@/components/ui/skeleton';
import { EntryList, type EntryListItem } from '@/features/entries/entry-list';
import { groupEntriesByDay } from '@/features/entries/entry-sections';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';
import { useTimeline, type TimelineEntry } from '@/outbox/use-timeline';

import { TimelineNotices } from './timeline-notices';

export interface TripTabProps {
  trip: Trip;
  refetchTrip: () => Promise<unknown>;
}

interface TimelineProps {
  trip: Trip;
  entries: TimelineEntry[];
  onRefresh: () => unknown;
}

function Timeline({ trip, entries, onRefresh }: TimelineProps): ReactElement {
  const { timeline } = useText().trips;
  const format = useFormat();
  const sections = useMemo(() => groupEntriesByDay(entries, format), [entries, format]);

  // During a trip the newest entry is the one that matters, so the list follows it.
  const listRef = useRef<FlashListRef<EntryListItem>>(null);
  const [isListLoaded, setIsListLoaded] = useState(false);
  // The sync chip takes its space from the list, which hides the last row again.
  const [listHeight, setListHeight] = useState(0);
  const followedEntry = trip.status === 'in_progress' ? entries.at(-1) : undefined;
  // A rejection makes the row taller, and its actions must come into view too.
  const followedKey = followedEntry && `${followedEntry.client_id}:${followedEntry.sync}`;
  useEffect(() => {
    if (isListLoaded && followedKey) listRef.current?.scrollToEnd();
  }, [isListLoaded, followedKey, listHeight]);

  return (
    <EntryList
      ref={listRef}
      trip={trip}
      sections={sections}
      variant="timeline"
      header={<TimelineNotices trip={trip} />}
      empty={<EmptyState icon="route" title={timeline.empty} message={timeline.emptyMessage} />}
      onRefresh={onRefresh}
      onLoad={() => setIsListLoaded(true)}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
    />
  );
}

export function TimelineTab({ trip, refetchTrip }: TripTabProps): ReactElement {
  const query = useTimeline(trip.id);
  return (
    <QueryView query={query} skeleton={<ListSkeleton shape="timeline" />}>
      {(entries) => (
        <Timeline trip={trip} entries={entries} onRefresh={() => Promise.all([refetchTrip(), query.refetch()])} />
      )}
    </QueryView>
  );
}
