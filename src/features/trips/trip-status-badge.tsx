import type { ReactElement } from 'react';

import type { Trip } from '@/api/types';
import { Badge } from '@/components/ui/badge';
import { useNow } from '@/hooks/use-now';
import { useText } from '@/locales/use-text';

import { isOverdue, TRIP_STATUS_STYLES } from './trip-status';

export function TripStatusBadge({ trip }: { trip: Pick<Trip, 'status' | 'end_at'> }): ReactElement {
  const { trips } = useText();
  if (isOverdue(trip, useNow())) return <Badge label={trips.overdue} tone="error" icon="timer" />;
  return <Badge label={trips.statuses[trip.status]} {...TRIP_STATUS_STYLES[trip.status]} />;
}
