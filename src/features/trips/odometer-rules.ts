// The server's odometer rules, checked on the device so that an offline driver learns of a wrong reading at once.
import type { z } from 'zod';

import type { Trip } from '@/api/types';
import { createIntegerSchema } from '@/lib/field-schemas';
import type { Formatter } from '@/lib/formatter';
import { parseDecimal } from '@/lib/parse-decimal';
import type { Catalog } from '@/locales/catalogs';

const MAX_ODOMETER_KM = 9_999_999;
const MAX_TRIP_DISTANCE_KM = 3000;

type OdometerSchema = z.ZodType<number, string>;
export type OdometerReading = 'start' | 'end';

export function createOdometerSchema(text: Catalog): OdometerSchema {
  return createIntegerSchema(text, { required: text.trips.odometer.required, max: MAX_ODOMETER_KM, allowsZero: true });
}

export function createStartOdometerSchema(text: Catalog, format: Formatter, vehicleOdometerKm: number): OdometerSchema {
  return createOdometerSchema(text).refine(
    (odometerKm) => odometerKm >= vehicleOdometerKm,
    text.trips.odometer.belowVehicle(format.distance(vehicleOdometerKm)),
  );
}

/** Checks a reading taken during or at the end of a trip. */
export function createEndOdometerSchema(text: Catalog, format: Formatter, startOdometerKm: number): OdometerSchema {
  const messages = text.trips.odometer;
  return createOdometerSchema(text)
    .refine((odometerKm) => odometerKm >= startOdometerKm, messages.belowStart(format.distance(startOdometerKm)))
    .refine(
      (odometerKm) => odometerKm - startOdometerKm <= MAX_TRIP_DISTANCE_KM,
      messages.tooFar(format.distance(MAX_TRIP_DISTANCE_KM)),
    );
}

/** Checks a corrected start reading of a trip that has ended. */
function createCorrectedStartSchema(text: Catalog, format: Formatter, endOdometerKm: number): OdometerSchema {
  const messages = text.trips.odometer;
  return createOdometerSchema(text)
    .refine((odometerKm) => odometerKm <= endOdometerKm, messages.aboveEnd(format.distance(endOdometerKm)))
    .refine(
      (odometerKm) => endOdometerKm - odometerKm <= MAX_TRIP_DISTANCE_KM,
      messages.tooFar(format.distance(MAX_TRIP_DISTANCE_KM)),
    );
}

/** Checks the value that replaces the trip's `reading` against its other reading. */
export function createCorrectionSchema(
  text: Catalog,
  format: Formatter,
  trip: Pick<Trip, 'start_odo' | 'end_odo'>,
  reading: OdometerReading,
): OdometerSchema {
  const startSchema =
    trip.end_odo === null ? createOdometerSchema(text) : createCorrectedStartSchema(text, format, trip.end_odo);
  const schema = reading === 'start' ? startSchema : createEndOdometerSchema(text, format, trip.start_odo ?? 0);
  return schema.refine((odometerKm) => odometerKm !== trip[`${reading}_odo`], text.trips.correction.unchanged);
}

/** Returns the distance between two readings, typed or stored, or null unless they are numbers in order. */
export function calculateDistanceKm(from: string | number | null, to: string | number | null): number | null {
  const distanceKm = Number(parseDecimal(String(to)).value) - Number(parseDecimal(String(from)).value);
  return Number.isInteger(distanceKm) && distanceKm >= 0 ? distanceKm : null;
}
