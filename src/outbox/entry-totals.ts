import Big from 'big.js';

import type { Entry, Trip } from '@/api/types';

type Totals = Pick<Trip, 'paid_amount' | 'expense_amount'>;

const ZERO_TOTALS: Totals = { paid_amount: '0', expense_amount: '0' };

/** Adds the entries that are not voided to `initial`, as the server does. */
export function calculateEntryTotals(entries: Entry[], initial: Totals = ZERO_TOTALS): Totals {
  const sumAmounts = (type: Entry['type']): Big =>
    entries.reduce((sum, entry) => (entry.type === type && !entry.voided ? sum.plus(entry.amount ?? 0) : sum), Big(0));
  return {
    paid_amount: sumAmounts('payment').minus(sumAmounts('refund')).plus(initial.paid_amount).toFixed(2),
    expense_amount: sumAmounts('expense').plus(initial.expense_amount).toFixed(2),
  };
}

/** Returns `trip` with `totals` and the balance that follows from them. */
export function applyTotals(trip: Trip, totals: Totals): Trip {
  const balanceDue = Big(trip.balance_due).plus(trip.paid_amount).minus(totals.paid_amount);
  return { ...trip, ...totals, balance_due: balanceDue.toFixed(2) };
}
