// The server's pricing package applies the same rules. Both test server/internal/pricing/testdata/price-vectors.json.
import Big from 'big.js';

export const MAX_AMOUNT = 999_999_999.99;
export const MAX_TAX_PCT = 100;

interface PriceLine {
  qty: string;
  rate: string;
}

/** Every value is a plain decimal string. */
export interface PriceInput {
  items: readonly PriceLine[];
  discount: string;
  tax_pct: string;
}

/** Every value has two decimal places. */
export interface Totals {
  subtotal: string;
  tax: string;
  total: string;
}

function roundMoney(amount: Big): string {
  return amount.toFixed(2, Big.roundHalfUp);
}

function sumLines(items: readonly PriceLine[]): Big {
  return items.reduce((sum, { qty, rate }) => sum.plus(Big(qty).times(rate)), Big(0));
}

export function calculateLineAmount(line: PriceLine): string {
  return roundMoney(sumLines([line]));
}

/** The total is rounded once, from the exact lines. `tax` is the remainder, so the displayed figures add up. */
export function calculateTotals({ items, discount, tax_pct }: PriceInput): Totals {
  const exactSubtotal = sumLines(items);
  const subtotal = roundMoney(exactSubtotal);
  const total = roundMoney(exactSubtotal.minus(discount).times(Big(tax_pct).plus(100)).div(100));
  return { subtotal, tax: roundMoney(Big(total).minus(subtotal).plus(discount)), total };
}

/** Returns the field that the other values put out of range. The range of a single value is its input's check. */
export function findPriceViolation(price: PriceInput): 'discount' | 'items' | null {
  if (sumLines(price.items).lt(price.discount)) return 'discount';
  const { subtotal, total } = calculateTotals(price);
  return Big(subtotal).gt(MAX_AMOUNT) || Big(total).gt(MAX_AMOUNT) ? 'items' : null;
}
