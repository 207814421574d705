import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePagedList } from '@/api/use-paged-list';
import { QueryList } from '@/components/query-list';
import { Screen } from '@/components/screen';
import { ChipGroup } from '@/components/ui/chips';
import { EmptyState, NoMatchState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useSearch } from '@/hooks/use-search';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';

import { QuotationCard } from './quotation-card';
import { OPEN_STATUSES, QUOTATION_STATUSES } from './quotation-status';

export function QuotationsScreen({ route, navigation }: ScreenPropsOf<'Quotations'>): ReactElement {
  const { quotations, common } = useText();
  const search = useSearch();
  const filters = [
    { value: 'all', label: common.all, statuses: undefined },
    { value: 'open', label: quotations.open, statuses: OPEN_STATUSES },
    ...QUOTATION_STATUSES.map((status) => ({ value: status, label: quotations.statuses[status], statuses: [status] })),
  ];
  const filter = filters.find(({ value }) => value === route.params?.status);
  const list = usePagedList('/quotations', { query: { q: search.query, status: filter?.statuses } });
  const addAction = {
    label: quotations.newQuotation,
    icon: 'add',
    onPress: () => navigation.navigate('QuotationForm'),
  } as const;

  return (
    <Screen
      title={quotations.title}
      actions={<IconButton variant="accent" {...addAction} />}
      headerContent={<SearchField label={quotations.search} {...search.field} />}
    >
      <View className="px-4 pt-3">
        <ChipGroup
          layout="scroll"
          label={quotations.filter}
          options={filters}
          value={filter?.value ?? 'all'}
          onChange={(status) => navigation.setParams({ status })}
        />
      </View>
      <QueryList
        list={list}
        getKey={(quotation) => quotation.id}
        renderItem={(quotation) => <QuotationCard quotation={quotation} />}
        skeleton={<ListSkeleton shape="card" />}
        empty={
          search.query || filter?.statuses ? (
            <NoMatchState />
          ) : (
            <EmptyState icon="request-quote" {...quotations.empty} action={addAction} />
          )
        }
      />
    </Screen>
  );
}
