import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/class-names';

import { FieldError } from './field';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';

const PLACEHOLDER = '0';
const FONT_PROPS = { maxFontSizeMultiplier: 1.2, style: { fontSize: 40, lineHeight: 52, fontWeight: '800' } } as const;

export interface FigureFieldProps extends TextInputProps {
  label: string;
  kind: 'decimal' | 'integer';
  /** A currency symbol, drawn directly before the digits. */
  prefix?: string;
  hint?: string;
  error?: string;
}

/** The large centred input for the one number that a sheet asks for. */
export function FigureField({ label, kind, prefix, hint, error, ...inputProps }: FigureFieldProps): ReactElement {
  const [prefixWidth, setPrefixWidth] = useState(0);
  return (
    <View className="items-center gap-1.5">
      <View className={mergeClasses('self-stretch border-b-2', error ? 'border-error' : 'border-accent')}>
        <Text variant="caption" className="text-center">
          {label}
        </Text>
        <View>
          {prefix ? (
            // An invisible copy of the value moves the prefix to the left edge of the centred digits.
            <View aria-hidden className="absolute inset-0 flex-row items-center justify-center overflow-hidden">
              <Text
                {...FONT_PROPS}
                color={inputProps.value ? 'foreground' : 'muted'}
                onLayout={({ nativeEvent }) => setPrefixWidth(nativeEvent.layout.width)}
              >
                {prefix}
              </Text>
              <Text {...FONT_PROPS} numberOfLines={1} className="opacity-0">
                {inputProps.value || PLACEHOLDER}
              </Text>
            </View>
          ) : null}
          <TextInput
            aria-label={label}
            inputMode={kind === 'decimal' ? 'decimal' : 'numeric'}
            placeholder={PLACEHOLDER}
            returnKeyType="done"
            selectTextOnFocus
            {...FONT_PROPS}
            style={[FONT_PROPS.style, { textAlign: 'center', paddingVertical: 4, paddingLeft: prefixWidth }]}
            {...inputProps}
          />
        </View>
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
