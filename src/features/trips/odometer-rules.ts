// The server's odometer rules, checked on the device so that an offline driver learns of a wrong reading at once.
import { z } from 'zod';

import type { Trip } from '@/api/types';
import { createReasonSchema } from '@/components/form/reason-field';
import { createIntegerSchema } from '@/lib/field-schemas';
import type { Formatter } from '@/lib/formatter';
import { parseDecimal } from '@/lib/parse-decimal';
import type { Catalog } from '@/locales/catalogs';

const MAX_ODOMETER_KM = 9_999_999;
const MAX_TRIP_DISTANCE_KM = 3000;

type OdometerSchema = z.ZodType<number, string>;
type RecordedReadings = Pick<Trip, 'start_odo' | 'end_odo'>;
export interface Correction {
  start_odo: number;
  end_odo: number | null;
  reason: string;
}
type CorrectionSchema = z.ZodType<Correction, Record<keyof Correction, string>>;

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

/** Checks a trip's corrected readings against each other. `end_odo` is ignored until the trip has ended. */
export function createCorrectionSchema(text: Catalog, format: Formatter, trip: RecordedReadings): CorrectionSchema {
  const hasEnded = trip.end_odo !== null;
  return z
    .object({
      start_odo: createOdometerSchema(text),
      end_odo: hasEnded ? createOdometerSchema(text) : z.string().transform(() => null),
      reason: createReasonSchema(text),
    })
    .superRefine(({ start_odo, end_odo }, context) => {
      const path = [hasEnded ? 'end_odo' : 'start_odo'];
      if (start_odo === trip.start_odo && end_odo === trip.end_odo) {
        context.addIssue({ code: 'custom', path, message: text.trips.correction.unchanged });
      } else if (typeof start_odo === 'number' && typeof end_odo === 'number') {
        const [issue] = createEndOdometerSchema(text, format, start_odo).safeParse(String(end_odo)).error?.issues ?? [];
        if (issue) context.addIssue({ code: 'custom', path, message: issue.message });
      }
    });
}

/** Returns the distance between two readings, typed or stored, or null unless they are numbers in order. */
export function calculateDistanceKm(from: string | number | null, to: string | number | null): number | null {
  const distanceKm = Number(parseDecimal(String(to)).value) - Number(parseDecimal(String(from)).value);
  return Number.isInteger(distanceKm) && distanceKm >= 0 ? distanceKm : null;
}
