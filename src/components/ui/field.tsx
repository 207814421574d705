import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/class-names';

import { Icon } from './icon';
import { Text } from './text';

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

/** The classes of the bordered box that holds a field's value. */
export function getInputBoxClasses({
  hasError,
  isFocused = false,
}: {
  hasError: boolean;
  isFocused?: boolean;
}): string {
  return mergeClasses(
    'min-h-12 flex-row items-center gap-2 rounded-xl border border-input-border bg-surface px-3.5',
    isFocused && 'border-2 border-primary px-[13px]',
    hasError && 'border-error',
  );
}

export function FieldError({ message }: { message?: string }): ReactElement | null {
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" className="flex-row items-start gap-1">
      <Icon name="error-outline" size={16} color="error" />
      <Text variant="caption" color="error" className="shrink font-semibold">
        {message}
      </Text>
    </View>
  );
}

/** Lays out a label, a control, and the error or hint under it. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  children,
  ref,
}: PropsWithChildren<FieldProps> & { ref?: Ref<View> }): ReactElement {
  return (
    <View ref={ref} className={mergeClasses('gap-1.5', className)}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      <FieldError message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
