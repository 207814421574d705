import type { LocationAdapter, LocationFix } from '@/device/types';

import { getSetting, setSetting } from './settings';

/** Where the demo's live trip to Agra has reached, so that its trail continues without a jump. */
const ORIGIN = { lat: 27.0468, lng: 76.9312 };
const METERS_PER_DEGREE = 100_000;
const FIX_INTERVAL_MS = 1000;
/** Faster than any car, so that a trail appears within seconds. */
const METERS_PER_FIX = 250;

export interface SimulatedLocation extends LocationAdapter {
  /** Sets the receiver of fixes, as defining the location task does on a phone. */
  setTask: (handleFixes: (fixes: LocationFix[]) => Promise<void>) => void;
  setDriving: (isDriving: boolean) => void;
}

/** A GPS receiver on a winding road east of Jaipur. */
export function createSimulatedLocation(): SimulatedLocation {
  let handleFixes: ((fixes: LocationFix[]) => Promise<void>) | undefined;
  let isDriving = false;
  let timer: ReturnType<typeof setInterval> | undefined;

  function getFix(): LocationFix {
    const degrees = Number(getSetting('driven-meters')) / METERS_PER_DEGREE;
    return {
      lat: ORIGIN.lat + degrees * 0.15 + Math.sin(degrees * 300) * 0.002,
      lng: ORIGIN.lng + degrees,
      speedKmh: isDriving ? 60 : 0,
      timestampMs: Date.now(),
    };
  }

  function deliverFix(): void {
    if (isDriving) setSetting('driven-meters', String(Number(getSetting('driven-meters')) + METERS_PER_FIX));
    void handleFixes?.([getFix()]);
  }

  return {
    setTask: (handler) => {
      handleFixes = handler;
    },
    setDriving: (value) => {
      isDriving = value;
    },
    getAccess: async () => getSetting('location-access'),
    requestPermission: async () => setSetting('location-access', 'granted'),
    getRecentFix: async () => getFix(),
    startUpdates: async () => {
      timer ??= setInterval(deliverFix, FIX_INTERVAL_MS);
    },
    stopUpdates: async () => {
      clearInterval(timer);
      timer = undefined;
    },
  };
}
