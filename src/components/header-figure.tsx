import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from './ui/text';

const HEADLINE_CHARACTER_WIDTH = 18;
const HEADER_PADDING = 32;
const NO_VALUE = '—';

interface HeaderFigureProps {
  label: string;
  /** Undefined until it has loaded; never pass a zero in its place. */
  value: string | undefined;
  /** Replaces the loading placeholder with a dash. */
  hasError?: boolean;
  /** The width that its neighbours in the band take. A value that would not fit is set smaller. */
  reservedWidth?: number;
}

/** The headline amount in a header band. */
export function HeaderFigure({ label, value, hasError = false, reservedWidth = 0 }: HeaderFigureProps): ReactElement {
  const maxLength = (useWindowDimensions().width - HEADER_PADDING - reservedWidth) / HEADLINE_CHARACTER_WIDTH;
  const valueText = value ?? (hasError ? NO_VALUE : undefined);
  return (
    <View accessible>
      <Text variant="caption" color="on-header-muted" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      <View className="min-h-[42px] justify-center">
        {valueText === undefined ? (
          <View className="h-7 w-36 rounded-lg bg-white/10" />
        ) : (
          <Text variant={valueText.length > maxLength ? 'title' : 'figure'} color="on-header">
            {valueText}
          </Text>
        )}
      </View>
    </View>
  );
}
