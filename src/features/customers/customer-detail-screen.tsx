import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas, Trip } from '@/api/types';
import { useApiQuery } from '@/api/use-api-query';
import { usePagedList } from '@/api/use-paged-list';
import { QueryList } from '@/components/query-list';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { ScrollPage } from '@/components/scroll-page';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Tabs } from '@/components/ui/tabs';
import { QuotationCard } from '@/features/quotations/quotation-card';
import { TripCard } from '@/features/trips/trip-card';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';

import { CustomerOverview } from './customer-overview';
import { RecentRecords } from './recent-records';
import { useCustomerArchive } from './use-customer-archive';

const TABS = ['overview', 'quotations', 'bookings'] as const;

const renderQuotation = (quotation: Schemas['Quotation']): ReactElement => <QuotationCard quotation={quotation} />;
const renderTrip = (trip: Trip): ReactElement => <TripCard trip={trip} />;

function NewRecordButtons({ customerId }: { customerId: string }): ReactElement {
  const { bookings, quotations } = useText();
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-2.5">
      <Button
        variant="secondary"
        label={bookings.newBooking}
        onPress={() => navigation.navigate('BookingForm', { customerId })}
        className="flex-1"
      />
      <Button
        label={quotations.newQuotation}
        onPress={() => navigation.navigate('QuotationForm', { customerId })}
        className="flex-1"
      />
    </View>
  );
}

export function CustomerDetailScreen({ route, navigation }: ScreenPropsOf<'CustomerDetail'>): ReactElement {
  const { customerId } = route.params;
  const { customers } = useText();
  const [tab, setTab] = useState<(typeof TABS)[number]>('overview');
  const query = useApiQuery('/customers/{id}', { path: { id: customerId } });
  const quotations = usePagedList('/quotations', { query: { customer_id: customerId } });
  const trips = usePagedList('/trips', { query: { customer_id: customerId } });
  const { archiveCustomer, restoreCustomer, isSaving } = useCustomerArchive(customerId);
  const customer = query.data;

  if (!customer) {
    return (
      <Screen title={customers.customer}>
        <QueryView query={query} skeleton={<ListSkeleton shape="group" />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }

  const listProps = { getKey: ({ id }: { id: string }) => id, skeleton: <ListSkeleton shape="card" /> };
  const editCustomer = (): void => navigation.navigate('CustomerForm', { customerId });
  return (
    <Screen
      title={customer.name}
      subtitle={customers.customer}
      actions={<IconButton variant="header" icon="edit" label={customers.editCustomer} onPress={editCustomer} />}
      footer={
        customer.archived ? (
          <Button icon="unarchive" label={customers.restore} isLoading={isSaving} onPress={restoreCustomer} />
        ) : (
          <NewRecordButtons customerId={customerId} />
        )
      }
    >
      <Tabs options={TABS.map((value) => ({ value, label: customers.tabs[value] }))} value={tab} onChange={setTab} />
      {tab === 'overview' && (
        <ScrollPage onRefresh={() => Promise.all([query.refetch(), quotations.refetch(), trips.refetch()])}>
          <CustomerOverview customer={customer} />
          <RecentRecords
            title={customers.tabs.quotations}
            emptyText={customers.noQuotations}
            list={quotations}
            renderItem={renderQuotation}
            onViewAll={() => setTab('quotations')}
          />
          <RecentRecords
            title={customers.tabs.bookings}
            emptyText={customers.noBookings}
            list={trips}
            renderItem={renderTrip}
            onViewAll={() => setTab('bookings')}
          />
          {!customer.archived && (
            <Button variant="destructive" label={customers.archive} isLoading={isSaving} onPress={archiveCustomer} />
          )}
        </ScrollPage>
      )}
      {tab === 'quotations' && (
        <QueryList
          {...listProps}
          list={quotations}
          renderItem={renderQuotation}
          empty={<EmptyState icon="request-quote" title={customers.noQuotations} />}
        />
      )}
      {tab === 'bookings' && (
        <QueryList
          {...listProps}
          list={trips}
          renderItem={renderTrip}
          empty={<EmptyState icon="route" title={customers.noBookings} />}
        />
      )}
    </Screen>
  );
}
