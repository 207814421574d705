import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Row } from '@/components/ui/row';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useText } from '@/locales/use-text';
import type { TripListParams } from '@/navigation/routes';

interface TripGroupProps {
  /** The trip of the group that starts first. */
  trip: Schemas['TripHeadline'];
  tripCount: number;
}

/** Returns the function that opens a group's only trip, or else the list with `filters`. */
function useGroupOpener({ trip, tripCount }: TripGroupProps, filters: TripListParams): () => void {
  const { navigate } = useNavigation();
  return () => (tripCount === 1 ? navigate('TripDetail', { tripId: trip.id }) : navigate('TripList', filters));
}

export function UnassignedRow({ lastDate, ...group }: TripGroupProps & { lastDate: string }): ReactElement {
  const text = useText().dashboard.attention;
  const format = useFormat();
  const openGroup = useGroupOpener(group, { status: 'unassigned', to: lastDate });
  const { trip, tripCount } = group;
  const remainingMs = Date.parse(trip.start_at) - useNow();
  const describeTrip = trip.has_driver ? text.needsVehicle : text.needsDriver;
  const describeFutureStart = tripCount === 1 ? text.startsIn : text.firstStartsIn;
  const describeStart = remainingMs < 0 ? text.lateBy : describeFutureStart;

  return (
    <Row
      icon="person-search"
      tone="warning"
      title={tripCount === 1 ? describeTrip(trip.number) : text.unassignedTrips(tripCount)}
      subtitle={describeStart(format.duration(Math.abs(remainingMs)), trip.pickup)}
      onPress={openGroup}
    />
  );
}

export function OverdueRow(group: TripGroupProps): ReactElement {
  const text = useText().dashboard.attention;
  const format = useFormat();
  const openGroup = useGroupOpener(group, { scope: 'overdue' });
  const { trip, tripCount } = group;
  const overdueMs = useNow() - Date.parse(trip.end_at);

  return (
    <Row
      icon="timer-off"
      tone="error"
      title={tripCount === 1 ? text.overdueTrip(trip.number) : text.overdueTrips(tripCount)}
      subtitle={tripCount === 1 ? text.dueAt(format.duration(overdueMs), trip.drop) : text.overdueHint}
      onPress={openGroup}
    />
  );
}

export function UnclosedRow(group: TripGroupProps): ReactElement {
  const text = useText().dashboard.attention;
  const openGroup = useGroupOpener(group, { status: 'completed' });
  const { trip, tripCount } = group;

  return (
    <Row
      icon="task-alt"
      title={tripCount === 1 ? text.unclosedTrip(trip.number) : text.unclosedTrips(tripCount)}
      subtitle={text.unclosedHint}
      onPress={openGroup}
    />
  );
}
