import Big from 'big.js';

import type { Trip } from '@/api/types';
import type { Figure } from '@/components/figure-row';
import type { Formatter } from '@/lib/formatter';
import type { Catalog } from '@/locales/catalogs';

/** Returns the balance as users read it: an overpayment is a positive credit. */
export function describeBalance(trip: Trip, { trips: { money } }: Catalog, format: Formatter): Figure {
  const balance = Big(trip.balance_due);
  if (balance.lt(0)) return { label: money.credit, value: format.money(balance.abs()), color: 'info' };
  return { label: money.balanceDue, value: format.money(balance) };
}
