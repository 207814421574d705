import Big from 'big.js';

import { CURRENCY_SYMBOLS } from './currencies';

export type DecimalError = 'empty' | 'notANumber' | 'ambiguous' | 'tooPrecise';

/** `value` is a plain decimal string such as `1500.5`. */
export type ParsedDecimal = { value: string; error?: undefined } | { value?: undefined; error: DecimalError };

const DEVANAGARI_ZERO = 0x0966;
const CURRENCY_MARKS = [...Object.entries(CURRENCY_SYMBOLS).flat(), 'Rs.', 'रु.', 'रु']
  .sort((left, right) => right.length - left.length)
  .map((mark) => mark.replace(/[$.]/g, '\\$&'));
const CURRENCY_PREFIX = new RegExp(`^(${CURRENCY_MARKS.join('|')})\\s*`, 'i');
// "500/-" is the usual way to write a whole amount in India.
const UNIT_SUFFIX = /\s*(\/-|%|km)$/i;
const INTEGER_PART = /^(\d*|[1-9]\d{0,2}(,\d{3})+|[1-9]\d?(,\d{2})+,\d{3})$/;

/** Replaces Devanagari digits with ASCII digits. */
export function normalizeDigits(input: string): string {
  return input.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

/**
 * Parses a non-negative number as people type it, with at most two decimal places.
 * A comma or space is accepted only where it groups thousands or lakhs, so `1,5` is never read as 15.
 */
export function parseDecimal(input: string): ParsedDecimal {
  const trimmed = normalizeDigits(input).trim();
  if (trimmed === '') return { error: 'empty' };

  const numeral = trimmed.replace(CURRENCY_PREFIX, '').replace(UNIT_SUFFIX, '').replace(/\s/g, ',');
  if (!/^[\d.,]+$/.test(numeral) || !/\d/.test(numeral)) return { error: 'notANumber' };

  const [integerPart = '', fractionPart = '', ...extraParts] = numeral.split('.');
  if (extraParts.length > 0 || fractionPart.includes(',') || !INTEGER_PART.test(integerPart)) {
    return { error: 'ambiguous' };
  }
  if (fractionPart.length > 2) return { error: 'tooPrecise' };
  return { value: Big(`0${integerPart.replaceAll(',', '')}.${fractionPart}0`).toFixed() };
}
