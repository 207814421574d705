import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/use-is-online';
import { Card } from '@/components/ui/card';
import { Icon, IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { EntryDescription } from '@/features/entries/describe-entry';
import { useEntryDescriber } from '@/features/entries/use-entry-describer';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';
import type { OutboxItem } from '@/outbox/outbox-item';
import { buildLocalEntry } from '@/outbox/overlay-timeline';
import { useMember } from '@/session/use-session';

import { RejectionNotice } from './rejection-notice';

function useItemDescription(item: OutboxItem): EntryDescription {
  const { sync } = useText();
  const describeEntry = useEntryDescriber();
  const member = useMember();
  if (item.kind !== 'void') return describeEntry(buildLocalEntry(item, member));
  return { title: sync.voided, icon: 'block', tone: 'muted', amount: null, detail: item.payload.reason };
}

interface OutboxItemCardProps {
  item: OutboxItem;
  isBlocked: boolean;
}

export function OutboxItemCard({ item, isBlocked }: OutboxItemCardProps): ReactElement {
  const format = useFormat();
  const { icon, tone, title, amount, detail } = useItemDescription(item);

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile name={icon} tone={item.state === 'rejected' ? 'error' : tone} />
        <View className="flex-1">
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption">{joinDetails(item.trip.number, format.dateTime(item.created_at))}</Text>
          {detail ? (
            <Text variant="caption" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
        </View>
        {amount ? <Text variant="rowTitle">{amount}</Text> : null}
      </View>
      {item.state === 'pending' ? <WaitingReason item={item} isBlocked={isBlocked} /> : <RejectionNotice item={item} />}
    </Card>
  );
}

function WaitingReason({ item, isBlocked }: OutboxItemCardProps): ReactElement {
  const { sync, errors } = useText();
  const isOnline = useIsOnline();

  function getReason(): string {
    if (isBlocked) return item.kind === 'void' ? sync.waiting.entry : sync.waiting.start;
    if (item.stage === 'photo') return sync.waiting.photo;
    if (!isOnline) return sync.waiting.offline;
    if (item.last_error === 'unexpected_response') return errors.connection.unexpected_response;
    return item.last_error ? sync.waiting.server : sync.waiting.queued;
  }

  return (
    <View className="mt-2.5 flex-row items-center gap-1.5">
      <Icon name="schedule" size={15} color="warning" />
      <Text variant="caption" color="warning" className="shrink font-semibold">
        {getReason()}
      </Text>
    </View>
  );
}
