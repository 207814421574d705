import type { Trip } from '@/api/types';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/theme/use-colors';

export type TripStatus = Trip['status'];

export const TRIP_STATUSES = [
  'unassigned',
  'scheduled',
  'in_progress',
  'completed',
  'closed',
  'cancelled',
] as const satisfies TripStatus[];

export const TRIP_STATUS_STYLES: Record<TripStatus, { tone: Tone; icon: IconName }> = {
  unassigned: { tone: 'warning', icon: 'person-search' },
  scheduled: { tone: 'info', icon: 'event' },
  in_progress: { tone: 'success', icon: 'navigation' },
  completed: { tone: 'primary', icon: 'check-circle' },
  closed: { tone: 'muted', icon: 'lock' },
  cancelled: { tone: 'error', icon: 'block' },
};

export function isOverdue(trip: Pick<Trip, 'status' | 'end_at'>, nowMs: number): boolean {
  return trip.status === 'in_progress' && Date.parse(trip.end_at) < nowMs;
}
