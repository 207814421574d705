import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Member, Trip } from '@/api/types';
import type { EntryPayload, NewOutboxItem, OutboxAction, OutboxItem } from '@/outbox/outbox-item';
import { getItemKey } from '@/outbox/outbox-storage';

let sequence = 0;

function buildItem({ id, number, driver_id, vehicle_id }: Trip, action: OutboxAction): OutboxItem {
  const item: NewOutboxItem = {
    ...action,
    client_id: randomUUID(),
    trip: { id, number, driver_id, vehicle_id },
    created_at: new Date().toISOString(),
    photo_file: null,
  };
  return { ...item, sequence: (sequence += 1), stage: 'action', state: 'pending', attempts: 0, last_error: null };
}

export function buildEntryItem(trip: Trip, payload: EntryPayload = { type: 'note', text: 'Tea break' }) {
  return buildItem(trip, { kind: 'entry', payload });
}

export function buildPaymentItem(trip: Trip, amount = '500.00') {
  return buildEntryItem(trip, { type: 'payment', amount, method: 'cash' });
}

export function buildStartItem(trip: Trip, odometer = 40_010) {
  return buildItem(trip, { kind: 'status', payload: { status: 'in_progress', odometer } });
}

export function buildEndItem(trip: Trip, odometer = 40_310) {
  return buildItem(trip, { kind: 'status', payload: { status: 'completed', odometer } });
}

export function buildVoidItem(trip: Trip, entry: { client_id: string }) {
  return buildItem(trip, { kind: 'void', payload: { entry_client_id: entry.client_id, reason: 'Wrong amount' } });
}

/** Stores `items` as an earlier run of the app would have left them. */
export function storeOutboxItems(member: Member, items: OutboxItem[]) {
  return AsyncStorage.multiSet(items.map((item) => [getItemKey(member.id, item.client_id), JSON.stringify(item)]));
}
