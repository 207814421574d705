import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useApiQuery } from '@/api/use-api-query';
import { usePagedList } from '@/api/use-paged-list';
import { CallButton } from '@/components/call-button';
import { HeaderFigure } from '@/components/header-figure';
import { QueryList } from '@/components/query-list';
import { Screen } from '@/components/screen';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';

import { AgeFilter } from './age-filter';
import type { DueAge } from './due-age';

function CustomerDueRow({ due, onPress }: { due: Schemas['CustomerDue']; onPress: () => void }): ReactElement {
  const text = useText().dues;
  const format = useFormat();
  return (
    <Card className="flex-row items-center p-0 pr-3">
      <View className="flex-1">
        <Row
          title={due.name}
          subtitle={text.customerSummary(due.trip_count, format.date(format.localDate(due.due_since)))}
          trailing={<Text variant="rowTitle">{format.shortMoney(due.amount)}</Text>}
          onPress={onPress}
        />
      </View>
      <CallButton name={due.name} phone={due.phone} />
    </Card>
  );
}

export function DuesScreen({ navigation }: ScreenPropsOf<'Dues'>): ReactElement {
  const text = useText().dues;
  const format = useFormat();
  const [age, setAge] = useState<DueAge>();
  const dues = useApiQuery('/dues', {});
  const customers = usePagedList('/dues/customers', { query: { age } });
  const showAllAges = { label: text.showAllAges, onPress: () => setAge(undefined) };

  return (
    <Screen
      title={text.title}
      headerContent={
        <HeaderFigure
          label={text.totalDue}
          value={dues.data && format.money(dues.data.amount)}
          hasError={Boolean(dues.error)}
        />
      }
    >
      {dues.data && dues.data.trip_count > 0 && (
        <View className="px-4 pt-4">
          <AgeFilter ages={dues.data.ages} value={age} onChange={setAge} />
        </View>
      )}
      <QueryList
        list={{
          ...customers,
          error: dues.error ?? customers.error,
          refetch: () => Promise.all([dues.refetch(), customers.refetch()]),
        }}
        getKey={(due) => due.customer_id}
        renderItem={(due) => (
          <CustomerDueRow
            due={due}
            onPress={() => navigation.navigate('CustomerDues', { customerId: due.customer_id, age })}
          />
        )}
        empty={
          age ? (
            <EmptyState icon="search-off" tone="muted" {...text.emptyAge} action={showAllAges} />
          ) : (
            <EmptyState icon="task-alt" tone="success" {...text.empty} />
          )
        }
      />
    </Screen>
  );
}
