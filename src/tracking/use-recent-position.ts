import { useEffect, useState } from 'react';

import { useDevice } from '@/device/context';
import type { Coordinates, LocationFix } from '@/device/types';
import { useNow } from '@/hooks/use-now';

import { isSharingLocation } from './tracker';
import { useTrackerState } from './use-tracker';

const REFRESH_INTERVAL_MS = 30_000;
const MAX_FIX_AGE_MS = 120_000;

/** Returns the phone's position if a recent one is at hand. The request runs in the background and may never end. */
export function useRecentPosition(isEnabled: boolean): Coordinates | null {
  const { location } = useDevice();
  const isActive = isSharingLocation(useTrackerState()) && isEnabled;
  const [fix, setFix] = useState<LocationFix | null>(null);
  const nowMs = useNow();

  useEffect(() => {
    if (!isActive) return undefined;
    const requestFix = (): void => {
      location.getRecentFix(REFRESH_INTERVAL_MS).then(setFix, () => setFix(null));
    };
    requestFix();
    const timer = setInterval(requestFix, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, location]);

  return isActive && fix && nowMs - fix.timestampMs <= MAX_FIX_AGE_MS ? { lat: fix.lat, lng: fix.lng } : null;
}
