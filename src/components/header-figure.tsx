import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './ui/text';

/** The longest amount that fits a 320-wide screen in the headline size. */
const MAX_HEADLINE_LENGTH = 13;

interface HeaderFigureProps {
  label: string;
  /** Undefined until it has loaded; never pass a zero in its place. */
  value: string | undefined;
}

/** The headline amount in a header band. */
export function HeaderFigure({ label, value }: HeaderFigureProps): ReactElement {
  return (
    <View accessible>
      <Text variant="caption" color="on-header-muted" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      <View className="min-h-[42px] justify-center">
        {value === undefined ? (
          <View className="h-7 w-36 rounded-lg bg-white/10" />
        ) : (
          <Text variant={value.length > MAX_HEADLINE_LENGTH ? 'title' : 'figure'} color="on-header">
            {value}
          </Text>
        )}
      </View>
    </View>
  );
}
