import Big from 'big.js';

import type { Schemas } from '@/api/types';

type Movement = Schemas['CashMovement'];
type UnsentEntry = Schemas['Entry'] & { trip_number: string };

export type LedgerRow = Movement & { isPending: boolean };

export interface Ledger {
  /** Newest first, with pending entries on top. */
  rows: LedgerRow[];
  balance: string;
}

interface UnsentActions {
  entries: readonly UnsentEntry[];
  voidedClientIds: readonly string[];
}

function convertToMovements(entry: UnsentEntry): Omit<Movement, 'balance'>[] {
  const { type, amount } = entry;
  if (!amount || (type !== 'payment' && type !== 'expense' && type !== 'refund')) return [];
  return [
    {
      id: entry.client_id,
      client_id: entry.client_id,
      type,
      change: (type === 'payment' ? Big(amount) : Big(amount).neg()).toFixed(2),
      category: entry.category ?? undefined,
      trip_id: entry.trip_id,
      trip_number: entry.trip_number,
      note: '',
      created_at: entry.created_at,
      voided: entry.voided,
    },
  ];
}

function getCountedChange(movement: Pick<Movement, 'change' | 'voided'>): Big {
  return Big(movement.voided ? 0 : movement.change);
}

/** Applies the entries and voids that wait in the outbox to the loaded `movements` (newest first) of a member. */
export function buildLedger(memberId: string, movements: readonly Movement[], unsent: UnsentActions): Ledger {
  // An entry whose response was lost is both stored and unsent.
  const storedClientIds = new Set(movements.map((movement) => movement.client_id));
  const pendingMovements = unsent.entries
    .filter((entry) => entry.cash_member_id === memberId && !storedClientIds.has(entry.client_id))
    .flatMap(convertToMovements);

  const oldest = movements.at(-1);
  let balance = oldest ? Big(oldest.balance).minus(getCountedChange(oldest)) : Big(0);
  const rows = [...[...movements].reverse(), ...pendingMovements].map((movement) => {
    const hasPendingVoid = !movement.voided && unsent.voidedClientIds.includes(movement.client_id);
    const voided = movement.voided || hasPendingVoid;
    balance = balance.plus(getCountedChange({ change: movement.change, voided }));
    const isPending = hasPendingVoid || !storedClientIds.has(movement.client_id);
    return { ...movement, voided, isPending, balance: balance.toFixed(2) };
  });
  return { rows: rows.reverse(), balance: balance.toFixed(2) };
}
