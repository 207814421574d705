import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DayList } from '@/components/day-list';
import { Badge } from '@/components/ui/badge';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { CATEGORY_ICONS, ENTRY_TYPE_STYLES } from '@/features/entries/entry-styles';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';
import type { LedgerRow } from '@/outbox/overlay-ledger';
import type { Tone } from '@/theme/use-colors';

import type { LedgerState } from './use-ledger';

const TYPE_STYLES: Record<LedgerRow['type'], { icon: IconName; tone: Tone }> = {
  ...ENTRY_TYPE_STYLES,
  driver_advance: { icon: 'south-west', tone: 'info' },
  handover: { icon: 'north-east', tone: 'primary' },
  adjustment: { icon: 'tune', tone: 'primary' },
};

function MovementRow({ row, onPress }: { row: LedgerRow; onPress?: () => void }): ReactElement {
  const { cash: text, entries } = useText();
  const format = useFormat();
  const { icon, tone } = TYPE_STYLES[row.type];
  const changeColor = Big(row.change).gt(0) ? 'success' : 'foreground';

  return (
    <Row
      icon={row.category ? CATEGORY_ICONS[row.category] : icon}
      tone={row.voided ? 'muted' : tone}
      title={row.category ? entries.categories[row.category] : text.types[row.type]}
      subtitle={joinDetails(format.time(row.created_at), row.trip_number, row.note)}
      trailing={
        <View className="max-w-full items-end">
          <Text
            variant="rowTitle"
            color={row.voided ? 'muted' : changeColor}
            className={row.voided ? 'line-through' : undefined}
          >
            {format.signedMoney(row.change)}
          </Text>
          {!row.voided && (
            <Text variant="caption" maxFontSizeMultiplier={1.2} className="text-right">
              {text.balanceAfter(format.shortMoney(row.balance))}
            </Text>
          )}
        </View>
      }
      onPress={onPress}
    >
      {row.voided && (
        <Text variant="caption">{row.void_reason ? text.voidedWithReason(row.void_reason) : text.voided}</Text>
      )}
      {row.isPending && (
        <View className="mt-1 flex-row">
          <Badge tone="warning" icon="schedule" label={text.pending} />
        </View>
      )}
    </Row>
  );
}

interface LedgerListProps {
  ledger: LedgerState;
  /** Called for a cash transfer that is not voided. A trip entry opens its trip. */
  onPressTransfer?: (row: LedgerRow) => void;
}

export function LedgerList({ ledger, onPressTransfer }: LedgerListProps): ReactElement {
  const text = useText().cash;
  const navigation = useNavigation();

  const getPressHandler = (row: LedgerRow): (() => void) | undefined => {
    const tripId = row.trip_id;
    if (tripId) return () => navigation.navigate('TripDetail', { tripId, tab: 'money' });
    return onPressTransfer && !row.voided ? () => onPressTransfer(row) : undefined;
  };

  return (
    <DayList
      list={ledger}
      getKey={(row) => row.id}
      getInstant={(row) => row.created_at}
      renderItem={(row) => <MovementRow row={row} onPress={getPressHandler(row)} />}
      empty={<EmptyState icon="account-balance-wallet" {...text.emptyLedger} />}
    />
  );
}
