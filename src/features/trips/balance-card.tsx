import Big from 'big.js';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { Badge } from '@/components/ui/badge';
import { Card, Divider } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { ValueRow } from '@/components/ui/value-row';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';

import { describeBalance } from './balance';
import { calculateMargin } from './trip-rules';

export function BalanceCard({ trip, showsMargin }: { trip: Trip; showsMargin: boolean }): ReactElement {
  const text = useText();
  const format = useFormat();
  const { money } = text.trips;
  const balance = describeBalance(trip, text, format);
  const margin = calculateMargin(trip);
  const isWrittenOff = Big(trip.written_off_amount).gt(0);
  const isPaidInFull = Big(trip.paid_amount).gt(0) && Big(trip.balance_due).eq(0) && !isWrittenOff;
  return (
    <Card className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View accessible className="shrink">
          <Text variant="caption">{balance.label}</Text>
          <Text variant="figure" color={balance.color} numberOfLines={1} adjustsFontSizeToFit>
            {balance.value}
          </Text>
        </View>
        {isPaidInFull && <Badge tone="success" icon="check" label={money.paidInFull} />}
      </View>
      <ValueRow
        label={trip.status === 'cancelled' ? money.cancellationFee : money.agreedAmount}
        value={format.money(trip.agreed_amount)}
      />
      <ValueRow label={money.paid} value={format.money(trip.paid_amount)} />
      {isWrittenOff && <ValueRow label={money.writtenOff} value={format.money(trip.written_off_amount)} />}
      {showsMargin && (
        <>
          <Divider className="my-1.5" />
          <ValueRow label={money.margin} value={format.money(margin)} color={margin.lt(0) ? 'error' : 'success'} />
        </>
      )}
    </Card>
  );
}
