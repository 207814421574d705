import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { useFullList } from '@/api/use-full-list';
import { QueryList } from '@/components/query-list';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';

import { LiveMap } from './live-map';
import { LiveTripRow } from './live-trip-row';

export function LiveMapScreen({ navigation }: ScreenPropsOf<'LiveMap'>): ReactElement {
  const { common, liveMap } = useText();
  const query = useFullList('/trips', { query: { status: ['in_progress'], order: 'asc' } });
  const trips = query.data ?? [];
  const openTrip = (trip: Trip): void => navigation.navigate('TripDetail', { tripId: trip.id });

  return (
    <Screen title={common.tabs.LiveMap} subtitle={trips.length > 0 ? liveMap.tripCount(trips.length) : undefined}>
      <LiveMap trips={trips} onOpenTrip={openTrip} />
      <View className="flex-1">
        <QueryList
          list={query}
          getKey={(trip) => trip.id}
          renderItem={(trip) => <LiveTripRow trip={trip} onPress={() => openTrip(trip)} />}
          empty={<EmptyState icon="map" {...liveMap.empty} />}
        />
      </View>
    </Screen>
  );
}
