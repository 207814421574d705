import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { mergeClasses } from '@/lib/class-names';

import { getInputBoxClasses } from './field';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface SelectBoxProps {
  label: string;
  /** The chosen value as the user reads it. */
  valueText?: string;
  placeholder: string;
  icon?: IconName;
  hasError: boolean;
  onPress: () => void;
  className?: string;
}

/** A field's box that opens a picker instead of the keyboard. */
export function SelectBox({
  label,
  valueText,
  placeholder,
  icon = 'unfold-more',
  hasError,
  onPress,
  className,
}: SelectBoxProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${valueText ?? placeholder}`}
      onPress={() => onPress()}
      className={mergeClasses(getInputBoxClasses({ hasError }), 'gap-1 py-2 pr-2.5 active:opacity-70', className)}
    >
      <Text color={valueText ? 'foreground' : 'muted'} className="flex-1 text-[16px] leading-[22px]">
        {valueText ?? placeholder}
      </Text>
      <Icon name={icon} size={18} color="muted" />
    </Pressable>
  );
}
