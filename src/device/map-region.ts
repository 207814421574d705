import type { Coordinates } from './types';

const MIN_SPAN_DEGREES = 0.02;
const MARGIN_FACTOR = 1.5;

export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

/** Returns the region that shows all of `points`, which must not be empty, with a margin. */
export function calculateRegion(points: Coordinates[]): MapRegion {
  const [latitude, latitudeDelta] = calculateAxis(points.map((point) => point.lat));
  const [longitude, longitudeDelta] = calculateAxis(points.map((point) => point.lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

function calculateAxis(values: number[]): [center: number, span: number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return [(min + max) / 2, Math.max((max - min) * MARGIN_FACTOR, MIN_SPAN_DEGREES)];
}
