import { z } from 'zod';

import type { Catalog } from '@/locales/catalogs';

const CHECK_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const GSTIN_PATTERN = /^[0-9A-Z]{15}$/;

/** Reports whether GST and UPI apply to an organization with this `currency`. */
export function usesGst(currency: string): boolean {
  return currency === 'INR';
}

/** Returns the name of the state with the two-digit GST `stateCode`, or undefined for any other text. */
export function getStateName(text: Catalog, stateCode: string): string | undefined {
  return Object.entries(text.settings.states).find(([code]) => code === stateCode)?.[1];
}

export function getGstinStateCode(gstin: string): string {
  return gstin.slice(0, 2);
}

/** Implements Luhn mod 36. */
function calculateCheckCharacter(body: string): string {
  const base = CHECK_ALPHABET.length;
  const sum = [...body].reduce((total, character, index) => {
    const product = CHECK_ALPHABET.indexOf(character) * (1 + (index % 2));
    return total + Math.floor(product / base) + (product % base);
  }, 0);
  return CHECK_ALPHABET.charAt((base - (sum % base)) % base);
}

/** Parses a GSTIN typed in any case, with or without spaces and hyphens, and verifies its check character. */
export function createGstinSchema(text: Catalog): z.ZodType<string, string> {
  const isValid = (gstin: string): boolean =>
    getStateName(text, getGstinStateCode(gstin)) !== undefined &&
    gstin.endsWith(calculateCheckCharacter(gstin.slice(0, -1)));
  return z
    .string()
    .transform((input) => input.replace(/[\s-]/g, '').toUpperCase())
    .pipe(z.string().regex(GSTIN_PATTERN, text.settings.gstinLength))
    .pipe(z.string().refine(isValid, text.settings.gstinInvalid));
}
