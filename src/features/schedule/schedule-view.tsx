import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import type { Trip } from '@/api/types';
import { QueryView } from '@/components/query-view';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { AssignSheet } from '@/features/trips/assign-sheet';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useText } from '@/locales/use-text';

import type { ResourceKind } from './board-rows';
import { ScheduleBoard } from './schedule-board';
import { UnassignedTrips } from './unassigned-trips';
import { useSchedule } from './use-schedule';

const SKELETON = (
  <Skeleton>
    {['ml-10 w-2/5', 'w-3/5', 'ml-20 w-1/4', 'ml-4 w-1/2', 'ml-14 w-1/3'].map((position) => (
      <View key={position} className="flex-row items-center gap-6 border-b border-border pb-3">
        <View className="w-20 gap-2">
          <SkeletonBlock className="h-3.5" />
          <SkeletonBlock className="h-3 w-2/3" />
        </View>
        <SkeletonBlock className={`h-11 shrink rounded-[10px] ${position}`} />
      </View>
    ))}
  </Skeleton>
);

function ResourceSwitch({
  kind,
  onChange,
}: {
  kind: ResourceKind;
  onChange: (kind: ResourceKind) => void;
}): ReactElement {
  const { schedule } = useText();
  return (
    <Pressable
      role="button"
      aria-label={schedule.switchResource[kind]}
      onPress={() => onChange(kind === 'vehicles' ? 'drivers' : 'vehicles')}
      className="min-h-11 flex-row items-center gap-1 pl-4 active:opacity-60"
    >
      <Text variant="label" color="info" maxFontSizeMultiplier={1.3}>
        {schedule.resources[kind]}
      </Text>
      <Icon name="swap-vert" size={16} color="info" />
    </Pressable>
  );
}

/** The day board, with the trips that still need a driver or vehicle above it. */
export function ScheduleView({ date }: { date: string }): ReactElement {
  const { schedule } = useText();
  const navigation = useNavigation();
  const [kind, setKind] = useState<ResourceKind>('vehicles');
  const [tripToAssign, setTripToAssign] = useState<Trip | null>(null);
  const day = { date, timeZone: useFormat().timeZone, nowMs: useNow() };
  const query = useSchedule(day, kind);
  const resourceSwitch = <ResourceSwitch kind={kind} onChange={setKind} />;

  return (
    <>
      <QueryView query={query} skeleton={SKELETON}>
        {({ rows, unassignedTrips }) => (
          <>
            <UnassignedTrips trips={unassignedTrips} date={date} onAssign={setTripToAssign} />
            {rows.length > 0 ? (
              <ScheduleBoard day={day} rows={rows} corner={resourceSwitch} onRefresh={query.refetch} />
            ) : (
              <ScrollView>
                {resourceSwitch}
                <EmptyState
                  icon={kind === 'vehicles' ? 'directions-car' : 'person'}
                  {...schedule.empty[kind]}
                  action={{ label: schedule.openFleet, onPress: () => navigation.navigate('Fleet', { tab: kind }) }}
                />
              </ScrollView>
            )}
          </>
        )}
      </QueryView>
      {tripToAssign && <AssignSheet trip={tripToAssign} onClose={() => setTripToAssign(null)} />}
    </>
  );
}
