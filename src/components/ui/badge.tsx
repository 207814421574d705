import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors, type Tone } from '@/theme/use-colors';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  return (
    <View
      className="flex-row items-center gap-1 rounded-lg px-2 py-[3px]"
      style={{ backgroundColor: useColors()[`${tone}-tint`] }}
    >
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="caption" color={tone} maxFontSizeMultiplier={1.4} className="shrink font-bold">
        {label}
      </Text>
    </View>
  );
}
