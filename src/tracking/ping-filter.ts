import type { Coordinates, LocationFix } from '@/device/types';

const PING_INTERVAL_MS = 60_000;
const PING_DISTANCE_METERS = 200;
const EARTH_RADIUS_METERS = 6_371_000;

/** True for the first fix, and for each fix at least 60 s or 200 m from the last ping. */
export function shouldSendPing(lastPing: LocationFix | null, fix: LocationFix): boolean {
  if (!lastPing) return true;
  // The absolute value keeps pings coming after the phone's clock is set back.
  return (
    Math.abs(fix.timestampMs - lastPing.timestampMs) >= PING_INTERVAL_MS ||
    calculateDistanceMeters(lastPing, fix) >= PING_DISTANCE_METERS
  );
}

export function selectPings(lastPing: LocationFix | null, fixes: LocationFix[]): LocationFix[] {
  const pings: LocationFix[] = [];
  for (const fix of fixes) {
    if (shouldSendPing(pings.at(-1) ?? lastPing, fix)) pings.push(fix);
  }
  return pings;
}

/** The equirectangular approximation, which is accurate at the distances compared here. */
function calculateDistanceMeters(from: Coordinates, to: Coordinates): number {
  const radiansPerDegree = Math.PI / 180;
  const east = (to.lng - from.lng) * Math.cos(from.lat * radiansPerDegree);
  return Math.hypot(east, to.lat - from.lat) * radiansPerDegree * EARTH_RADIUS_METERS;
}
