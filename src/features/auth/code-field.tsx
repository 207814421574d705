import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, getInputBoxClasses } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { mergeClasses } from '@/lib/class-names';

import { CODE_LENGTH, extractCode } from './sign-in-code';

/** iOS sends no touches to a view whose opacity is 0.01 or less, which would remove the Paste menu. */
const HIDDEN_INPUT_STYLE = { color: 'transparent', opacity: 0.02 };

interface CodeFieldProps {
  label: string;
  value: string;
  error?: string;
  onChange: (code: string) => void;
}

/** Draws one box a digit under a single hidden input, so that paste, autofill and screen readers see one field. */
export function CodeField({ label, value, error, onChange }: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const cursorIndex = Math.min(value.length, CODE_LENGTH - 1);
  return (
    <Field label={label} isLabelHidden error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={mergeClasses(
                getInputBoxClasses({ hasError: Boolean(error), isFocused: isFocused && index === cursorIndex }),
                'h-14 flex-1 justify-center px-0',
              )}
            >
              <Text variant="title">{value.charAt(index)}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          selection={{ start: value.length, end: value.length }}
          onChangeText={(input) => onChange(extractCode(input, value))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, HIDDEN_INPUT_STYLE]}
        />
      </View>
    </Field>
  );
}
