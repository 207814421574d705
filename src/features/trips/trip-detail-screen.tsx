import { useState, type ReactElement } from 'react';

import { ErrorState } from '@/components/error-state';
import { HeaderBadge } from '@/components/header-badge';
import { Screen } from '@/components/screen';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Tabs } from '@/components/ui/tabs';
import type { FormDraft } from '@/features/entries/form-photo-field';
import { TripMap } from '@/features/live-map/trip-map';
import { useRecoveredDraft } from '@/features/photos/use-recovered-draft';
import { PendingSyncChip } from '@/features/sync/pending-sync-chip';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';
import { hasAccess } from '@/navigation/access';
import type { ScreenPropsOf } from '@/navigation/routes';
import { useTrip } from '@/outbox/use-trip';
import { useMember } from '@/session/use-session';

import { MoneyTab } from './money-tab';
import { OpenSheet, type TripSheetName } from './open-sheet';
import { TimelineTab } from './timeline-tab';
import { hasFooter, TripFooter } from './trip-footer';
import { TripHeaderDetails } from './trip-header-details';
import { TripMenu } from './trip-menu';
import { TripStatusBadge } from './trip-status-badge';

const TAB_NAMES = ['timeline', 'money', 'map'] as const;

export function TripDetailScreen({ route, navigation }: ScreenPropsOf<'TripDetail'>): ReactElement {
  const { tripId } = route.params;
  const tab = TAB_NAMES.find((name) => name === route.params.tab) ?? 'timeline';
  const { trips, common } = useText();
  const member = useMember();
  const { data: trip, error, refetch } = useTrip(tripId);
  const [sheet, setSheet] = useState<{ name: TripSheetName; draft?: FormDraft } | null>(null);
  const openSheet = (name: TripSheetName): void => setSheet({ name });
  useRecoveredDraft(tripId, (draft) => setSheet({ name: draft.form as TripSheetName, draft }));

  if (!trip) {
    return (
      <Screen title={trips.title}>
        <PendingSyncChip />
        {error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton shape="timeline" />}
      </Screen>
    );
  }

  return (
    <Screen
      title={trip.number}
      subtitle={joinDetails(trip.customer.name, common.passengers(trip.pax))}
      actions={
        <>
          <HeaderBadge>
            <TripStatusBadge trip={trip} />
          </HeaderBadge>
          {hasAccess(member, 'office') && <TripMenu trip={trip} onOpenSheet={openSheet} />}
        </>
      }
      headerContent={<TripHeaderDetails trip={trip} />}
      footer={hasFooter(trip, member) && <TripFooter trip={trip} onOpenSheet={openSheet} />}
    >
      <Tabs
        options={TAB_NAMES.map((value) => ({ value, label: trips.tabs[value] }))}
        value={tab}
        onChange={(value) => navigation.setParams({ tab: value })}
      />
      <PendingSyncChip />
      {tab === 'timeline' && <TimelineTab trip={trip} refetchTrip={refetch} />}
      {tab === 'money' && <MoneyTab trip={trip} refetchTrip={refetch} />}
      {tab === 'map' && <TripMap trip={trip} />}
      {sheet && <OpenSheet key={sheet.name} {...sheet} trip={trip} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
