import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { usePagedList } from '@/api/use-paged-list';
import { QueryView, type QueryState } from '@/components/query-view';
import { RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { TripCard } from '@/features/trips/trip-card';
import { useText } from '@/locales/use-text';

const MAX_TRIP_COUNT = 5;

type TripsQuery = QueryState<readonly Schemas['Trip'][]>;

/** Loads the trips as an ordinary trip list, so that socket events update their cards. */
export function useActiveTrips(): TripsQuery {
  return usePagedList('/trips', { query: { status: ['in_progress'], order: 'asc', limit: MAX_TRIP_COUNT } });
}

export function ActiveTrips({ query, tripCount }: { query: TripsQuery; tripCount: number }): ReactElement {
  const { common, dashboard: text } = useText();
  const navigation = useNavigation();
  const viewAll = {
    label: tripCount > MAX_TRIP_COUNT ? text.viewAllCount(tripCount) : common.viewAll,
    onPress: () => navigation.navigate('TripList', { status: 'in_progress' }),
  };

  return (
    <View className="gap-2.5">
      <SectionHeader title={text.activeTrips} action={tripCount > 0 ? viewAll : undefined} />
      {tripCount === 0 ? (
        <RowGroup>
          <Row icon="route" tone="muted" title={text.noActiveTrips.title} subtitle={text.noActiveTrips.message} />
        </RowGroup>
      ) : (
        <QueryView query={query} skeleton={<SkeletonBlock className="h-40 rounded-2xl" />}>
          {(trips) => trips.map((trip) => <TripCard key={trip.id} trip={trip} />)}
        </QueryView>
      )}
    </View>
  );
}
