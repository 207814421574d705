import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Field, getInputBoxClasses, type FieldProps } from './field';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';

/** The keyboard, capitalization and autofill that suit each kind of value. */
const KIND_PROPS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
  identifier: { autoCapitalize: 'characters', autoCorrect: false },
  multiline: { multiline: true, textAlignVertical: 'top', returnKeyType: 'default', submitBehavior: 'newline' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps, TextInputProps {
  kind?: keyof typeof KIND_PROPS;
  prefix?: string;
  suffix?: string;
}

/** A labelled input. Its return key moves to the next field unless `onSubmitEditing` is given. */
export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  kind = 'text',
  prefix,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} className={className}>
      <View className={getInputBoxClasses({ hasError: Boolean(error), isFocused })}>
        {prefix ? <Text color="muted">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          returnKeyType={inputProps.onSubmitEditing ? 'done' : 'next'}
          submitBehavior="submit"
          onSubmitEditing={() => KeyboardController.setFocusTo('next')}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={{ flex: 1, minHeight: kind === 'multiline' ? 84 : 44, paddingVertical: 10 }}
          {...KIND_PROPS[kind]}
          {...inputProps}
        />
        {suffix ? <Text color="muted">{suffix}</Text> : null}
      </View>
    </Field>
  );
}
