import Big, { type BigSource } from 'big.js';

import { getCurrencySymbol, usesLakhGrouping } from './currencies';

const MINUS_SIGN = '−';

// Intl.NumberFormat on Hermes converts decimal strings to floats, so digits are grouped as text.
function groupDigits(unsignedDecimal: string, currency: string): string {
  const groupBoundary = usesLakhGrouping(currency) ? /\B(?=(\d{2})*\d{3}$)/g : /\B(?=(\d{3})+$)/g;
  return unsignedDecimal.replace(/^\d+/, (integerPart) => integerPart.replace(groupBoundary, ','));
}

/** Formats `value` with the digit grouping of `currency`: 1,00,000 or 100,000. */
export function formatNumber(value: BigSource, currency: string): string {
  const decimal = Big(value);
  return `${decimal.lt(0) ? MINUS_SIGN : ''}${groupDigits(decimal.abs().toFixed(), currency)}`;
}

/** Formats `amount` with two decimal places, for totals, balances and documents. */
export function formatMoney(amount: BigSource, currency: string): string {
  const rounded = Big(amount).round(2, Big.roundHalfUp);
  const symbol = getCurrencySymbol(currency);
  const separator = /[a-z]$/i.test(symbol) ? '\u00A0' : '';
  return `${rounded.lt(0) ? MINUS_SIGN : ''}${symbol}${separator}${groupDigits(rounded.abs().toFixed(2), currency)}`;
}

/** Formats `amount` without `.00`, for rows and tiles. */
export function formatShortMoney(amount: BigSource, currency: string): string {
  return formatMoney(amount, currency).replace(/\.00$/, '');
}

/** Formats `amount` as `formatShortMoney` does, with a plus sign when it is positive. */
export function formatSignedMoney(amount: BigSource, currency: string): string {
  return `${Big(amount).gt(0) ? '+' : ''}${formatShortMoney(amount, currency)}`;
}

/** Formats `decimal` as the initial text of a field: 1500.00 becomes 1500. */
export function toInputText(decimal: BigSource): string {
  return Big(decimal).toFixed(2).replace(/\.00$/, '');
}
