import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/use-is-online';
import { Card } from '@/components/ui/card';
import { Icon, IconTile, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import type { Formatter } from '@/lib/formatter';
import type { Catalog } from '@/locales/catalogs';
import { useText } from '@/locales/use-text';
import type { EntryPayload, OutboxItem } from '@/outbox/outbox-item';

import { RejectionNotice } from './rejection-notice';

const ENTRY_ICONS: Record<EntryPayload['type'], IconName> = {
  checkpoint: 'place',
  expense: 'receipt-long',
  note: 'notes',
  odometer: 'speed',
  payment: 'payments',
  photo: 'photo-camera',
  refund: 'undo',
};

interface ItemSummary {
  icon: IconName;
  title: string;
  /** The amount or the odometer reading. */
  figure?: string;
  detail?: string;
}

function summarizeItem(item: OutboxItem, { sync }: Catalog, format: Formatter): ItemSummary {
  if (item.kind === 'void') return { icon: 'block', title: sync.voided, detail: item.payload.reason };

  const { odometer } = item.payload;
  const reading = odometer === undefined ? undefined : format.distance(odometer);
  if (item.kind === 'status') {
    return item.payload.status === 'in_progress'
      ? { icon: 'flag', title: sync.started, figure: reading }
      : { icon: 'sports-score', title: sync.ended, figure: reading };
  }
  const { type, amount, place, text } = item.payload;
  const figure = amount ? format.shortMoney(amount) : reading;
  return { icon: ENTRY_ICONS[type], title: sync.entryTypes[type], figure, detail: place ?? text };
}

interface OutboxItemCardProps {
  item: OutboxItem;
  isBlocked: boolean;
}

export function OutboxItemCard({ item, isBlocked }: OutboxItemCardProps): ReactElement {
  const text = useText();
  const format = useFormat();
  const { icon, title, figure, detail } = summarizeItem(item, text, format);

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile name={icon} tone={item.state === 'rejected' ? 'error' : 'primary'} />
        <View className="flex-1">
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption">{`${item.trip.number} · ${format.dateTime(item.created_at)}`}</Text>
          {detail ? (
            <Text variant="caption" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
        </View>
        {figure ? <Text variant="rowTitle">{figure}</Text> : null}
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
