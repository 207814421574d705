import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePagedList } from '@/api/use-paged-list';
import { QueryList } from '@/components/query-list';
import { Screen } from '@/components/screen';
import { ChipGroup } from '@/components/ui/chips';
import { EmptyState, NoMatchState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { useSearch } from '@/hooks/use-search';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';

import { CustomerRow } from './customer-row';

const FILTERS = ['active', 'archived'] as const;

export function CustomersScreen({ navigation }: ScreenPropsOf<'Customers'>): ReactElement {
  const { customers } = useText();
  const search = useSearch();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('active');
  const list = usePagedList('/customers', { query: { q: search.query, archived: filter === 'archived' } });
  const addAction = {
    label: customers.newCustomer,
    icon: 'add',
    onPress: () => navigation.navigate('CustomerForm'),
  } as const;
  const emptyStates = {
    active: <EmptyState icon="people" title={customers.empty} action={addAction} />,
    archived: <EmptyState icon="archive" tone="muted" {...customers.emptyArchive} />,
  };

  return (
    <Screen
      title={customers.title}
      actions={<IconButton variant="accent" {...addAction} />}
      headerContent={<SearchField label={customers.search} {...search.field} />}
    >
      <View className="px-4 pt-3">
        <ChipGroup
          label={customers.filter}
          options={FILTERS.map((value) => ({ value, label: customers[value] }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <QueryList
        list={list}
        getKey={(customer) => customer.id}
        empty={search.query ? <NoMatchState /> : emptyStates[filter]}
        renderItem={(customer) => (
          <CustomerRow
            customer={customer}
            onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
          />
        )}
      />
    </Screen>
  );
}
