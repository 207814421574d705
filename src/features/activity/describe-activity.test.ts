import { createFormatter } from '@/lib/formatter';
import { en } from '@/locales/en';
import { buildActivity } from '@test/fake-api/reports';

import { describeActivity } from './describe-activity';
import type { Activity } from './diff';

const format = createFormatter({ currency: 'INR', timeZone: 'Asia/Kolkata', text: en });

type Case = [Activity['entity'], Activity['action'], Record<string, unknown>, string];

const CASES: Case[] = [
  ['organization', 'create', {}, 'Meera created X'],
  ['organization', 'update', { name: 'X' }, 'Meera changed the organization’s settings'],
  ['member', 'create', { status: 'invited' }, 'Meera invited X'],
  ['member', 'create', { status: 'active' }, 'Meera added X to the team'],
  ['member', 'update', { role: 'admin' }, 'Meera changed the details of X'],
  ['member', 'status', { status: 'deactivated' }, 'Meera deactivated X'],
  ['member', 'status', { status: 'active' }, 'Meera reactivated X'],
  ['member', 'delete', {}, 'Meera revoked the invitation of X'],
  ['customer', 'create', { archived: false }, 'Meera added the customer X'],
  ['customer', 'update', { phone: '1' }, 'Meera edited the customer X'],
  ['customer', 'update', { archived: true }, 'Meera archived the customer X'],
  ['customer', 'update', { archived: false }, 'Meera restored the customer X'],
  ['vehicle', 'create', { active: true }, 'Meera added the vehicle X'],
  ['vehicle', 'update', { odometer_km: 1 }, 'Meera updated the vehicle X'],
  ['vehicle', 'update', { active: false }, 'Meera deactivated the vehicle X'],
  ['rate', 'create', {}, 'Meera saved the rate “X”'],
  ['rate', 'delete', {}, 'Meera deleted the rate “X”'],
  ['quotation', 'create', {}, 'Meera drafted quotation X'],
  ['quotation', 'update', { total: '1.00' }, 'Meera edited quotation X'],
  ['quotation', 'status', { status: 'converted' }, 'Meera converted quotation X to a booking'],
  ['quotation', 'status', { status: 'expired' }, 'Quotation X expired'],
  ['trip', 'create', { status: 'scheduled' }, 'Meera booked X'],
  ['trip', 'update', { pickup: 'Amer' }, 'Meera edited X'],
  ['trip', 'update', { driver_id: 'id' }, 'Meera changed the assignment of X'],
  ['trip', 'update', { agreed_amount: '3780.00' }, 'Meera changed the price of X'],
  ['trip', 'update', { end_odo: 40310 }, 'Meera corrected the odometer of X'],
  ['trip', 'status', { status: 'in_progress', start_odo: 40010 }, 'Meera started X'],
  ['trip', 'status', { status: 'cancelled', agreed_amount: '300.00' }, 'Meera cancelled X'],
  ['entry', 'create', { type: 'expense', amount: '2000.00' }, 'Meera recorded an expense of ₹2,000 on X'],
  ['entry', 'create', { type: 'checkpoint' }, 'Meera recorded a checkpoint on X'],
  ['entry', 'update', { photo_key: 'key.jpg' }, 'Meera attached a photo on X'],
  ['entry', 'void', { type: 'refund', amount: '700.50' }, 'Meera voided a refund of ₹700.50 on X'],
  ['entry', 'reject', { type: 'payment', amount: '3150.00' }, 'Meera could not record a payment of ₹3,150 on X'],
  ['entry', 'reject', { type: 'note', void_reason: 'Wrong trip' }, 'Meera could not void a note on X'],
  ['entry', 'reject', { type: 'status', status: 'in_progress' }, 'Meera could not start X'],
  [
    'cash_transfer',
    'create',
    { member: 'X', type: 'driver_advance', amount: '3000.00' },
    'Meera gave X an advance of ₹3,000',
  ],
  [
    'cash_transfer',
    'create',
    { member: 'X', type: 'adjustment', amount: '50.00' },
    'Meera adjusted the cash of X by +₹50',
  ],
  [
    'cash_transfer',
    'void',
    { member: 'X', type: 'handover', amount: '400.00' },
    'Meera voided a handover of ₹400 from X',
  ],
  ['invoice', 'create', {}, 'Meera issued invoice X'],
  ['invoice', 'void', {}, 'Meera issued a credit note for invoice X'],
];

describe('describeActivity', () => {
  it.each(CASES)('describes %s %s with %j', (entity, action, after, expected) => {
    expect(describeActivity(buildActivity({ entity, action, after, entity_label: 'X' }), en, format)).toBe(expected);
  });

  it.each([
    ['status', { status: 'active' }, 'Meera joined the team'],
    ['update', { phone: '1' }, 'Meera changed their own details'],
    ['delete', {}, 'A member deleted their account'],
  ] as const)('describes a member’s own %s', (action, after, expected) => {
    const activity = buildActivity({
      entity: 'member',
      action,
      after,
      actor_id: 'id',
      entity_id: 'id',
      entity_label: 'Meera',
    });

    expect(describeActivity(activity, en, format)).toBe(expected);
  });
});
