import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Trip } from '@/api/types';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TRIP_STATUS_STYLES } from '@/features/trips/trip-status';
import { useFormat } from '@/hooks/use-format';
import { mergeClasses } from '@/lib/class-names';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';
import { useColors } from '@/theme/use-colors';

import { calculateBarLayout, MIN_BAR_WIDTH, type BoardDay } from './board-layout';

const MIN_WIDTH_FOR_ONE_LINE = 80;
const MIN_WIDTH_FOR_PLACE = 120;

interface TripBarProps {
  trip: Trip;
  day: BoardDay;
  scrollX: SharedValue<number>;
}

/** A trip on the time axis. Its label stays in view while the bar's start is scrolled away. */
export function TripBar({ trip, day, scrollX }: TripBarProps): ReactElement {
  const { schedule, trips } = useText();
  const format = useFormat();
  const colors = useColors();
  const navigation = useNavigation();
  const { left, width, dayNumber, dayCount } = calculateBarLayout(trip, day);
  const { icon, tone: statusTone } = TRIP_STATUS_STYLES[trip.status];
  // Finished trips recede, so that what is still to drive stands out.
  const tone = trip.status === 'completed' ? 'muted' : statusTone;
  const label =
    dayCount > 1
      ? schedule.multiDayBar(trip.number, trip.drop, dayNumber, dayCount)
      : joinDetails(trip.number, trip.drop);
  const isNarrow = width < MIN_WIDTH_FOR_ONE_LINE;
  const labelStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.min(Math.max(scrollX.get() - left, 0), width - MIN_BAR_WIDTH) }],
  }));

  return (
    <Pressable
      role="button"
      aria-label={schedule.barDescription(
        label,
        trips.statuses[trip.status],
        format.dateTime(trip.start_at),
        format.dateTime(trip.end_at),
      )}
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
      className={mergeClasses(
        'absolute inset-y-2.5 justify-center overflow-hidden rounded-[10px] border active:opacity-70',
        !isNarrow && 'px-1.5',
      )}
      style={{ left, width, borderColor: colors[tone], backgroundColor: colors[`${tone}-tint`] }}
    >
      <Animated.View style={[{ flexDirection: isNarrow ? 'column' : 'row', alignItems: 'center', gap: 3 }, labelStyle]}>
        <Icon name={icon} size={13} color={tone} />
        <Text
          variant="caption"
          color={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={isNarrow ? 1 : 1.2}
          className={mergeClasses('shrink font-bold', isNarrow && 'text-[11px] leading-[13px]')}
        >
          {width >= MIN_WIDTH_FOR_PLACE ? label : trip.number}
        </Text>
      </Animated.View>
    </Pressable>
  );
}
