import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePagedList } from '@/api/use-paged-list';
import { QueryList } from '@/components/query-list';
import { Screen } from '@/components/screen';
import { ChipGroup } from '@/components/ui/chips';
import { EmptyState, NoMatchState } from '@/components/ui/empty-state';
import { SearchField } from '@/components/ui/search-field';
import { useSearch } from '@/hooks/use-search';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';

import { InvoiceCard } from './invoice-card';

const FILTERS = ['all', 'unpaid', 'credited'] as const;

export function InvoicesScreen({ navigation }: ScreenPropsOf<'Invoices'>): ReactElement {
  const { invoices } = useText();
  const { field: searchField, query: q } = useSearch();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const list = usePagedList('/invoices', { query: { q, status: filter === 'all' ? undefined : filter } });

  const emptyState = (
    <EmptyState
      icon="receipt-long"
      title={invoices.empty.title}
      message={invoices.empty.message}
      action={{
        label: invoices.empty.action,
        onPress: () => navigation.navigate('TripList', { status: 'completed,closed' }),
      }}
    />
  );

  return (
    <Screen title={invoices.title} headerContent={<SearchField label={invoices.search} {...searchField} />}>
      <View className="px-4 pt-3">
        <ChipGroup
          label={invoices.filterLabel}
          layout="scroll"
          options={FILTERS.map((value) => ({ value, label: invoices.filters[value] }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <QueryList
        list={list}
        getKey={(invoice) => invoice.id}
        renderItem={(invoice) => <InvoiceCard invoice={invoice} />}
        empty={q || filter !== 'all' ? <NoMatchState /> : emptyState}
      />
    </Screen>
  );
}
