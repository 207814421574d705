import Big from 'big.js';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ValueRow } from '@/components/ui/value-row';
import { useFormat } from '@/hooks/use-format';
import { calculateTotals, type PriceInput } from '@/lib/pricing';
import { useText } from '@/locales/use-text';

/** The subtotal, and the discount and tax where there are any. */
export function PriceBreakdown({ price }: { price: PriceInput }): ReactElement {
  const { pricing } = useText();
  const format = useFormat();
  const { subtotal, tax } = calculateTotals(price);
  return (
    <View>
      <ValueRow label={pricing.subtotal} value={format.money(subtotal)} />
      {Big(price.discount).gt(0) && (
        <ValueRow label={pricing.discount} value={format.money(Big(price.discount).neg())} />
      )}
      {Big(price.tax_pct).gt(0) && (
        <ValueRow label={pricing.taxAt(format.number(price.tax_pct))} value={format.money(tax)} />
      )}
    </View>
  );
}
