import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/join-details';

import { PaymentBadge } from './payment-badge';

export function InvoiceCard({ invoice }: { invoice: Schemas['InvoiceSummary'] }): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Card className="gap-1.5" onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}>
      <View className="flex-row items-start gap-3">
        <Text variant="rowTitle" numberOfLines={2} className="flex-1">
          {invoice.customer_name}
        </Text>
        <Text
          variant="rowTitle"
          color={invoice.credit_note ? 'muted' : 'foreground'}
          className={invoice.credit_note && 'line-through'}
        >
          {format.shortMoney(invoice.total)}
        </Text>
      </View>
      <View className="flex-row items-center gap-3">
        <Text variant="caption" className="flex-1">
          {joinDetails(invoice.number, format.date(invoice.issue_date))}
        </Text>
        <PaymentBadge invoice={invoice} />
      </View>
    </Card>
  );
}
