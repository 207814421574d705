import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';

import { AGE_TONES, countDaysDue, getDueAge } from './due-age';

interface DueTripCardProps {
  trip: Schemas['Trip'];
  onRecordPayment: () => void;
}

export function DueTripCard({ trip, onRecordPayment }: DueTripCardProps): ReactElement {
  const { dues: text, common } = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const dayCount = countDaysDue(trip, format);
  const describePayments = trip.status === 'cancelled' ? text.feePaidOf : text.paidOf;

  return (
    <RowGroup>
      <Row
        title={joinDetails(trip.number, format.date(format.localDate(trip.start_at)))}
        subtitle={common.route(trip.pickup, trip.drop)}
        trailing={<Text variant="rowTitle">{format.money(trip.balance_due)}</Text>}
        onPress={() => navigation.navigate('TripDetail', { tripId: trip.id, tab: 'money' })}
      >
        <Text variant="caption">
          {describePayments(format.shortMoney(trip.paid_amount), format.shortMoney(trip.agreed_amount))}
        </Text>
      </Row>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-3.5 py-0.5">
        <Badge
          tone={AGE_TONES[getDueAge(dayCount)]}
          label={dayCount > 0 ? text.dueForDays(dayCount) : text.dueSinceToday}
        />
        <Button
          variant="link"
          icon="payments"
          label={text.recordPayment}
          accessibilityLabel={text.recordPaymentFor(trip.number)}
          onPress={onRecordPayment}
        />
      </View>
    </RowGroup>
  );
}
