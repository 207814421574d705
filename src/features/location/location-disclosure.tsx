import { useEffect } from 'react';

import { useActiveTrip } from '@/outbox/use-driver-trips';
import { useTracker, useTrackerState } from '@/tracking/use-tracker';

import { requestLocationWithDisclosure } from './request-location';

/** Asks for the location permission when the member's trip starts, if the system has not asked yet. */
export function LocationDisclosure(): null {
  const tracker = useTracker();
  const { isSharingEnabled, access } = useTrackerState();
  const tripId = useActiveTrip()?.id;
  const canAsk = isSharingEnabled && access === 'undetermined';

  useEffect(() => {
    if (tripId && canAsk) void requestLocationWithDisclosure(tracker);
  }, [tripId, canAsk, tracker]);

  return null;
}
