import type { ReactElement } from 'react';

import type { Trip } from '@/api/types';
import { RouteSummary } from '@/components/route-summary';
import { useFormat } from '@/hooks/use-format';

interface TripRouteProps {
  trip: Pick<Trip, 'pickup' | 'drop' | 'start_at' | 'end_at'>;
  isOnHeader?: boolean;
}

/** A trip's route and times. On a card, a trip that starts and ends today shows no dates. */
export function TripRoute({ trip, isOnHeader = false }: TripRouteProps): ReactElement {
  const format = useFormat();
  const isWithinToday = [trip.start_at, trip.end_at].every((time) => format.localDate(time) === format.localDate());
  const formatInstant = isWithinToday && !isOnHeader ? format.time : format.dateTime;
  return (
    <RouteSummary
      pickup={trip.pickup}
      drop={trip.drop}
      startText={formatInstant(trip.start_at)}
      endText={formatInstant(trip.end_at)}
      isOnHeader={isOnHeader}
    />
  );
}
