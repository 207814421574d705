import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { CallButton } from '@/components/call-button';
import { FigureRow, type Figure } from '@/components/figure-row';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/card';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useText } from '@/locales/use-text';

import { DriverTripCard } from './driver-trip-card';

function useTimeFigure({ started_at, start_at }: Trip): Figure {
  const { myTrips } = useText();
  const format = useFormat();
  const nowMs = useNow();
  if (started_at) return { label: myTrips.onTheRoad, value: format.duration(nowMs - Date.parse(started_at)) };
  const remainingMs = Date.parse(start_at) - nowMs;
  if (remainingMs >= 0) return { label: myTrips.startsIn, value: format.duration(remainingMs) };
  return { label: myTrips.lateBy, value: format.duration(-remainingMs), color: 'warning' };
}

/** The trip that the driver is on or starts next, with what they need at hand. */
export function CurrentTripCard({ trip, onStart }: { trip: Trip; onStart: () => void }): ReactElement {
  const { myTrips, trips } = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const figures = [
    { label: trips.vehicle, value: trip.vehicle?.reg_no ?? trips.noVehicle },
    useTimeFigure(trip),
    { label: myTrips.toCollect, value: format.shortMoney(Big(trip.balance_due).gt(0) ? trip.balance_due : 0) },
  ];
  return (
    <DriverTripCard trip={trip}>
      <Divider />
      <FigureRow figures={figures} />
      <Divider />
      <View className="flex-row gap-2.5 px-3.5 py-3">
        <CallButton variant="outlined" name={trip.customer.name} phone={trip.customer.phone} />
        {trip.status === 'scheduled' ? (
          <Button variant="accent" icon="play-arrow" label={trips.start.action} onPress={onStart} className="flex-1" />
        ) : (
          <Button
            icon="navigation"
            label={myTrips.openTrip}
            onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
            className="flex-1"
          />
        )}
      </View>
    </DriverTripCard>
  );
}
