import Big from 'big.js';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import { useText } from '@/locales/use-text';
import type { Tone } from '@/theme/use-colors';

type Invoice = Schemas['InvoiceSummary'];

const STYLES = {
  paid: { tone: 'success', icon: 'check-circle' },
  partlyPaid: { tone: 'warning', icon: 'timelapse' },
  unpaid: { tone: 'warning', icon: 'schedule' },
  writtenOff: { tone: 'muted', icon: 'money-off' },
  credited: { tone: 'muted', icon: 'undo' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

function getPaymentState(invoice: Invoice): keyof typeof STYLES {
  if (invoice.credit_note) return 'credited';
  if (Big(invoice.written_off_amount).gt(0)) return 'writtenOff';
  if (Big(invoice.balance_due).lte(0)) return 'paid';
  return Big(invoice.paid_amount).gt(0) ? 'partlyPaid' : 'unpaid';
}

export function PaymentBadge({ invoice }: { invoice: Invoice }): ReactElement {
  const state = getPaymentState(invoice);
  return <Badge label={useText().invoices.paymentStates[state]} {...STYLES[state]} />;
}
