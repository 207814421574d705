import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useColors } from '@/theme/use-colors';

import { DAY_WIDTH, LABEL_WIDTH } from './board-layout';

interface BoardLineProps {
  label: ReactNode;
  scrollX: SharedValue<number>;
  /** Positioned along the time axis. */
  children: ReactNode;
}

/** One line of the board: a label that stays at the left edge, and a day that scrolls under it. */
export function BoardLine({ label, scrollX, children }: BoardLineProps): ReactElement {
  const colors = useColors();
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  const labelStyle = {
    width: LABEL_WIDTH,
    zIndex: 1,
    backgroundColor: colors.surface,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  };
  return (
    <View className="flex-row">
      <Animated.View style={[labelStyle, pinnedStyle]}>{label}</Animated.View>
      <View className="border-b border-border" style={{ width: DAY_WIDTH }}>
        {children}
      </View>
    </View>
  );
}
