import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { useFullList } from '@/api/use-full-list';
import { QueryView } from '@/components/query-view';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { TripStatusBadge } from '@/features/trips/trip-status-badge';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';

function OpenTrips({ trips }: { trips: Schemas['Trip'][] }): ReactElement {
  const { common, fleet } = useText();
  const labels = fleet.deactivation;
  const format = useFormat();
  if (trips.length === 0) return <Banner tone="success" icon="check-circle" title={labels.noOpenTrips} />;

  const unstartedCount = trips.filter((trip) => trip.status !== 'in_progress').length;
  return (
    <>
      {unstartedCount < trips.length && (
        <Banner tone="warning" icon="navigation" title={labels.inProgress} message={labels.inProgressMessage} />
      )}
      {unstartedCount > 0 && (
        <Banner tone="warning" icon="person-search" title={labels.willBeUnassigned(unstartedCount)} />
      )}
      <RowGroup>
        {trips.map((trip) => (
          <Row
            key={trip.id}
            title={common.route(trip.pickup, trip.drop)}
            subtitle={joinDetails(trip.number, format.dateTime(trip.start_at))}
            trailing={<TripStatusBadge trip={trip} />}
          />
        ))}
      </RowGroup>
    </>
  );
}

interface DeactivationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  tripFilter: { driver_id: string } | { vehicle_id: string };
  isSaving: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Confirms taking a driver or a vehicle out of service, after showing the open trips that this affects. */
export function DeactivationSheet({
  title,
  message,
  confirmLabel,
  tripFilter,
  isSaving,
  onConfirm,
  onClose,
}: DeactivationSheetProps): ReactElement {
  const openTrips = useFullList('/trips', {
    query: { ...tripFilter, status: ['unassigned', 'scheduled', 'in_progress'], order: 'asc' },
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          variant="destructive"
          label={confirmLabel}
          isDisabled={!openTrips.isSuccess}
          isLoading={isSaving || openTrips.isFetching}
          onPress={onConfirm}
        />
      }
    >
      <Text color="muted">{message}</Text>
      <QueryView query={openTrips} skeleton={<SkeletonBlock className="h-11 rounded-2xl" />}>
        {(trips) => <OpenTrips trips={trips} />}
      </QueryView>
    </Sheet>
  );
}
