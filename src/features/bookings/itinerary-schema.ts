import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { createIntegerSchema, createTextSchema } from '@/lib/field-schemas';
import type { Catalog } from '@/locales/catalogs';

const MAX_PLACE_LENGTH = 200;
const MAX_VEHICLE_TYPE_LENGTH = 60;
const MAX_PAX = 999;
const MAX_DURATION_DAYS = 366;
const HOUR_MS = 3_600_000;
const DEFAULT_DURATION_MS = 8 * HOUR_MS;

/** The journey that a quotation offers and a trip carries out. */
export interface Itinerary {
  customer: Schemas['Contact'];
  pickup: string;
  drop: string;
  start_at: string;
  end_at: string;
  vehicle_type: string;
  pax: number;
}

export interface ItineraryValues {
  customer: Schemas['Contact'] | null;
  pickup: string;
  drop: string;
  start_at: string | null;
  end_at: string | null;
  vehicle_type: string;
  pax: string;
}

export const EMPTY_ITINERARY: ItineraryValues = {
  customer: null,
  pickup: '',
  drop: '',
  start_at: null,
  end_at: null,
  vehicle_type: '',
  pax: '',
};

export function createVehicleTypeSchema(text: Catalog): z.ZodType<string, string> {
  return createTextSchema(text, { maxLength: MAX_VEHICLE_TYPE_LENGTH });
}

export function createItinerarySchema(text: Catalog): z.ZodType<Itinerary, ItineraryValues> {
  const messages = text.bookings.validation;
  const contactShape = { id: z.string(), name: z.string(), phone: z.string() };
  return z
    .object({
      customer: z.object(contactShape).nullable().pipe(z.object(contactShape, text.customers.required)),
      pickup: createTextSchema(text, { required: messages.pickupRequired, maxLength: MAX_PLACE_LENGTH }),
      drop: createTextSchema(text, { required: messages.dropRequired, maxLength: MAX_PLACE_LENGTH }),
      start_at: z.string().nullable().pipe(z.string(messages.startRequired)),
      end_at: z.string().nullable().pipe(z.string(messages.endRequired)),
      vehicle_type: createVehicleTypeSchema(text),
      pax: createIntegerSchema(text, { required: messages.paxRequired, max: MAX_PAX }),
    })
    .superRefine(({ start_at, end_at }, context) => {
      const rejectEnd = (message: string): void => context.addIssue({ code: 'custom', path: ['end_at'], message });
      const durationMs = Date.parse(end_at) - Date.parse(start_at);
      if (durationMs <= 0) rejectEnd(messages.endBeforeStart);
      if (durationMs > MAX_DURATION_DAYS * 24 * HOUR_MS) rejectEnd(messages.tooLong);
    });
}

export function toContact({ id, name, phone }: Schemas['Contact']): Schemas['Contact'] {
  return { id, name, phone };
}

export function toItineraryValues(itinerary: Itinerary): ItineraryValues {
  const { customer, pickup, drop, start_at, end_at, vehicle_type, pax } = itinerary;
  return { customer, pickup, drop, start_at, end_at, vehicle_type, pax: String(pax) };
}

/** Replaces the chosen customer with the `customer_id` that the API takes. */
export function toRequestBody<Values extends Itinerary>({
  customer,
  ...fields
}: Values): Omit<Values, 'customer'> & { customer_id: string } {
  return { ...fields, customer_id: customer.id };
}

/** Returns the end that keeps the duration of `interval` when it starts at `newStartAt`, or a working day without one. */
export function calculateShiftedEnd(
  interval: Pick<ItineraryValues, 'start_at' | 'end_at'>,
  newStartAt: string,
): string {
  const { start_at, end_at } = interval;
  if (end_at && !start_at) return end_at;
  const durationMs = start_at && end_at ? Date.parse(end_at) - Date.parse(start_at) : 0;
  return new Date(Date.parse(newStartAt) + (durationMs > 0 ? durationMs : DEFAULT_DURATION_MS)).toISOString();
}
