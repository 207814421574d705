import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/theme/use-colors';

import { Text } from './text';

interface ValueRowProps {
  label: string;
  value: string;
  color?: ColorToken;
  isTotal?: boolean;
}

/** A label on the left and its value on the right, as in a price summary. */
export function ValueRow({ label, value, color, isTotal = false }: ValueRowProps): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3 py-0.5">
      <Text variant={isTotal ? 'rowTitle' : 'body'} color={isTotal ? 'foreground' : 'muted'} className="shrink">
        {label}
      </Text>
      <Text variant={isTotal ? 'title' : 'body'} color={color} className="ml-auto shrink text-right font-bold">
        {value}
      </Text>
    </View>
  );
}
