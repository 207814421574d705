import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useColors } from '@/theme/use-colors';

import type { IconName } from './icon';
import { Row } from './row';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Row
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={12}
          thumbColor={colors['on-header']}
          trackColor={{ true: colors.primary, false: colors['input-border'] }}
        />
      }
    />
  );
}
