import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { ValueRow } from '@/components/ui/value-row';
import { useFormat } from '@/hooks/use-format';
import { calculateTotals } from '@/lib/pricing';
import { useText } from '@/locales/use-text';

import { useLivePrice } from './live-price';
import { PriceBreakdown } from './price-breakdown';

export function LiveBreakdown(): ReactElement {
  const { pricing } = useText();
  const price = useLivePrice();
  return price ? <PriceBreakdown price={price} /> : <Text variant="caption">{pricing.noTotalHint}</Text>;
}

/** The total of the enclosing form, for its footer. */
export function LiveTotal(): ReactElement {
  const { pricing } = useText();
  const format = useFormat();
  const price = useLivePrice();
  const total = price ? format.money(calculateTotals(price).total) : pricing.noTotal;
  return <ValueRow isTotal label={pricing.total} value={total} />;
}
