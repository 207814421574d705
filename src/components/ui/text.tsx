import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { mergeClasses } from '@/lib/class-names';
import { useColors, type ColorToken } from '@/theme/use-colors';

const VARIANT_CLASSES = {
  figure: 'text-[32px] leading-[42px] font-extrabold',
  title: 'text-[22px] leading-[30px] font-extrabold',
  heading: 'text-[18px] leading-[25px] font-extrabold',
  rowTitle: 'text-[15px] leading-[21px] font-bold',
  body: 'text-[14px] leading-[20px]',
  label: 'text-[13px] leading-[18px] font-semibold',
  caption: 'text-[12px] leading-[17px]',
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  /** Defaults to `muted` for a caption and `foreground` otherwise. */
  color?: ColorToken;
}

export function Text({ variant = 'body', color, className, style, ...props }: TextProps): ReactElement {
  const colors = useColors();
  const colorToken = color ?? (variant === 'caption' ? 'muted' : 'foreground');
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'figure' || variant === 'title' ? 1.4 : 2}
      className={mergeClasses(VARIANT_CLASSES[variant], className)}
      style={[{ color: colors[colorToken] }, style]}
      {...props}
    />
  );
}
