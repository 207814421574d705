import { z } from 'zod';

import type { ConnectionFailure } from '@/api/errors';
import type { ErrorCode, Problem, RequestBody } from '@/api/types';

export type EntryPayload = Omit<RequestBody<'post', '/trips/{id}/entries'>, 'client_id'>;
export type StatusPayload = Omit<RequestBody<'post', '/trips/{id}/status'>, 'client_id'>;

export type OutboxAction =
  | { kind: 'entry'; payload: EntryPayload }
  | { kind: 'status'; payload: StatusPayload }
  | { kind: 'void'; payload: { entry_client_id: string; reason: string } };

/** Why the last attempt failed. */
export type OutboxError = Problem | ConnectionFailure | 'photo_missing';

export type NewOutboxItem = OutboxAction & {
  client_id: string;
  /** Enough of the trip to describe the item after the member has lost access to the trip. */
  trip: { id: string; number: string; driver_id: string | null; vehicle_id: string | null };
  created_at: string;
  photo_file: string | null;
};

/** One user action. An action with a photo stays in the outbox, at stage `photo`, until the photo is uploaded too. */
export type OutboxItem = NewOutboxItem & {
  sequence: number;
  stage: 'action' | 'photo';
  state: 'pending' | 'rejected';
  attempts: number;
  last_error: OutboxError | null;
};

const amountSchema = z.string().regex(/^\d+(\.\d+)?$/);

const actionSchema = z.discriminatedUnion('kind', [
  z.looseObject({
    kind: z.literal('entry'),
    payload: z.looseObject({ type: z.string(), amount: amountSchema.nullish() }),
  }),
  z.looseObject({ kind: z.literal('status'), payload: z.looseObject({ status: z.string() }) }),
  z.looseObject({ kind: z.literal('void'), payload: z.object({ entry_client_id: z.string(), reason: z.string() }) }),
]);

/** Checks what the app itself relies on. The server validates the rest of the payload. */
export const outboxItemSchema = z
  .looseObject({
    client_id: z.string(),
    trip: z.looseObject({ id: z.string(), number: z.string() }),
    created_at: z.iso.datetime({ offset: true }),
    photo_file: z.string().nullable(),
    sequence: z.number(),
    stage: z.enum(['action', 'photo']),
    state: z.enum(['pending', 'rejected']),
    attempts: z.number(),
  })
  .and(actionSchema)
  .transform((item) => item as OutboxItem);

/** After these rejections no retry can succeed, and the server records what it refused for the office. */
const TRIP_LOST_CODES: ErrorCode[] = [
  'trip_cancelled',
  'trip_closed',
  'trip_ended',
  'trip_reassigned',
  'trip_unassigned',
];

export function getProblem({ last_error }: OutboxItem): Problem | null {
  return typeof last_error === 'object' ? last_error : null;
}

/** True for a rejected item that an edit or a retry can still make succeed. */
function isRecoverable(item: OutboxItem): boolean {
  return item.state === 'rejected' && !TRIP_LOST_CODES.some((code) => code === getProblem(item)?.code);
}

/** True for a start that the server has not acknowledged. */
export function isUnsentStart(item: OutboxItem): boolean {
  return item.stage === 'action' && item.kind === 'status' && item.payload.status === 'in_progress';
}

/** The trip's later items wait for a rejected start that is recoverable. */
export function isBlockingStart(item: OutboxItem): boolean {
  return isUnsentStart(item) && isRecoverable(item);
}

export function isVoidOf(item: OutboxItem, entryClientId: string): boolean {
  return item.kind === 'void' && item.payload.entry_client_id === entryClientId;
}

/** Returns the earlier item that has to reach the server before `item` can be sent. */
export function findBlockingItem(items: OutboxItem[], item: OutboxItem): OutboxItem | undefined {
  if (item.stage === 'photo') return undefined;
  return items.find(
    (earlier) =>
      earlier.sequence < item.sequence &&
      earlier.trip.id === item.trip.id &&
      earlier.stage === 'action' &&
      (isBlockingStart(earlier) || (isRecoverable(earlier) && isVoidOf(item, earlier.client_id))),
  );
}

/** Actions go out in the order that they were made. */
export function findNextAction(items: OutboxItem[]): OutboxItem | undefined {
  return items.find((item) => item.stage === 'action' && item.state === 'pending' && !findBlockingItem(items, item));
}

/** Photos take turns, so that one that keeps failing delays no other. */
export function findNextPhoto(items: OutboxItem[]): OutboxItem | undefined {
  const photos = items.filter((item) => item.stage === 'photo' && item.state === 'pending');
  return photos.sort((a, b) => a.attempts - b.attempts)[0];
}
