import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useText } from '@/locales/use-text';

import { Divider, RowGroup } from './card';
import { NoMatchState } from './empty-state';
import { Icon, type IconName } from './icon';
import { Row } from './row';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { VirtualList } from './virtual-list';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single choice from options held in memory. A long list gets a search field. Choosing closes the sheet. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const text = useText();
  const [query, setQuery] = useState('');

  const renderOption = (option: Option<Value>): ReactElement => (
    <Row
      key={option.value}
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      trailing={option.value === value && <Icon name="check" color="primary" />}
      onPress={() => {
        onClose();
        onSelect(option.value);
      }}
    />
  );

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose}>
        <RowGroup>{options.map(renderOption)}</RowGroup>
      </Sheet>
    );
  }

  const matchingOptions = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(query.trim().toLowerCase()),
  );
  return (
    <Sheet title={title} onClose={onClose} layout="list">
      <View className="px-4 py-2">
        <SearchField label={text.common.search} value={query} onChange={setQuery} />
      </View>
      <VirtualList
        data={matchingOptions}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={NoMatchState}
        keyboardShouldPersistTaps="handled"
      />
    </Sheet>
  );
}
