import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/class-names';

import { Text } from './ui/text';

const MAX_PLACE_LINES = 4;

interface StopProps {
  kind: 'pickup' | 'drop';
  name: string;
  timeText?: string;
  isOnHeader: boolean;
}

function Stop({ kind, name, timeText, isOnHeader }: StopProps): ReactElement {
  const isPickup = kind === 'pickup';
  return (
    <View className="flex-row gap-2.5">
      <View className="items-center pt-[5px]">
        <View
          className={mergeClasses(
            'h-3 w-3',
            isPickup ? 'rounded-full border-[2.5px] border-accent' : 'rounded-[3px] bg-accent',
          )}
        />
        {isPickup && (
          <View className="-mb-[5px] flex-1 justify-evenly">
            <View className="h-0.5 w-0.5 rounded-full bg-accent" />
            <View className="h-0.5 w-0.5 rounded-full bg-accent" />
            <View className="h-0.5 w-0.5 rounded-full bg-accent" />
          </View>
        )}
      </View>
      <View className={mergeClasses('flex-1 flex-row items-start gap-2', isPickup && 'pb-2')}>
        <Text
          variant="rowTitle"
          color={isOnHeader ? 'on-header' : 'foreground'}
          numberOfLines={MAX_PLACE_LINES}
          className="flex-1 font-semibold"
        >
          {name}
        </Text>
        {timeText ? (
          <Text
            variant="caption"
            color={isOnHeader ? 'on-header-muted' : 'muted'}
            maxFontSizeMultiplier={1.3}
            className="max-w-[50%] pt-0.5 text-right"
          >
            {timeText}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

interface RouteSummaryProps {
  pickup: string;
  drop: string;
  startText?: string;
  endText?: string;
  isOnHeader?: boolean;
}

/** Pickup and drop with their times, joined by the gold route marks. */
export function RouteSummary({
  pickup,
  drop,
  startText,
  endText,
  isOnHeader = false,
}: RouteSummaryProps): ReactElement {
  return (
    <View>
      <Stop kind="pickup" name={pickup} timeText={startText} isOnHeader={isOnHeader} />
      <Stop kind="drop" name={drop} timeText={endText} isOnHeader={isOnHeader} />
    </View>
  );
}
