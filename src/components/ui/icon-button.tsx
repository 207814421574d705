import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { mergeClasses } from '@/lib/class-names';
import type { ColorToken } from '@/theme/use-colors';

import { Icon, type IconName } from './icon';

const VARIANTS = {
  plain: { className: '', color: 'muted' },
  outlined: { className: 'h-[50px] w-[50px] rounded-[14px] border border-border bg-surface', color: 'primary' },
  tinted: { className: 'bg-primary-tint', color: 'primary' },
  header: { className: 'bg-white/15', color: 'on-header' },
  headerPlain: { className: '', color: 'on-header' },
  accent: { className: 'bg-accent', color: 'on-accent' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  className?: string;
}

export function IconButton({ icon, label, onPress, variant = 'plain', className }: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={mergeClasses(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        VARIANTS[variant].className,
        className,
      )}
    >
      <Icon name={icon} size={22} color={VARIANTS[variant].color} />
    </Pressable>
  );
}
