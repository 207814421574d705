import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { ColorToken } from '@/theme/use-colors';

export interface Figure {
  label: string;
  value: string;
  color?: ColorToken;
}

/** A few captioned figures side by side. They wrap when they do not fit. */
export function FigureRow({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1.5 px-3.5 py-2.5">
      {figures.map(({ label, value, color }) => (
        <View key={label} accessible className="grow items-center">
          <Text variant="caption">{label}</Text>
          <Text color={color} className="font-bold">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
