import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { useFullList } from '@/api/use-full-list';
import { QueryList } from '@/components/query-list';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { ListSkeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';

import { LiveMap } from './live-map';
import { LiveTripRow } from './live-trip-row';

const SKELETON = (
  <>
    <SkeletonBlock className="h-1/2 rounded-none" />
    <ListSkeleton rowCount={3} />
  </>
);

export function LiveMapScreen({ navigation }: ScreenPropsOf<'LiveMap'>): ReactElement {
  const { common, liveMap } = useText();
  const query = useFullList('/trips', { query: { status: ['in_progress'], order: 'asc' } });
  const trips = query.data ?? [];
  const openTrip = (trip: Trip): void => navigation.navigate('TripDetail', { tripId: trip.id });
  const openSchedule = (): void => navigation.navigate('Tabs', { screen: 'Trips', params: { view: 'schedule' } });

  return (
    <Screen title={common.tabs.LiveMap} subtitle={trips.length > 0 ? liveMap.tripCount(trips.length) : undefined}>
      <LiveMap trips={trips} onOpenTrip={openTrip} />
      <View className="flex-1">
        <QueryList
          list={query}
          skeleton={SKELETON}
          getKey={(trip) => trip.id}
          renderItem={(trip) => <LiveTripRow trip={trip} onPress={() => openTrip(trip)} />}
          empty={
            <EmptyState icon="map" {...liveMap.empty} action={{ label: liveMap.openSchedule, onPress: openSchedule }} />
          }
        />
      </View>
    </Screen>
  );
}
