import type { ReactElement } from 'react';

import type { Trip } from '@/api/types';
import { joinDetails } from '@/lib/join-details';
import { useTimeline } from '@/outbox/use-timeline';
import { useTripOverlay } from '@/outbox/use-trip';

import { EntrySheet } from './entry-sheet';

/** Record payment for a trip from a list, whose balance does not yet include unsent payments. */
export function PaymentSheet({ trip, onClose }: { trip: Trip; onClose: () => void }): ReactElement {
  // The overlay sums the cached entries, which may be older than the list's row.
  useTimeline(trip.id);
  return (
    <EntrySheet
      trip={useTripOverlay()(trip)}
      initialType="payment"
      subtitle={joinDetails(trip.number, trip.customer.name)}
      onClose={onClose}
    />
  );
}
