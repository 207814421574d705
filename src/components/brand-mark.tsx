import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/theme/use-colors';

/** The app icon's drawing, a road from the pickup mark to the drop mark, on a gold tile. */
export function BrandMark({ size = 72 }: { size?: number }): ReactElement {
  const { header } = useColors();
  return (
    <View
      aria-hidden
      className="items-center justify-center bg-accent"
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    >
      <Svg width={size * 0.64} height={size * 0.64} viewBox="0 0 48 48">
        <G fill="none" stroke={header} strokeWidth={4} strokeLinecap="round">
          <Circle cx={11} cy={11} r={4.5} />
          <Path d="M16 11h16.5a6.5 6.5 0 0 1 0 13h-17a6.5 6.5 0 0 0 0 13H32" />
          <Rect x={32.5} y={33} width={8} height={8} rx={1.5} fill={header} />
        </G>
      </Svg>
    </View>
  );
}
