import { randomUUID } from 'node:crypto';

import type { Entry, RequestBody, Trip } from '@/api/types';

import type { User } from './accounts';

export type StatusChange = Omit<RequestBody<'post', '/trips/{id}/status'>, 'client_id'>;
export type EntryInput = Omit<RequestBody<'post', '/trips/{id}/entries'>, 'client_id'>;

const HOUR_MS = 3_600_000;

/** Returns the RFC 3339 instant `hourCount` hours after `instant`. */
export function addHours(instant: string | number, hourCount: number): string {
  return new Date(new Date(instant).getTime() + hourCount * HOUR_MS).toISOString();
}

export function changeStatus({ api }: User, { id }: { id: string }, change: StatusChange): Promise<Trip> {
  return api.post('/trips/{id}/status', { path: { id }, body: { ...change, client_id: randomUUID() } });
}

export function addEntry({ api }: User, { id }: { id: string }, entry: EntryInput): Promise<Entry> {
  return api.post('/trips/{id}/entries', { path: { id }, body: { ...entry, client_id: randomUUID() } });
}
