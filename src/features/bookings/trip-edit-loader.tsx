import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Trip } from '@/api/types';
import { useApiQuery } from '@/api/use-api-query';
import { FormLoader } from '@/components/form/form-loader';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { useText } from '@/locales/use-text';

type EditedPart = 'itinerary' | 'price';

function findLockReason(trip: Trip, part: EditedPart): 'closed' | 'cancelled' | 'invoiced' | null {
  if (trip.status === 'closed' || trip.status === 'cancelled') return trip.status;
  return part === 'price' && trip.invoice_id ? 'invoiced' : null;
}

interface TripEditLoaderProps {
  title: string;
  tripId: string;
  part: EditedPart;
  children: (trip: Trip) => ReactElement;
}

/** Loads a trip for a form, or says why `part` of it can no longer change. */
export function TripEditLoader({ title, tripId, part, children }: TripEditLoaderProps): ReactElement {
  const { bookings } = useText();
  const navigation = useNavigation();
  const query = useApiQuery('/trips/{id}', { path: { id: tripId } });
  const openTrip = (): void => navigation.navigate('TripDetail', { tripId }, { pop: true });

  return (
    <FormLoader title={title} query={query}>
      {(trip) => {
        const lockReason = findLockReason(trip, part);
        if (!lockReason) return children(trip);
        return (
          <Screen title={title} subtitle={trip.number}>
            <EmptyState
              icon="lock-outline"
              tone="muted"
              {...bookings.locked[lockReason]}
              action={{ label: bookings.openTrip, onPress: openTrip }}
            />
          </Screen>
        );
      }}
    </FormLoader>
  );
}
