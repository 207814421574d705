import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/class-names';

import { FieldError } from './field';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';

export interface FigureFieldProps extends TextInputProps {
  /** Names the unit too, as in "Amount (₹)". */
  label: string;
  kind: 'decimal' | 'integer';
  hint?: string;
  error?: string;
}

/** The large centred input for the one number that a sheet asks for. */
export function FigureField({ label, kind, hint, error, ...inputProps }: FigureFieldProps): ReactElement {
  return (
    <View className="items-center gap-1.5">
      <View className={mergeClasses('self-stretch border-b-2', error ? 'border-error' : 'border-accent')}>
        <Text variant="caption" className="text-center">
          {label}
        </Text>
        <TextInput
          aria-label={label}
          inputMode={kind === 'decimal' ? 'decimal' : 'numeric'}
          placeholder="0"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={1.2}
          style={{ fontSize: 40, fontWeight: '800', textAlign: 'center', paddingVertical: 6 }}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" className="text-center">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
