import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Divider } from '@/components/ui/card';
import { EmptyState, NoMatchState } from '@/components/ui/empty-state';
import { Icon, IconTile } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { VirtualList } from '@/components/ui/virtual-list';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';

import { describeWarning, formatInterval, type AssignmentOption, type ResourceKind } from './assignment-options';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

function normalizeForSearch(value: string): string {
  return value.toLowerCase().replace(/[\s-]/g, '');
}

function AvailabilityNotes({ option: { conflict, warnings } }: { option: AssignmentOption }): ReactElement {
  const text = useText();
  const format = useFormat();
  if (conflict) {
    return (
      <Text variant="caption" color="error">
        {text.trips.assign.busy(conflict.trip_number, formatInterval(conflict, text, format))}
      </Text>
    );
  }
  return (
    <Text variant="caption" color={warnings.length > 0 ? 'warning' : 'success'}>
      {warnings.map((warning) => describeWarning(warning, text, format)).join('\n') || text.trips.assign.available}
    </Text>
  );
}

interface RadioRowProps {
  title: string;
  leading: ReactElement;
  option?: AssignmentOption;
  isSelected: boolean;
  onPress: () => void;
}

function RadioRow({ title, leading, option, isSelected, onPress }: RadioRowProps): ReactElement {
  return (
    <Pressable role="radio" aria-checked={isSelected} onPress={() => onPress()} className="px-0.5 active:opacity-60">
      <Row
        title={title}
        subtitle={option?.description}
        leading={leading}
        trailing={
          <Icon
            name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
            color={isSelected ? 'primary' : 'input-border'}
            size={24}
          />
        }
      >
        {option && <AvailabilityNotes option={option} />}
      </Row>
    </Pressable>
  );
}

interface AssignmentListProps {
  kind: ResourceKind;
  options: AssignmentOption[];
  selectedId: string | null;
  onSelect: (id: string | null) => void;
  /** Offered when there are no options. Absent when the member may not add this kind. */
  onAdd?: () => void;
}

/** The drivers or the vehicles to choose from, followed by the choice of none. */
export function AssignmentList({ kind, options, selectedId, onSelect, onAdd }: AssignmentListProps): ReactElement {
  const { trips, fleet } = useText();
  const labels = trips.assign[kind];
  const [query, setQuery] = useState('');
  const icon = kind === 'driver' ? 'person' : 'directions-car';
  if (options.length === 0) {
    const addLabel = kind === 'driver' ? fleet.drivers.add : fleet.vehicles.add;
    return (
      <EmptyState
        icon={icon}
        title={labels.empty}
        message={onAdd ? labels.emptyMessage : fleet.drivers.emptyForAdminMessage}
        action={onAdd && { label: addLabel, icon: 'add', onPress: onAdd }}
      />
    );
  }

  const matchingOptions = options.filter(({ name, description }) =>
    normalizeForSearch(name + description).includes(normalizeForSearch(query)),
  );
  return (
    <>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <View className="px-4 pb-1">
          <SearchField label={labels.search} value={query} onChange={setQuery} />
        </View>
      )}
      <View role="radiogroup" aria-label={labels.list} className="flex-1">
        <VirtualList
          data={matchingOptions}
          extraData={selectedId}
          keyExtractor={(option) => option.id}
          renderItem={({ item }) => (
            <RadioRow
              title={item.name}
              leading={kind === 'driver' ? <Avatar name={item.name} /> : <IconTile name={icon} />}
              option={item}
              isSelected={item.id === selectedId}
              onPress={() => onSelect(item.id)}
            />
          )}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={NoMatchState}
          ListFooterComponent={
            <>
              <Divider />
              <RadioRow
                title={labels.none}
                leading={<IconTile name="remove" tone="muted" />}
                isSelected={selectedId === null}
                onPress={() => onSelect(null)}
              />
            </>
          }
          keyboardShouldPersistTaps="handled"
        />
      </View>
    </>
  );
}
