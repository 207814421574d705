import type { Coordinates } from '@/device/types';

/** Four decimal places locate a vehicle to about 10 m. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}
