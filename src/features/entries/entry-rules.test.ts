import { buildEntry, buildMember, buildTrip } from '@test/builders';

import { canAddEntry, canVoidEntry } from './entry-rules';

const members = { driver: buildMember({ role: 'driver' }), admin: buildMember({ role: 'admin' }) };
const ENTRY_TYPES = ['checkpoint', 'expense', 'payment', 'refund', 'note', 'odometer', 'photo'] as const;

it.each([
  ['driver', 'scheduled', ['note']],
  ['driver', 'in_progress', ['checkpoint', 'expense', 'payment', 'note', 'odometer', 'photo']],
  ['driver', 'completed', ['note']],
  ['driver', 'cancelled', []],
  ['admin', 'unassigned', ['expense', 'payment', 'refund', 'note', 'photo']],
  ['admin', 'completed', ENTRY_TYPES],
  ['admin', 'closed', []],
] as const)('offers the %s of a %s trip %j', (role, status, expected) => {
  const trip = buildTrip({ status, paid_amount: '100.00' });

  expect(ENTRY_TYPES.filter((type) => canAddEntry(type, trip, members[role]))).toEqual(expected);
});

it.each([
  ['a driver’s own entry', 'driver', 'in_progress', { author_id: members.driver.id }, true],
  ['another member’s entry, for a driver', 'driver', 'in_progress', {}, false],
  ['a driver’s own entry on a cancelled trip', 'driver', 'cancelled', { author_id: members.driver.id }, false],
  ['another member’s entry, for the office', 'admin', 'completed', {}, true],
  ['a status entry', 'admin', 'in_progress', { type: 'status' }, false],
  ['a voided entry', 'admin', 'in_progress', { voided: true }, false],
  ['an entry of a closed trip', 'admin', 'closed', {}, false],
] as const)('decides whether %s can be voided', (_, role, status, overrides, expected) => {
  const entry = { ...buildEntry(overrides), sync: 'synced', outboxItem: null, photoFile: null } as const;

  expect(canVoidEntry(entry, buildTrip({ status }), members[role])).toBe(expected);
});
