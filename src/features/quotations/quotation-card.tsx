import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { RouteSummary } from '@/components/route-summary';
import { Card, Divider } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/join-details';

import { QuotationStatusBadge } from './quotation-status-badge';
import { useValidityDescriber } from './use-validity-describer';

/** A quotation in a list. It opens the quotation. */
export function QuotationCard({ quotation }: { quotation: Schemas['Quotation'] }): ReactElement {
  const format = useFormat();
  const navigation = useNavigation();
  const describeValidity = useValidityDescriber();

  return (
    <Card className="gap-2.5" onPress={() => navigation.navigate('QuotationDetail', { quotationId: quotation.id })}>
      <View className="flex-row items-center gap-2">
        <Text variant="caption" numberOfLines={1} className="flex-1">
          {joinDetails(quotation.number, quotation.customer.name)}
        </Text>
        <QuotationStatusBadge status={quotation.status} />
      </View>
      <RouteSummary
        pickup={quotation.pickup}
        drop={quotation.drop}
        startText={format.dateTime(quotation.start_at)}
        endText={format.dateTime(quotation.end_at)}
      />
      <Divider className="-mx-3.5" />
      <View className="-mb-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="caption">{describeValidity(quotation)}</Text>
        <Text variant="rowTitle">{format.shortMoney(quotation.total)}</Text>
      </View>
    </Card>
  );
}
