import Big from 'big.js';

import type { Trip } from '@/api/types';

export function hasNotStarted({ status }: Trip): boolean {
  return status === 'unassigned' || status === 'scheduled';
}

export function canEdit({ status }: Trip): boolean {
  return status !== 'closed' && status !== 'cancelled';
}

export function canReprice(trip: Trip): boolean {
  return canEdit(trip) && !trip.invoice_id;
}

export function canCancel(trip: Trip): boolean {
  return hasNotStarted(trip) || trip.status === 'completed';
}

export function canCorrectOdometer({ status }: Trip): boolean {
  return status === 'in_progress' || status === 'completed';
}

/** Reports whether the trip ended before `end_at`, until when it still blocks its driver and vehicle. */
export function hasEndedEarly(trip: Trip): boolean {
  return trip.ended_at !== null && Date.parse(trip.ended_at) < Date.parse(trip.end_at);
}

/** What the trip earns once its balance is collected. */
export function calculateMargin(trip: Trip): Big {
  return Big(trip.agreed_amount).minus(trip.written_off_amount).minus(trip.expense_amount);
}
