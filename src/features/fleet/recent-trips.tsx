import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useApiQuery } from '@/api/use-api-query';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { TripCard } from '@/features/trips/trip-card';
import { useText } from '@/locales/use-text';

const TRIP_COUNT = 5;

/** The latest trips of a driver or a vehicle, with a link to all of them. */
export function RecentTrips({ driverId, vehicleId }: { driverId?: string; vehicleId?: string }): ReactElement {
  const { fleet, common } = useText();
  const navigation = useNavigation();
  const query = useApiQuery('/trips', { query: { driver_id: driverId, vehicle_id: vehicleId, limit: TRIP_COUNT } });
  const viewAll = { label: common.viewAll, onPress: () => navigation.navigate('TripList', { driverId, vehicleId }) };

  return (
    <>
      <SectionHeader title={fleet.trips.title} action={query.data?.next_cursor ? viewAll : undefined} />
      <QueryView query={query} skeleton={<SkeletonBlock className="h-36 rounded-2xl" />}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((trip) => <TripCard key={trip.id} trip={trip} />)
          ) : (
            <RowGroup>
              <Row icon="route" tone="muted" title={fleet.trips.empty} subtitle={fleet.trips.emptyMessage} />
            </RowGroup>
          )
        }
      </QueryView>
    </>
  );
}
