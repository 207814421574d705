import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { usePagedList } from '@/api/use-paged-list';
import { QueryList } from '@/components/query-list';
import { Button } from '@/components/ui/button';
import { EmptyState, NoMatchState } from '@/components/ui/empty-state';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { useSearch } from '@/hooks/use-search';
import { useText } from '@/locales/use-text';

import { CustomerRow } from './customer-row';
import { NewCustomerSheet } from './new-customer-sheet';

interface CustomerPickerProps {
  onSelect: (customer: Schemas['Contact']) => void;
  onClose: () => void;
}

/** Chooses a customer who is not archived, or creates one. Choosing closes the sheet. */
export function CustomerPicker({ onSelect, onClose }: CustomerPickerProps): ReactElement {
  const { customers } = useText();
  const search = useSearch();
  const [isCreating, setIsCreating] = useState(false);
  const list = usePagedList('/customers', { query: { q: search.query, archived: false } });

  const selectCustomer = (customer: Schemas['Contact']): void => {
    onClose();
    onSelect(customer);
  };

  if (isCreating) {
    return <NewCustomerSheet searchText={search.field.value.trim()} onCreated={selectCustomer} onClose={onClose} />;
  }
  return (
    <Sheet
      title={customers.choose}
      layout="list"
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="person-add"
          label={customers.newCustomer}
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <View className="px-4 pt-2">
        <SearchField label={customers.search} {...search.field} />
      </View>
      <QueryList
        list={list}
        getKey={(customer) => customer.id}
        empty={search.query ? <NoMatchState /> : <EmptyState icon="people" title={customers.empty} />}
        renderItem={(customer) => <CustomerRow customer={customer} onPress={() => selectCustomer(customer)} />}
      />
    </Sheet>
  );
}
