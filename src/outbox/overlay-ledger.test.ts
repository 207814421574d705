import { buildEntry } from '@test/builders';
import { buildMovement } from '@test/fake-api/cash';

import { buildLedger } from './overlay-ledger';

const MEMBER_ID = 'driver';
const advance = buildMovement();

function buildUnsentEntry(overrides: Parameters<typeof buildEntry>[0]) {
  return {
    ...buildEntry({ type: 'payment', amount: '3150.00', cash_member_id: MEMBER_ID, ...overrides }),
    trip_number: 'T-0001',
  };
}

describe('buildLedger', () => {
  it('continues the running balance through pending entries', () => {
    const entries = [buildUnsentEntry({}), buildUnsentEntry({ type: 'expense', amount: '2000.00' })];

    const { rows, balance } = buildLedger(MEMBER_ID, [advance], { entries, voidedClientIds: [] });

    expect(balance).toBe('4150.00');
    expect(rows.map((row) => [row.balance, row.isPending])).toEqual([
      ['4150.00', true],
      ['6150.00', true],
      ['3000.00', false],
    ]);
  });

  it('keeps the part of the balance that comes from pages not loaded', () => {
    const movements = [buildMovement({ change: '-200.00', balance: '9800.00' })];

    expect(buildLedger(MEMBER_ID, movements, { entries: [], voidedClientIds: [] }).balance).toBe('9800.00');
  });

  it('counts once an entry that is both stored and unsent', () => {
    const entry = buildUnsentEntry({});
    const stored = buildMovement({
      type: 'payment',
      client_id: entry.client_id,
      change: '3150.00',
      balance: '3150.00',
    });

    expect(buildLedger(MEMBER_ID, [stored], { entries: [entry], voidedClientIds: [] }).balance).toBe('3150.00');
  });

  it('ignores a pending entry that moved the office’s money', () => {
    const entries = [buildUnsentEntry({ cash_member_id: null })];

    expect(buildLedger(MEMBER_ID, [], { entries, voidedClientIds: [] })).toEqual({ rows: [], balance: '0.00' });
  });

  it('takes a stored entry out of the balance while its void is pending', () => {
    const expense = buildMovement({ type: 'expense', change: '-2000.00', balance: '1000.00' });

    const { rows, balance } = buildLedger(MEMBER_ID, [expense, advance], {
      entries: [],
      voidedClientIds: [expense.client_id],
    });

    expect(balance).toBe('3000.00');
    expect(rows[0]).toMatchObject({ voided: true, isPending: true });
  });
});
