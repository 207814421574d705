import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/class-names';
import { useColors, type ColorToken, type Tone } from '@/theme/use-colors';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps): ReactElement {
  return <MaterialIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}

const TILE_SIZES = {
  small: { className: 'h-9 w-9 rounded-full', iconSize: 18 },
  medium: { className: 'h-10 w-10 rounded-xl', iconSize: 20 },
  large: { className: 'h-16 w-16 rounded-3xl', iconSize: 30 },
};

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: keyof typeof TILE_SIZES;
}

export function IconTile({ name, tone = 'primary', size = 'medium' }: IconTileProps): ReactElement {
  const { className, iconSize } = TILE_SIZES[size];
  return (
    <View
      className={mergeClasses('items-center justify-center', className)}
      style={{ backgroundColor: useColors()[`${tone}-tint`] }}
    >
      <Icon name={name} size={iconSize} color={tone} />
    </View>
  );
}
