// zod schemas that turn what was typed in a text field into the value that the API takes.
import Big from 'big.js';
import { z } from 'zod';

import type { Catalog } from '@/locales/catalogs';

import { normalizeDigits, parseDecimal } from './parse-decimal';

type FieldSchema<Output> = z.ZodType<Output, string>;

interface RangeOptions {
  /** The message for an empty field. */
  required: string;
  max: number;
  allowsZero?: boolean;
}

/** Parses an amount, quantity or percentage into a decimal string. */
export function createDecimalSchema(text: Catalog, { required, max, allowsZero }: RangeOptions): FieldSchema<string> {
  const messages = text.common.validation;
  return z.string().transform((input, context) => {
    const rejectInput = (message: string): never => {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    };
    const { value, error } = parseDecimal(input);
    if (error) return rejectInput(error === 'empty' ? required : messages[error]);
    if (!allowsZero && Big(value).eq(0)) return rejectInput(messages.notPositive);
    if (Big(value).gt(max)) return rejectInput(messages.tooLarge(String(max)));
    return value;
  });
}

/** Parses a count or an odometer reading. */
export function createIntegerSchema(text: Catalog, options: RangeOptions): FieldSchema<number> {
  return createDecimalSchema(text, options).transform(Number).refine(Number.isInteger, text.common.validation.notWhole);
}

/** Trims text. Without a `required` message, the field may be empty. */
export function createTextSchema(
  text: Catalog,
  options: { required?: string; maxLength: number },
): FieldSchema<string> {
  return z
    .string()
    .trim()
    .min(options.required ? 1 : 0, options.required)
    .max(options.maxLength, text.common.validation.tooLong(options.maxLength));
}

export function createEmailSchema(text: Catalog): FieldSchema<string> {
  const messages = text.common.validation;
  return z.string().trim().toLowerCase().min(1, messages.emailRequired).pipe(z.email(messages.emailInvalid));
}

export function createPhoneSchema(text: Catalog): FieldSchema<string> {
  const messages = text.common.validation;
  const isPhoneNumber = (phone: string): boolean => /^\+?\d{6,15}$/.test(phone.replace(/[\s().-]/g, ''));
  return (
    z
      .string()
      // Numbers copied from a contact card carry invisible direction marks.
      .transform((input) => normalizeDigits(input).replace(/[\u200E\u200F\u202A-\u202E]/g, ''))
      .pipe(z.string().trim().min(1, messages.phoneRequired).refine(isPhoneNumber, messages.phoneInvalid))
  );
}

/** Makes `schema` optional: a blank field becomes null. */
export function allowBlank<Output>(schema: FieldSchema<Output>): FieldSchema<Output | null> {
  return z
    .string()
    .transform((input) => (input.trim() === '' ? null : input))
    .pipe(schema.nullable());
}

/** Makes `schema` optional for an API field that is unset as an empty string, not as null. */
export function allowEmpty(schema: FieldSchema<string>): FieldSchema<string> {
  return allowBlank(schema).transform((value) => value ?? '');
}
