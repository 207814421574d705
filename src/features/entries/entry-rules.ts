import Big from 'big.js';

import type { Entry, Member, Trip } from '@/api/types';
import { hasAccess } from '@/navigation/access';
import type { TimelineEntry } from '@/outbox/use-timeline';

/** The types that a member adds. The server writes the others. */
export type AddedEntryType = 'checkpoint' | 'expense' | 'payment' | 'refund' | 'note' | 'odometer' | 'photo';

const SERVER_ENTRY_TYPES: Entry['type'][] = ['status', 'price_change', 'odometer_correction'];

export function canAddEntry(type: AddedEntryType, trip: Trip, member: Member): boolean {
  if (trip.status === 'closed') return false;
  if (type === 'refund') return hasAccess(member, 'office') && Big(trip.paid_amount).gt(0);
  if (type === 'checkpoint' || type === 'odometer') {
    return trip.status === 'in_progress' || (trip.status === 'completed' && hasAccess(member, 'office'));
  }
  if (hasAccess(member, 'office') || trip.status === 'in_progress') return true;
  return type === 'note' && (trip.status === 'scheduled' || trip.status === 'completed');
}

export function canVoidEntry(entry: TimelineEntry, trip: Trip, member: Member): boolean {
  if (entry.voided || entry.sync === 'rejected' || SERVER_ENTRY_TYPES.includes(entry.type)) return false;
  if (trip.status === 'closed') return false;
  return hasAccess(member, 'office') || (entry.author_id === member.id && trip.status !== 'cancelled');
}

/** Reports whether voiding `entry` would leave the trip's refunds above its payments. */
export function isRefundedPayment(entry: Entry, trip: Trip): boolean {
  return entry.type === 'payment' && Big(entry.amount ?? 0).gt(trip.paid_amount);
}
