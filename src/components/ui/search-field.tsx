import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useText } from '@/locales/use-text';

import { getInputBoxClasses } from './field';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput } from './text-input';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactElement {
  const text = useText();
  // In a sheet, `value` arrives one render late through the portal, and a native input would undo each keystroke.
  const [typedText, setTypedText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setTypedText(value);
  }

  const changeText = (newText: string): void => {
    setTypedText(newText);
    onChange(newText);
  };

  return (
    <View className={getInputBoxClasses({ hasError: false })}>
      <Icon name="search" color="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={typedText}
        onChangeText={changeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        returnKeyType="search"
        style={{ flex: 1, minHeight: 44 }}
      />
      {value !== '' && (
        <IconButton icon="close" label={text.common.clear} onPress={() => changeText('')} className="-mr-3" />
      )}
    </View>
  );
}
