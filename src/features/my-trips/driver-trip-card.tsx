import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Trip } from '@/api/types';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TripRoute } from '@/features/trips/trip-route';
import { TripStatusBadge } from '@/features/trips/trip-status-badge';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';

/** A trip in My Trips. `children` go below the part that opens the trip, so they may be controls. */
export function DriverTripCard({ trip, children }: PropsWithChildren<{ trip: Trip }>): ReactElement {
  const { common } = useText();
  const navigation = useNavigation();
  return (
    <Card className="p-0">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
        className="gap-3 p-3.5 active:opacity-70"
      >
        <View className="flex-row items-center gap-2.5">
          <View className="hidden min-[360px]:flex">
            <IconTile name="directions-car" />
          </View>
          <View className="flex-1">
            <Text variant="rowTitle" numberOfLines={2}>
              {trip.customer.name}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={1.4}>
              {joinDetails(trip.number, common.passengers(trip.pax))}
            </Text>
          </View>
          <TripStatusBadge trip={trip} />
        </View>
        <TripRoute trip={trip} />
      </Pressable>
      {children}
    </Card>
  );
}
