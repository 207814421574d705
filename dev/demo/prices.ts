import type { RequestBody, Schemas } from '@/api/types';

import type { Route } from './routes';

const RATES_PER_KM: Record<string, number> = { Sedan: 14, SUV: 20, Van: 28, Coach: 45 };
const DRIVER_ALLOWANCE = { description: 'Driver allowance, per day', rate: '400' };

function getDistanceRate(vehicleType: string): { description: string; rate: string } {
  return { description: `${vehicleType} with driver, per km`, rate: String(RATES_PER_KM[vehicleType]) };
}

export function buildSavedRates(): RequestBody<'post', '/saved-rates'>[] {
  return [
    ...Object.keys(RATES_PER_KM).map((type) => ({ ...getDistanceRate(type), vehicle_type: type })),
    DRIVER_ALLOWANCE,
    { description: 'Waiting, per hour', rate: '150' },
    { description: 'Night halt', rate: '300' },
  ];
}

export function buildLineItems(route: Route, vehicleType: string): Schemas['LineItem'][] {
  return [
    { ...getDistanceRate(vehicleType), qty: String(route.distanceKm) },
    { ...DRIVER_ALLOWANCE, qty: String(Math.ceil(route.durationHours / 24)) },
    ...(route.tollAmount ? [{ description: 'Tolls', qty: '1', rate: String(route.tollAmount) }] : []),
  ];
}
