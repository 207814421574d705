import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { mergeClasses } from '@/lib/class-names';
import { useColors, type ColorToken } from '@/theme/use-colors';

import { Icon, type IconName } from './icon';
import { Text } from './text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  accent: { className: 'bg-accent', color: 'on-accent' },
  secondary: { className: 'border border-border bg-surface', color: 'primary' },
  destructive: { className: 'bg-error-tint', color: 'error' },
  link: { className: 'min-h-11 min-w-11 gap-1 px-0 py-0', color: 'info' },
} satisfies Record<string, { className: string; color: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={mergeClasses(
        'min-h-[50px] flex-row items-center justify-center gap-2 rounded-[14px] px-3 py-2 active:opacity-70',
        variantClassName,
        isDisabled && 'opacity-50',
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} color={color} size={variant === 'link' ? 18 : 20} />}
      <Text variant={variant === 'link' ? 'label' : 'rowTitle'} color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
