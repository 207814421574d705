import { useState, type ReactElement } from 'react';

import type { Trip } from '@/api/types';
import { usePagedList } from '@/api/use-paged-list';
import { QueryList } from '@/components/query-list';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Tabs } from '@/components/ui/tabs';
import { LocationBanner } from '@/features/location/location-banner';
import { PendingSyncChip } from '@/features/sync/pending-sync-chip';
import { StartTripSheet } from '@/features/trips/start-trip-sheet';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';
import { useDriverTrips } from '@/outbox/use-driver-trips';
import { useTripOverlay } from '@/outbox/use-trip';
import { useMember } from '@/session/use-session';

import { CurrentTripCard } from './current-trip-card';
import { DriverTripCard } from './driver-trip-card';
import { mergePastTrips, splitDriverTrips } from './split-driver-trips';

const TAB_NAMES = ['today', 'upcoming', 'past'] as const;
type TabName = (typeof TAB_NAMES)[number];

export function MyTripsScreen({ navigation }: ScreenPropsOf<'MyTrips'>): ReactElement {
  const { myTrips, common } = useText();
  const format = useFormat();
  const nowMs = useNow();
  const member = useMember();
  const applyOverlay = useTripOverlay();
  const [tab, setTab] = useState<TabName>('today');
  const [startingTripId, setStartingTripId] = useState<string | null>(null);

  const openTrips = useDriverTrips();
  const tripsByTab = openTrips.data && splitDriverTrips(openTrips.data, nowMs, format.timeZone);
  const pastTrips = usePagedList(
    '/trips',
    { query: { driver_id: member.id, view: 'past' } },
    { enabled: tab === 'past' },
  );
  const list =
    tab === 'past'
      ? { ...pastTrips, data: mergePastTrips(tripsByTab?.past ?? [], pastTrips.data?.map(applyOverlay)) }
      : { ...openTrips, data: tripsByTab?.[tab] };
  const currentTrip = tripsByTab?.today.find(({ status }) => status === 'in_progress' || status === 'scheduled');
  const startingTrip = openTrips.data?.find((trip) => trip.id === startingTripId);

  const renderTrip = (trip: Trip): ReactElement =>
    trip.id === currentTrip?.id ? (
      <CurrentTripCard trip={trip} onStart={() => setStartingTripId(trip.id)} />
    ) : (
      <DriverTripCard trip={trip} />
    );
  const upcomingAction =
    tab === 'today' && tripsByTab?.upcoming.length
      ? { label: myTrips.seeUpcoming, onPress: () => setTab('upcoming') }
      : undefined;

  return (
    <Screen title={common.tabs.MyTrips} eyebrow={format.weekdayDate(format.localDate(nowMs))}>
      <Tabs options={TAB_NAMES.map((value) => ({ value, label: myTrips.tabs[value] }))} value={tab} onChange={setTab} />
      <PendingSyncChip />
      <QueryList
        key={tab}
        list={list}
        getKey={(trip) => trip.id}
        renderItem={renderTrip}
        header={currentTrip?.status === 'in_progress' ? <LocationBanner /> : undefined}
        skeleton={<ListSkeleton shape="card" />}
        empty={
          <EmptyState icon="route" title={myTrips.empty} message={myTrips.emptyMessages[tab]} action={upcomingAction} />
        }
      />
      {startingTrip && (
        <StartTripSheet
          trip={startingTrip}
          onClose={() => setStartingTripId(null)}
          onStarted={() => navigation.navigate('TripDetail', { tripId: startingTrip.id })}
        />
      )}
    </Screen>
  );
}
