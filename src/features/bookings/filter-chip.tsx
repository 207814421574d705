import { useState, type ReactElement } from 'react';

import { Chip } from '@/components/ui/chips';
import type { IconName } from '@/components/ui/icon';
import { OptionSheet, type Option } from '@/components/ui/option-sheet';

const ANY_VALUE = 'any';

interface FilterChipProps<Value> {
  title: string;
  icon: IconName;
  /** The label of the option that removes the filter. */
  anyLabel: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  /** Replaces the chosen option's label, for a filter that no single option describes. */
  valueLabel?: string;
  onChange: (value: Value | undefined) => void;
}

/** A chip that shows a filter's value and opens its options. */
export function FilterChip<Value extends string>({
  title,
  icon,
  anyLabel,
  options,
  value,
  valueLabel = options.find((option) => option.value === value)?.label,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isSet = Boolean(value ?? valueLabel);
  return (
    <>
      <Chip label={valueLabel ?? title} icon={icon} isSelected={isSet} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet<Value | typeof ANY_VALUE>
          title={title}
          options={[{ value: ANY_VALUE, label: anyLabel }, ...options]}
          value={isSet ? value : ANY_VALUE}
          onSelect={(selected) => onChange(selected === ANY_VALUE ? undefined : selected)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
