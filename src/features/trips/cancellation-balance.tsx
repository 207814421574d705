import Big from 'big.js';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { ValueRow } from '@/components/ui/value-row';
import { useFormat } from '@/hooks/use-format';
import { parseDecimal } from '@/lib/parse-decimal';
import { useText } from '@/locales/use-text';

interface CancellationBalanceProps {
  paidAmount: string;
  typedFee: string;
}

/** What a cancellation fee leaves to refund or to collect. It shows only when something has been paid. */
export function CancellationBalance({ paidAmount, typedFee }: CancellationBalanceProps): ReactElement | null {
  const { money, cancel } = useText().trips;
  const format = useFormat();
  if (Big(paidAmount).eq(0)) return null;
  const balance = Big(parseDecimal(typedFee).value ?? 0).minus(paidAmount);
  return (
    <Card className="gap-1">
      <ValueRow label={money.paid} value={format.money(paidAmount)} />
      <ValueRow label={balance.gt(0) ? money.balanceDue : cancel.toRefund} value={format.money(balance.abs())} />
    </Card>
  );
}
