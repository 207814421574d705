import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { IconTile, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { ENTRY_TYPE_STYLES } from '@/features/entries/entry-styles';
import { TRIP_STATUS_STYLES } from '@/features/trips/trip-status';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';
import type { Tone } from '@/theme/use-colors';

import { describeActivity } from './describe-activity';
import { findByKey, getNewText, type Activity } from './diff';
import { listChanges } from './list-changes';
import { useRecordOpener } from './use-record-opener';

const ENTITY_ICONS: Record<Activity['entity'], IconName> = {
  organization: 'business',
  member: 'badge',
  customer: 'person',
  vehicle: 'directions-car',
  rate: 'sell',
  quotation: 'request-quote',
  trip: 'route',
  entry: 'photo-camera',
  cash_transfer: 'account-balance-wallet',
  invoice: 'receipt-long',
};

function getTileStyle(activity: Activity): { icon: IconName; tone: Tone } {
  const { entity, action } = activity;
  if (action === 'reject') return { icon: 'sync-problem', tone: 'error' };
  if (action === 'void' || action === 'delete') return { icon: 'remove-circle-outline', tone: 'error' };
  const entryStyle = entity === 'entry' && findByKey(ENTRY_TYPE_STYLES, getNewText(activity, 'type'));
  const statusStyle =
    entity === 'trip' && action === 'status' && findByKey(TRIP_STATUS_STYLES, getNewText(activity, 'status'));
  return entryStyle || statusStyle || { icon: ENTITY_ICONS[entity], tone: 'primary' };
}

export function ActivityRow({ activity }: { activity: Activity }): ReactElement {
  const text = useText();
  const format = useFormat();
  const openRecord = useRecordOpener(activity);
  const { icon, tone } = getTileStyle(activity);

  return (
    <Pressable
      role={openRecord && 'button'}
      disabled={!openRecord}
      onPress={openRecord}
      className="flex-row gap-3 px-3.5 py-3 active:opacity-60"
    >
      <IconTile name={icon} tone={tone} size="small" />
      <View className="flex-1 justify-center gap-0.5">
        <View className="flex-row gap-3">
          <Text className="flex-1 font-semibold">{describeActivity(activity, text, format)}</Text>
          <Text variant="caption" maxFontSizeMultiplier={1.2} className="pt-0.5">
            {format.time(activity.at)}
          </Text>
        </View>
        {listChanges(activity, text, format).map(({ field, label, value }) => (
          <Text key={field} variant="caption">
            {text.activity.fieldLabel(label)}
            <Text variant="caption" color="foreground">
              {value}
            </Text>
          </Text>
        ))}
      </View>
    </Pressable>
  );
}
