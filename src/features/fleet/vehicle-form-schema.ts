import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { createIntegerSchema, createTextSchema } from '@/lib/field-schemas';
import type { Catalog } from '@/locales/catalogs';

import type { VEHICLE_DOCUMENT_FIELDS } from './document-expiry';

type DocumentValues = Record<(typeof VEHICLE_DOCUMENT_FIELDS)[number], string | null>;

export interface VehicleFormValues extends DocumentValues {
  reg_no: string;
  type: string;
  seats: string;
  odometer_km: string;
  active: boolean;
}

export type VehicleFields = Pick<Schemas['Vehicle'], keyof VehicleFormValues>;

export function createVehicleSchema(text: Catalog): z.ZodType<VehicleFields, VehicleFormValues> {
  const labels = text.fleet.vehicles;
  return z.object({
    reg_no: createTextSchema(text, { required: labels.regNoRequired, maxLength: 20 }),
    type: createTextSchema(text, { required: labels.typeRequired, maxLength: 60 }),
    seats: createIntegerSchema(text, { required: labels.seatsRequired, max: 200 }),
    odometer_km: createIntegerSchema(text, { required: labels.odometerRequired, max: 9_999_999, allowsZero: true }),
    active: z.boolean(),
    insurance_expiry: z.string().nullable(),
    permit_expiry: z.string().nullable(),
    fitness_expiry: z.string().nullable(),
    pollution_expiry: z.string().nullable(),
  });
}

export function toVehicleFormValues(vehicle?: Schemas['Vehicle']): VehicleFormValues {
  return {
    reg_no: vehicle?.reg_no ?? '',
    type: vehicle?.type ?? '',
    seats: String(vehicle?.seats ?? ''),
    odometer_km: String(vehicle?.odometer_km ?? ''),
    active: vehicle?.active ?? true,
    insurance_expiry: vehicle?.insurance_expiry ?? null,
    permit_expiry: vehicle?.permit_expiry ?? null,
    fitness_expiry: vehicle?.fitness_expiry ?? null,
    pollution_expiry: vehicle?.pollution_expiry ?? null,
  };
}
