import { useRef, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { VirtualList } from '@/components/ui/virtual-list';
import { useFormat } from '@/hooks/use-format';
import { useRefresh } from '@/hooks/use-refresh';
import { useText } from '@/locales/use-text';

import {
  calculateInitialScrollX,
  calculateX,
  DAY_WIDTH,
  HOUR_WIDTH,
  isToday,
  LABEL_WIDTH,
  type BoardDay,
} from './board-layout';
import { BoardLine } from './board-line';
import type { BoardRow } from './board-rows';
import { TripBar } from './trip-bar';

const GRID_HOURS = [0, 3, 6, 9, 12, 15, 18, 21];

function HourLabels({ date }: { date: string }): ReactNode {
  const { schedule } = useText();
  const format = useFormat();
  return GRID_HOURS.map((hour) => (
    <View key={hour} className="absolute inset-y-0 justify-center pl-1" style={{ left: hour * HOUR_WIDTH }}>
      <Text variant="caption" maxFontSizeMultiplier={1.2}>
        {format.datePattern(`${date}T${String(hour).padStart(2, '0')}:00`, schedule.hourPattern)}
      </Text>
    </View>
  ));
}

function ResourceLine({
  row,
  day,
  scrollX,
}: {
  row: BoardRow;
  day: BoardDay;
  scrollX: SharedValue<number>;
}): ReactElement {
  const label = (
    <View className="min-h-16 justify-center py-1 pl-4 pr-1">
      <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {row.title}
      </Text>
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {row.subtitle}
      </Text>
    </View>
  );
  return (
    <BoardLine label={label} scrollX={scrollX}>
      {GRID_HOURS.map((hour) => (
        <View key={hour} className="absolute inset-y-0 w-px bg-border" style={{ left: hour * HOUR_WIDTH - 1 }} />
      ))}
      {isToday(day) && (
        <View className="absolute -bottom-px top-0 w-0.5 bg-accent" style={{ left: calculateX(day.nowMs, day) - 1 }} />
      )}
      {row.trips.map((trip) => (
        <TripBar key={trip.id} trip={trip} day={day} scrollX={scrollX} />
      ))}
    </BoardLine>
  );
}

interface ScheduleBoardProps {
  day: BoardDay;
  rows: BoardRow[];
  /** The control above the row labels. */
  corner: ReactNode;
  onRefresh: () => unknown;
}

/** Vehicles or drivers against the hours of one day. Rows are virtualized, and the hours scroll sideways. */
export function ScheduleBoard({ day, rows, corner, onRefresh }: ScheduleBoardProps): ReactElement {
  const { width } = useWindowDimensions();
  const refresh = useRefresh(onRefresh);
  const scrollRef = useRef<Animated.ScrollView>(null);
  const scrollX = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollX.set(contentOffset.x));

  const scrollToWorkingHours = (): void =>
    scrollRef.current?.scrollTo({ x: calculateInitialScrollX(day, width - LABEL_WIDTH), animated: false });

  return (
    <View className="flex-1 border-t border-border bg-surface">
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        bounces={false}
        overScrollMode="never"
        showsHorizontalScrollIndicator={false}
        onScroll={trackScroll}
        scrollEventThrottle={1}
        onContentSizeChange={scrollToWorkingHours}
      >
        <View style={{ width: LABEL_WIDTH + DAY_WIDTH }}>
          <BoardLine label={corner} scrollX={scrollX}>
            <HourLabels date={day.date} />
          </BoardLine>
          <VirtualList
            nestedScrollEnabled
            data={rows}
            keyExtractor={(row) => row.id}
            renderItem={({ item }) => <ResourceLine row={item} day={day} scrollX={scrollX} />}
            {...refresh}
          />
        </View>
      </Animated.ScrollView>
    </View>
  );
}
