import type { ReactElement } from 'react';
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
  return (
    <View className={getInputBoxClasses({ hasError: false })}>
      <Icon name="search" color="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        returnKeyType="search"
        style={{ flex: 1, minHeight: 44 }}
      />
      {value !== '' && (
        <IconButton icon="close" label={text.common.clear} onPress={() => onChange('')} className="-mr-3" />
      )}
    </View>
  );
}
