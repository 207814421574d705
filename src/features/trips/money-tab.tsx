import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { QueryView } from '@/components/query-view';
import { SectionHeader } from '@/components/ui/section-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { TripDocuments } from '@/features/documents/trip-documents';
import { EntryList } from '@/features/entries/entry-list';
import { PriceSummary } from '@/features/pricing/price-summary';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';
import { hasAccess } from '@/navigation/access';
import { useTimeline } from '@/outbox/use-timeline';
import { useMember } from '@/session/use-session';

import { BalanceCard } from './balance-card';
import { groupMoneyEntries } from './money-sections';
import type { TripTabProps } from './timeline-tab';
import { canEdit, canReprice } from './trip-rules';

/** The server sends the price lines to the office only. */
function PriceSection({ trip }: { trip: Trip }): ReactElement | null {
  const { money, menu } = useText().trips;
  const navigation = useNavigation();
  if (!trip.price) return null;
  const repriceAction = { label: menu.reprice, onPress: () => navigation.navigate('TripPrice', { tripId: trip.id }) };
  return (
    <>
      <SectionHeader
        title={trip.status === 'cancelled' ? money.priceBeforeCancellation : money.price}
        action={canReprice(trip) ? repriceAction : undefined}
      />
      <PriceSummary price={trip.price} />
      {canEdit(trip) && trip.invoice_id ? <Text variant="caption">{money.invoiced}</Text> : null}
    </>
  );
}

export function MoneyTab({ trip, refetchTrip }: TripTabProps): ReactElement {
  const text = useText();
  const format = useFormat();
  const isOffice = hasAccess(useMember(), 'office');
  const query = useTimeline(trip.id);
  const data = useMemo(() => query.data && groupMoneyEntries(query.data, text, format), [query.data, text, format]);
  return (
    <QueryView query={{ ...query, data }} skeleton={<ListSkeleton shape="group" />}>
      {(sections) => (
        <EntryList
          trip={trip}
          sections={sections}
          variant="ledger"
          header={
            <View className="pb-2">
              <BalanceCard trip={trip} showsMargin={isOffice} />
            </View>
          }
          footer={
            <View className="gap-3 pt-2">
              <PriceSection trip={trip} />
              <TripDocuments trip={trip} />
            </View>
          }
          onRefresh={() => Promise.all([refetchTrip(), query.refetch()])}
        />
      )}
    </QueryView>
  );
}
