import { randomUUID } from 'expo-crypto';

import type { Entry, Trip } from '@/api/types';
import { useMember } from '@/session/use-session';
import { useRecentPosition } from '@/tracking/use-recent-position';

import type { EntryPayload, OutboxAction } from './outbox-item';
import { useOutbox } from './use-outbox';

export type EntryInput = Omit<EntryPayload, 'lat' | 'lng'>;

interface ReadingInput {
  odometer: number;
  /** Backdates a start or end that the office makes on the driver's behalf. */
  created_at?: string;
}

/** Each action resolves once it is stored on the phone, and rejects only if that write fails. */
export interface TripActions {
  addEntry: (input: EntryInput, photoFile?: string | null) => Promise<void>;
  startTrip: (input: ReadingInput, photoFile?: string | null) => Promise<void>;
  endTrip: (input: ReadingInput & { signature?: string }, photoFile?: string | null) => Promise<void>;
  voidEntry: (entry: Pick<Entry, 'client_id'>, reason: string) => Promise<void>;
  /** True if an entry saved now would carry the phone's position. */
  hasPosition: boolean;
}

export function useTripActions(trip: Trip): TripActions {
  const outbox = useOutbox();
  const member = useMember();
  // An office member's position says nothing about the trip.
  const position = useRecentPosition(trip.driver_id === member.id);

  function enqueue(action: OutboxAction, photoFile?: string | null, createdAt?: string): Promise<void> {
    return outbox.enqueue({
      ...action,
      client_id: randomUUID(),
      trip: { id: trip.id, number: trip.number, driver_id: trip.driver_id, vehicle_id: trip.vehicle_id },
      created_at: createdAt ?? new Date().toISOString(),
      photo_file: photoFile ?? null,
    });
  }

  return {
    addEntry: ({ created_at, ...input }, photoFile) =>
      enqueue({ kind: 'entry', payload: { ...input, ...position } }, photoFile, created_at),
    startTrip: ({ created_at, ...input }, photoFile) =>
      enqueue(
        {
          kind: 'status',
          payload: { ...input, ...position, status: 'in_progress', vehicle_id: trip.vehicle_id ?? undefined },
        },
        photoFile,
        created_at,
      ),
    endTrip: ({ created_at, ...input }, photoFile) =>
      enqueue({ kind: 'status', payload: { ...input, ...position, status: 'completed' } }, photoFile, created_at),
    voidEntry: (entry, reason) => enqueue({ kind: 'void', payload: { entry_client_id: entry.client_id, reason } }),
    hasPosition: position !== null,
  };
}
