import { randomUUID } from 'node:crypto';

import Big from 'big.js';

import type { Schemas } from '@/api/types';

import { createPage, type FakeApi } from '.';

type Movement = Schemas['CashMovement'];

/** An advance of 3000.00 into an empty ledger. */
export function buildMovement(overrides: Partial<Movement> = {}): Movement {
  return {
    id: randomUUID(),
    client_id: randomUUID(),
    type: 'driver_advance',
    change: '3000.00',
    balance: '3000.00',
    note: '',
    created_at: new Date().toISOString(),
    voided: false,
    ...overrides,
  };
}

export function buildCashBalance(overrides: Partial<Schemas['CashBalance']> = {}): Schemas['CashBalance'] {
  return { member_id: randomUUID(), name: 'Ramesh Yadav', phone: '', status: 'active', balance: '0.00', ...overrides };
}

/** Serves one driver's ledger, with `movements` oldest first, and the transfers that change it. */
export function installCashLedger(api: FakeApi, member: Schemas['CashBalance'], movements: Movement[] = []) {
  const toTransfer = (movement: Movement): Schemas['CashTransfer'] => ({
    ...movement,
    member_id: member.member_id,
    type: movement.type as Schemas['CashTransfer']['type'],
    amount: movement.change,
    void_reason: movement.void_reason ?? null,
  });

  api.on('get', '/cash', () => ({ held_amount: '0.00', owed_amount: '0.00', members: [member] }));
  api.on('get', '/cash/members/{id}/ledger', () => {
    let balance = Big(0);
    const rows = movements.map((movement) => {
      balance = balance.plus(movement.voided ? 0 : movement.change);
      return { ...movement, balance: balance.toFixed(2) };
    });
    return createPage(rows.reverse());
  });
  api.on('post', '/cash/transfers', ({ body: { client_id, type, amount, note = '' } }) => {
    const change = Big(amount)
      .times(type === 'handover' ? -1 : 1)
      .toFixed(2);
    const movement = buildMovement({ client_id, type, change, note });
    if (!movements.some((stored) => stored.client_id === client_id)) movements.push(movement);
    return toTransfer(movement);
  });
  api.on('post', '/cash/transfers/{id}/void', ({ path, body }) =>
    toTransfer(
      Object.assign(
        movements.find(({ id }) => id === path.id)!,
        { voided: true, void_reason: body.reason },
      ),
    ),
  );
}
