import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useText } from '@/locales/use-text';
import type { ColorToken } from '@/theme/use-colors';

type TripStatus = keyof Schemas['TripCounts'];

const COUNTERS: { status: TripStatus; color: ColorToken }[] = [
  { status: 'unassigned', color: 'warning' },
  { status: 'scheduled', color: 'info' },
  { status: 'in_progress', color: 'success' },
  { status: 'completed', color: 'foreground' },
];

export function TodayCard({ counts }: { counts: Schemas['TripCounts'] }): ReactElement {
  const { common, dashboard: text, trips } = useText();
  const navigation = useNavigation();
  const openTrips = (status: TripStatus): void => navigation.navigate('TripList', { scope: 'today', status });
  const openSchedule = (): void => navigation.navigate('Tabs', { screen: 'Trips', params: { view: 'schedule' } });

  return (
    <Card className="pb-2 pt-3">
      <SectionHeader title={common.today} action={{ label: text.schedule, onPress: openSchedule }} />
      <View className="-mx-2 flex-row flex-wrap">
        {COUNTERS.map(({ status, color }) => (
          <Pressable
            key={status}
            role="button"
            aria-label={text.statusCount(counts[status], trips.statuses[status])}
            onPress={() => openTrips(status)}
            className="min-w-[25%] grow items-center py-1.5 active:opacity-60"
          >
            <Text variant="title" color={counts[status] > 0 ? color : 'muted'}>
              {counts[status]}
            </Text>
            <Text variant="caption">{trips.statuses[status]}</Text>
          </Pressable>
        ))}
      </View>
      {counts.closed + counts.cancelled > 0 && (
        <View className="-mx-3.5 -mb-2 mt-1.5 flex-row flex-wrap justify-center gap-x-8 border-t border-border">
          {counts.closed > 0 && (
            <Button variant="link" label={text.closedCount(counts.closed)} onPress={() => openTrips('closed')} />
          )}
          {counts.cancelled > 0 && (
            <Button
              variant="link"
              label={text.cancelledCount(counts.cancelled)}
              onPress={() => openTrips('cancelled')}
            />
          )}
        </View>
      )}
    </Card>
  );
}
