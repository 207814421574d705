import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useColors } from '@/theme/use-colors';

const INITIAL_OPACITY = 0.28;
const FADE_CONFIG = { duration: 1800, easing: Easing.in(Easing.cubic) };
const FRAME_STYLE = { position: 'absolute', top: -2, bottom: 6, left: -8, right: -8, borderRadius: 12 } as const;

interface ArrivalHighlightProps extends PropsWithChildren {
  itemKey: string;
  /** The keys that the list has already shown. `itemKey` is added to it, so a recycled row highlights an item once. */
  shownKeys: Set<string>;
}

/** Tints a row that arrives while its list is open, and fades the tint. With reduced motion there is no tint. */
export function ArrivalHighlight({ itemKey, shownKeys, children }: ArrivalHighlightProps): ReactElement {
  const backgroundColor = useColors().accent;
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (shownKeys.has(itemKey)) return;
    shownKeys.add(itemKey);
    opacity.set(INITIAL_OPACITY);
    opacity.set(withTiming(0, FADE_CONFIG));
    // A row that is recycled during the fade must not pass the tint on to its next item.
    return () => opacity.set(0);
  }, [itemKey, shownKeys, opacity]);

  return (
    <View>
      <Animated.View testID="arrival-highlight" style={[FRAME_STYLE, { backgroundColor }, fadeStyle]} />
      {children}
    </View>
  );
}
