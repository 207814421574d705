// The parts that an issued invoice and its preview share.
import Big from 'big.js';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card, Divider } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { ValueRow } from '@/components/ui/value-row';
import type { LabeledValue } from '@/features/documents/document-context';
import { listInvoiceItems, listPartyLines } from '@/features/documents/invoice-content';
import { listInvoiceTotals } from '@/features/documents/totals';
import { useDocumentContext } from '@/features/documents/use-document-context';
import { useText } from '@/locales/use-text';

interface SectionProps {
  invoice: Schemas['InvoiceContent'];
}

export function ValueRows({ rows }: { rows: LabeledValue[] }): ReactElement[] {
  return rows.map((row) => <ValueRow key={row.label} {...row} />);
}

export function CustomerCard({ invoice }: SectionProps): ReactElement {
  const text = useText();
  return (
    <Card className="gap-0.5">
      <Text variant="caption">{text.invoices.billTo}</Text>
      <Text variant="rowTitle">{invoice.customer.name}</Text>
      <Text color="muted">{listPartyLines(text, invoice.customer, invoice.tax_scheme !== 'plain').join('\n')}</Text>
    </Card>
  );
}

export function PriceCard({ invoice }: SectionProps): ReactElement {
  const context = useDocumentContext();
  const { text, format } = context;
  return (
    <Card className="gap-2.5">
      {listInvoiceItems(text, invoice).map(({ description, qty, rate }, index) => (
        <View key={index} accessible className="flex-row gap-3">
          <View className="flex-1">
            <Text className="font-semibold">{description}</Text>
            <Text variant="caption">{`${format.number(qty)} × ${format.shortMoney(rate)}`}</Text>
          </View>
          <Text className="font-bold">{format.money(Big(qty).times(rate))}</Text>
        </View>
      ))}
      <Divider />
      <View>
        <ValueRows rows={listInvoiceTotals(context, invoice)} />
        <ValueRow isTotal label={text.documents.total} value={format.money(invoice.amounts.total)} />
      </View>
    </Card>
  );
}
