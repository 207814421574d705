import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { PhotoThumbnail } from '@/features/photos/photo-thumbnail';
import { RejectionNotice } from '@/features/sync/rejection-notice';
import { SyncMark } from '@/features/sync/sync-mark';
import { useFormat } from '@/hooks/use-format';
import { mergeClasses } from '@/lib/class-names';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';
import { isRejectedEntry, type TimelineEntry } from '@/outbox/overlay-timeline';

import { useEntryDescriber } from './use-entry-describer';

const MAX_NOTE_LINES = 4;

interface EntryRowProps {
  entry: TimelineEntry;
  /** Draws the rail down to the next row. */
  hasRail: boolean;
  /** Shows the date too, in a list without day headings. */
  showsDate: boolean;
  onPress: (entry: TimelineEntry) => void;
}

export function EntryRow({ entry, hasRail, showsDate, onPress }: EntryRowProps): ReactElement {
  const { details } = useText().entries;
  const format = useFormat();
  const { title, icon, tone, amount, detail } = useEntryDescriber()(entry);
  const isCounted = !entry.voided && !isRejectedEntry(entry);
  const time = showsDate ? format.dateTime(entry.created_at) : format.time(entry.created_at);
  const caption = entry.voided
    ? joinDetails(time, details.voided(entry.void_reason ?? ''))
    : joinDetails(time, entry.author_name, detail);
  const amountColor = entry.type === 'payment' ? 'success' : 'foreground';
  const titleClasses = mergeClasses(entry.voided && 'line-through');

  return (
    <View testID="entry-row" className="pb-1">
      {hasRail && <View className="absolute bottom-0 left-[17px] top-[44px] w-0.5 rounded-full bg-border" />}
      <Pressable role="button" onPress={() => onPress(entry)} className="flex-row gap-3 pb-2 pt-1 active:opacity-60">
        <IconTile name={icon} tone={isCounted ? tone : 'muted'} size="small" />
        <View className="flex-1">
          <View className="flex-row items-start gap-2">
            <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
              <Text variant="rowTitle" color={isCounted ? 'foreground' : 'muted'} className={titleClasses}>
                {title}
              </Text>
              {amount ? (
                <Text variant="rowTitle" color={isCounted ? amountColor : 'muted'} className={titleClasses}>
                  {amount}
                </Text>
              ) : null}
            </View>
            <SyncMark entry={entry} />
          </View>
          <Text variant="caption">{caption}</Text>
          {entry.text ? (
            <Text color={isCounted ? 'foreground' : 'muted'} numberOfLines={MAX_NOTE_LINES} className="pt-0.5">
              {entry.text}
            </Text>
          ) : null}
        </View>
      </Pressable>
      {entry.photo_key || entry.photoFile ? (
        <View className="items-start pb-2 pl-12">
          <PhotoThumbnail entry={entry} />
        </View>
      ) : null}
      {entry.sync === 'rejected' && entry.outboxItem && (
        <View className="pb-2 pl-12">
          <RejectionNotice item={entry.outboxItem} />
        </View>
      )}
    </View>
  );
}
