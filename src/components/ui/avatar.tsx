import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/class-names';

import { Text } from './text';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([firstCharacter = '']) => firstCharacter.toUpperCase()).join('');
}

interface AvatarProps {
  name: string;
  /** `header` is the gold form for the header band. */
  variant?: 'row' | 'header';
}

export function Avatar({ name, variant = 'row' }: AvatarProps): ReactElement {
  const isHeader = variant === 'header';
  return (
    <View
      aria-hidden
      className={mergeClasses(
        'items-center justify-center rounded-full',
        isHeader ? 'h-11 w-11 bg-accent' : 'h-10 w-10 bg-primary-tint',
      )}
    >
      <Text variant="rowTitle" color={isHeader ? 'on-accent' : 'primary'} maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
