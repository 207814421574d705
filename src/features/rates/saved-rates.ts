import Big from 'big.js';

import type { Schemas } from '@/api/types';
import { parseDecimal } from '@/lib/parse-decimal';

type SavedRate = Schemas['SavedRate'];

function isSameText(left: string, right: string): boolean {
  return left.trim().toLowerCase() === right.trim().toLowerCase();
}

/** Reports whether `line`, as typed, has the description and rate of `savedRate`. */
export function isSameRate(line: { description: string; rate: string }, savedRate: SavedRate): boolean {
  const rate = parseDecimal(line.rate).value;
  return rate !== undefined && Big(rate).eq(savedRate.rate) && isSameText(line.description, savedRate.description);
}

/** Returns the rates of `vehicleType`, then those for any vehicle. A blank `vehicleType` matches every rate. */
export function selectRatesForVehicle(savedRates: readonly SavedRate[], vehicleType: string): SavedRate[] {
  if (vehicleType.trim() === '') return [...savedRates];
  return [
    ...savedRates.filter((rate) => rate.vehicle_type && isSameText(rate.vehicle_type, vehicleType)),
    ...savedRates.filter((rate) => !rate.vehicle_type),
  ];
}
