import { randomUUID } from 'node:crypto';

import type { Trip } from '@/api/types';
import type { NewOutboxItem, OutboxAction } from '@/outbox/outbox-item';

const TRIP_DISTANCE_KM = 300;
const PHOTO_PROBABILITY = 0.1;

/** Returns `actionCount` actions for the driver's trip at `tripIndex`: its start, entries and voids, and its end. */
export function generateTripActions(trip: Trip, tripIndex: number, actionCount: number, random: () => number) {
  const items: NewOutboxItem[] = [];
  const voidableClientIds: string[] = [];

  function addItem(action: OutboxAction) {
    const client_id = randomUUID();
    const photo_file = action.kind !== 'void' && random() < PHOTO_PROBABILITY ? `${client_id}.jpg` : null;
    items.push({ ...action, client_id, trip, photo_file, created_at: new Date().toISOString() });
    if (action.kind === 'entry') voidableClientIds.push(client_id);
  }

  function generateAction(): OutboxAction {
    const choice = random();
    const amount = `${Math.ceil(random() * 2000)}.00`;
    const entry_client_id = choice < 0.1 && voidableClientIds.pop();
    if (entry_client_id) return { kind: 'void', payload: { entry_client_id, reason: 'Wrong amount' } };
    if (choice < 0.4) return { kind: 'entry', payload: { type: 'payment', method: 'cash', amount } };
    if (choice < 0.7) return { kind: 'entry', payload: { type: 'expense', category: 'fuel', amount } };
    return { kind: 'entry', payload: { type: 'checkpoint', place: 'Dausa' } };
  }

  const startOdometer = 40_000 + tripIndex * TRIP_DISTANCE_KM;
  addItem({ kind: 'status', payload: { status: 'in_progress', odometer: startOdometer } });
  while (items.length < actionCount - 1) addItem(generateAction());
  addItem({ kind: 'status', payload: { status: 'completed', odometer: startOdometer + TRIP_DISTANCE_KM } });
  return items;
}

/** Sums the amounts of one entry type that `items` leave unvoided. */
export function sumAmounts(items: NewOutboxItem[], type: 'payment' | 'expense') {
  const voidedClientIds = items.flatMap((item) => (item.kind === 'void' ? item.payload.entry_client_id : []));
  return items
    .filter((item) => item.kind === 'entry')
    .filter((item) => item.payload.type === type && !voidedClientIds.includes(item.client_id))
    .reduce((sum, item) => sum + Number(item.payload.amount), 0)
    .toFixed(2);
}
