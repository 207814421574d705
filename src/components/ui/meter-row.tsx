import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors, type ColorToken } from '@/theme/use-colors';

import { ValueRow } from './value-row';

interface MeterRowProps {
  label: string;
  value: string;
  /** The filled part of the bar, from 0 to 1. */
  fraction: number;
  color?: ColorToken;
}

/** A labelled value above a bar that compares it with its neighbours. */
export function MeterRow({ label, value, fraction, color = 'primary' }: MeterRowProps): ReactElement {
  return (
    <View className="gap-1">
      <ValueRow label={label} value={value} />
      <View className="h-2 overflow-hidden rounded-full bg-muted-tint">
        <View
          className="h-2 min-w-2 rounded-full"
          style={{ width: `${fraction * 100}%`, backgroundColor: useColors()[color] }}
        />
      </View>
    </View>
  );
}
