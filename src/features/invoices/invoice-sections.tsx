// The parts that an issued invoice and its preview share.
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card, RowGroup } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { ValueRow } from '@/components/ui/value-row';
import type { LabeledValue } from '@/features/documents/document-context';
import { listInvoiceItems, listPartyLines } from '@/features/documents/invoice-content';
import { listInvoiceTotals } from '@/features/documents/totals';
import { useDocumentContext } from '@/features/documents/use-document-context';
import { LineRow } from '@/features/pricing/line-row';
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
    <RowGroup>
      {listInvoiceItems(text, invoice).map((line, index) => (
        <LineRow key={index} line={line} />
      ))}
      <View className="px-3.5 py-3">
        <ValueRows rows={listInvoiceTotals(context, invoice)} />
        <ValueRow isTotal label={text.pricing.total} value={format.money(invoice.amounts.total)} />
      </View>
    </RowGroup>
  );
}
