import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { allowBlank, createEmailSchema, createPhoneSchema, createTextSchema } from '@/lib/field-schemas';
import { createGstinSchema, usesGst } from '@/lib/gst';
import type { Catalog } from '@/locales/catalogs';

type FieldSchema<Output = string> = z.ZodType<Output, string>;
type ContactShape = Record<'name' | 'phone', FieldSchema>;
type DetailsShape = Record<'email' | 'tax_id', FieldSchema<string | null>> &
  Record<'address' | 'state_code' | 'notes', FieldSchema>;

type CustomerValues = Record<keyof ContactShape | keyof DetailsShape, string>;

/** The two fields that a customer needs. */
export function createContactSchema(text: Catalog): z.ZodObject<ContactShape> {
  return z.object({
    name: createTextSchema(text, { required: text.customers.nameRequired, maxLength: 120 }),
    phone: createPhoneSchema(text),
  });
}

export function createCustomerSchema(text: Catalog, currency: string): z.ZodObject<ContactShape & DetailsShape> {
  return createContactSchema(text).extend({
    email: allowBlank(createEmailSchema(text)),
    tax_id: allowBlank(usesGst(currency) ? createGstinSchema(text) : createTextSchema(text, { maxLength: 40 })),
    address: createTextSchema(text, { maxLength: 500 }),
    state_code: z.string(),
    notes: createTextSchema(text, { maxLength: 2000 }),
  });
}

export function toCustomerValues(customer?: Schemas['Customer']): CustomerValues {
  return {
    name: customer?.name ?? '',
    phone: customer?.phone ?? '',
    email: customer?.email ?? '',
    tax_id: customer?.tax_id ?? '',
    address: customer?.address ?? '',
    state_code: customer?.state_code ?? '',
    notes: customer?.notes ?? '',
  };
}
