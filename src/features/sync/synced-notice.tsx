import { useEffect, type ReactElement } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { Badge } from '@/components/ui/badge';
import { useText } from '@/locales/use-text';

const HEIGHT = 44;
const READING_TIME_MS = 2000;
const COLLAPSE_CONFIG = { duration: 250, reduceMotion: ReduceMotion.System };
const FRAME_STYLE = { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' } as const;

export const SYNCED_NOTICE_DURATION_MS = READING_TIME_MS + COLLAPSE_CONFIG.duration;

/** Confirms that the outbox is empty, then collapses so that the content below it slides up. */
export function SyncedNotice(): ReactElement {
  const { sync } = useText();
  const visibility = useSharedValue(1);
  const collapseStyle = useAnimatedStyle(() => ({ height: HEIGHT * visibility.get(), opacity: visibility.get() }));

  useEffect(() => {
    // Reduced motion skips the collapse, but not the time to read the text.
    visibility.set(withDelay(READING_TIME_MS, withTiming(0, COLLAPSE_CONFIG), ReduceMotion.Never));
  }, [visibility]);

  return (
    <Animated.View aria-live="polite" style={[FRAME_STYLE, collapseStyle]}>
      <Badge tone="success" icon="cloud-done" label={sync.empty.title} />
    </Animated.View>
  );
}
