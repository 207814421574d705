import { useFormContext, useWatch } from 'react-hook-form';

import { parseDecimal } from '@/lib/parse-decimal';
import { findPriceViolation, MAX_TAX_PCT, type PriceInput } from '@/lib/pricing';

import type { PriceValues } from './price-schema';

function parseOrZero(input: string): string | undefined {
  const { value, error } = parseDecimal(input);
  return error === 'empty' ? '0' : value;
}

/** Parses a price while it is being typed. A blank counts as zero; an invalid value gives null, never a guess. */
export function parseLivePrice(values: PriceValues): PriceInput | null {
  const items = [];
  for (const line of values.items) {
    const qty = parseOrZero(line.qty);
    const rate = parseOrZero(line.rate);
    if (!qty || !rate) return null;
    items.push({ qty, rate });
  }
  const discount = parseOrZero(values.discount);
  const taxPct = parseOrZero(values.tax_pct);
  if (!discount || !taxPct || Number(taxPct) > MAX_TAX_PCT) return null;

  const price = { items, discount, tax_pct: taxPct };
  return findPriceViolation(price) ? null : price;
}

/** Follows the enclosing form's price. The caller renders on every keystroke, so keep it a leaf. */
export function useLivePrice(): PriceInput | null {
  const { control } = useFormContext<PriceValues>();
  const [items, discount, taxPct] = useWatch({ control, name: ['items', 'discount', 'tax_pct'] });
  return parseLivePrice({ items, discount, tax_pct: taxPct });
}
