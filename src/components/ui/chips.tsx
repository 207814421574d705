import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { mergeClasses } from '@/lib/class-names';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface ChipProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  role?: 'button' | 'radio';
  onPress: () => void;
}

export function Chip({ label, icon, isSelected = false, role = 'button', onPress }: ChipProps): ReactElement {
  const color = isSelected ? 'on-primary' : 'foreground';
  return (
    // The pill is 38 high inside a touch target of 44.
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={() => onPress()}
      className="max-w-full py-[3px] active:opacity-70"
    >
      <View
        className={mergeClasses(
          'min-h-[38px] flex-row items-center gap-1.5 rounded-full border px-3.5',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
        )}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** `scroll` is one line that extends under the page padding, for list filters. */
  layout?: 'wrap' | 'scroll';
}

/** A single choice shown as pills. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  layout = 'wrap',
}: ChipGroupProps<Value>): ReactElement {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClasses('flex-row gap-x-2 gap-y-0.5', layout === 'wrap' ? 'flex-wrap' : 'px-4')}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (layout === 'wrap') return group;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
    >
      {group}
    </ScrollView>
  );
}
