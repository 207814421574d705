import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';

export function TripEarningsRow({ trip }: { trip: Schemas['TripEarnings'] }): ReactElement {
  const { common, earnings: text, trips } = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const details = joinDetails(
    format.date(format.localDate(trip.last_entry_at)),
    text.tripTotals(format.shortMoney(trip.revenue), format.shortMoney(trip.expenses)),
    trip.status === 'cancelled' && trips.statuses.cancelled,
  );

  return (
    <RowGroup>
      <Row
        title={joinDetails(trip.number, trip.customer_name)}
        subtitle={common.route(trip.pickup, trip.drop)}
        trailing={
          <Text variant="rowTitle" color={Big(trip.net).gt(0) ? 'success' : 'foreground'}>
            {format.signedMoney(trip.net)}
          </Text>
        }
        onPress={() => navigation.navigate('TripDetail', { tripId: trip.trip_id, tab: 'money' })}
      >
        <Text variant="caption">{details}</Text>
      </Row>
    </RowGroup>
  );
}
