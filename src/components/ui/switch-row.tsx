import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { mergeClasses } from '@/lib/class-names';
import { useColors } from '@/theme/use-colors';

import type { IconName } from './icon';
import { Row } from './row';

const THUMB_STYLE = { width: 22, height: 22, borderRadius: 11 };
const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** Only shows the value. React Native's Switch would be a second control inside the row. */
function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const colors = useColors();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View className={mergeClasses('w-12 rounded-full p-[3px]', isOn ? 'bg-primary' : 'bg-input-border')}>
      <Animated.View style={[THUMB_STYLE, { backgroundColor: colors['on-primary'] }, positionStyle]} />
    </View>
  );
}

/** A row that toggles a setting wherever it is pressed. */
export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={mergeClasses('active:opacity-60', isDisabled && 'opacity-50')}
    >
      <Row {...rowProps} trailing={<SwitchIndicator isOn={value} />} />
    </Pressable>
  );
}
