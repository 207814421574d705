import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { Card, Divider } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { PositionStatus } from '@/features/live-map/position-status';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';
import { useTripOverlay } from '@/outbox/use-trip';

import { TripRoute } from './trip-route';
import { TripStatusBadge } from './trip-status-badge';

interface TripCardProps {
  trip: Trip;
}

function TripAmount({ trip }: TripCardProps): ReactElement {
  const { trips } = useText();
  const format = useFormat();
  const isDue = (trip.status === 'completed' || trip.status === 'cancelled') && Big(trip.balance_due).gt(0);
  return (
    <Text variant="label" color={isDue ? 'warning' : 'foreground'} className="ml-auto">
      {isDue ? trips.amountDue(format.shortMoney(trip.balance_due)) : format.shortMoney(trip.agreed_amount)}
    </Text>
  );
}

/** A trip in the office's lists. It opens Trip Detail. */
export const TripCard = memo(function TripCard({ trip: storedTrip }: TripCardProps): ReactElement {
  const { trips } = useText();
  const navigation = useNavigation();
  const trip = useTripOverlay()(storedTrip);
  const assignment = joinDetails(trip.driver?.name ?? trips.noDriver, trip.vehicle?.reg_no ?? trips.noVehicle);
  return (
    <Card className="p-0" onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}>
      <View className="gap-2 px-3.5 py-3">
        <View className="flex-row items-center gap-2">
          <Text variant="caption" numberOfLines={1} className="flex-1">
            {joinDetails(trip.number, trip.customer.name)}
          </Text>
          <TripStatusBadge trip={trip} />
        </View>
        <TripRoute trip={trip} />
      </View>
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-3.5 py-2.5">
        <View className="shrink flex-row items-center gap-1">
          <Icon name="person" size={15} color="muted" />
          <Text variant="caption" numberOfLines={1} className="shrink">
            {assignment}
          </Text>
        </View>
        {trip.status === 'in_progress' ? <PositionStatus trip={trip} /> : <TripAmount trip={trip} />}
      </View>
    </Card>
  );
});
