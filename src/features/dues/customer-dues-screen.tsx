import Big from 'big.js';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useApiQuery } from '@/api/use-api-query';
import { useFullList } from '@/api/use-full-list';
import { CallButton } from '@/components/call-button';
import { HeaderFigure } from '@/components/header-figure';
import { QueryList } from '@/components/query-list';
import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { PaymentSheet } from '@/features/entries/payment-sheet';
import { PendingSyncChip } from '@/features/sync/pending-sync-chip';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';
import { useTripOverlay } from '@/outbox/use-trip';

import { countDaysDue, getDueAge, parseDueAge } from './due-age';
import { DueTripCard } from './due-trip-card';

export function CustomerDuesScreen({ route, navigation }: ScreenPropsOf<'CustomerDues'>): ReactElement {
  const { customerId } = route.params;
  const age = parseDueAge(route.params.age);
  const text = useText().dues;
  const format = useFormat();
  const applyOverlay = useTripOverlay();
  const [payingTripId, setPayingTripId] = useState<string>();

  const customer = useApiQuery('/customers/{id}', { path: { id: customerId } });
  const dueTrips = useFullList('/trips', { query: { customer_id: customerId, view: 'due', order: 'asc' } });
  // The overlay takes off payments that have not synced, so that none is recorded twice.
  const trips = dueTrips.data
    ?.map(applyOverlay)
    .filter((trip) => Big(trip.balance_due).gt(0) && (!age || getDueAge(countDaysDue(trip, format)) === age));
  // The sheet applies the overlay itself.
  const payingTrip = dueTrips.data?.find((trip) => trip.id === payingTripId);
  const total = trips?.reduce((sum, trip) => sum.plus(trip.balance_due), Big(0));

  return (
    <Screen
      title={customer.data?.name ?? text.title}
      subtitle={customer.data?.phone}
      actions={customer.data && <CallButton name={customer.data.name} phone={customer.data.phone} variant="header" />}
      headerContent={
        <HeaderFigure
          label={age ? text.dueForAge(text.ages[age]) : text.due}
          value={total && format.money(total)}
          hasError={Boolean(dueTrips.error)}
        />
      }
      footer={
        age && (
          <Button
            variant="secondary"
            label={text.showAllAges}
            onPress={() => navigation.setParams({ age: undefined })}
          />
        )
      }
    >
      <View className="items-center">
        <PendingSyncChip />
      </View>
      <QueryList
        list={{
          data: customer.data && trips,
          error: customer.error ?? dueTrips.error,
          refetch: () => Promise.all([customer.refetch(), dueTrips.refetch()]),
        }}
        getKey={(trip) => trip.id}
        renderItem={(trip) => <DueTripCard trip={trip} onRecordPayment={() => setPayingTripId(trip.id)} />}
        empty={<EmptyState icon="task-alt" tone="success" {...(age ? text.emptyAge : text.empty)} />}
      />
      {payingTrip && <PaymentSheet trip={payingTrip} onClose={() => setPayingTripId(undefined)} />}
    </Screen>
  );
}
