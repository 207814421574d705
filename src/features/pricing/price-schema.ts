import Big from 'big.js';
import { z } from 'zod';

import { allowBlank, createDecimalSchema, createTextSchema } from '@/lib/field-schemas';
import { toInputText } from '@/lib/format-number';
import { findPriceViolation, MAX_AMOUNT, MAX_TAX_PCT, type PriceInput } from '@/lib/pricing';
import type { Catalog } from '@/locales/catalogs';

export const MAX_LINE_COUNT = 100;
const MAX_QTY = 999_999.99;
const MAX_DESCRIPTION_LENGTH = 200;

export interface LineValues {
  description: string;
  qty: string;
  rate: string;
}

/** The price fields of a form: text as typed, or decimal strings once parsed. */
export interface PriceValues {
  items: LineValues[];
  discount: string;
  tax_pct: string;
}

type FieldSchema = z.ZodType<string, string>;

export function createLineSchema(text: Catalog): z.ZodObject<Record<keyof LineValues, FieldSchema>> {
  const messages = text.pricing.validation;
  return z.object({
    description: createTextSchema(text, { required: messages.descriptionRequired, maxLength: MAX_DESCRIPTION_LENGTH }),
    qty: createDecimalSchema(text, { required: messages.qtyRequired, max: MAX_QTY }),
    rate: createDecimalSchema(text, { required: messages.rateRequired, max: MAX_AMOUNT }),
  });
}

function createZeroDefaultSchema(text: Catalog, max: number): FieldSchema {
  const schema = createDecimalSchema(text, { required: text.common.validation.notANumber, max, allowsZero: true });
  return allowBlank(schema).transform((value) => value ?? '0');
}

export function createPriceSchema(text: Catalog): z.ZodType<PriceValues, PriceValues> {
  const messages = text.pricing.validation;
  return z
    .object({
      items: z.array(createLineSchema(text)).min(1, messages.itemRequired),
      discount: createZeroDefaultSchema(text, MAX_AMOUNT),
      tax_pct: createZeroDefaultSchema(text, MAX_TAX_PCT),
    })
    .superRefine((price, context) => {
      const field = findPriceViolation(price);
      if (field) context.addIssue({ code: 'custom', path: [field], message: messages.outOfRange[field] });
    });
}

export function toPriceValues(price: Omit<PriceInput, 'items'> & { items: readonly LineValues[] }): PriceValues {
  const toOptionalInputText = (decimal: string): string => (Big(decimal).eq(0) ? '' : toInputText(decimal));
  return {
    items: price.items.map(({ description, qty, rate }) => ({
      description,
      qty: toInputText(qty),
      rate: toInputText(rate),
    })),
    discount: toOptionalInputText(price.discount),
    tax_pct: toOptionalInputText(price.tax_pct),
  };
}

export function createEmptyPrice(taxPct: string): PriceValues {
  return toPriceValues({ items: [], discount: '0', tax_pct: taxPct });
}
