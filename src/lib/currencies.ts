/** The currencies that the app offers. Each has two decimal places. */
export const CURRENCY_SYMBOLS = {
  INR: '₹',
  USD: '$',
  EUR: '€',
  GBP: '£',
  AED: 'AED',
  SAR: 'SAR',
  LKR: 'Rs',
  NPR: 'Rs',
  BDT: '৳',
  THB: '฿',
  MYR: 'RM',
  SGD: 'S$',
  AUD: 'A$',
  CAD: 'C$',
  KES: 'KSh',
  ZAR: 'R',
} as const;

export type CurrencyCode = keyof typeof CURRENCY_SYMBOLS;

const LAKH_GROUPED_CURRENCIES = ['INR', 'NPR', 'BDT'];

export function getCurrencySymbol(currency: string): string {
  return currency in CURRENCY_SYMBOLS ? CURRENCY_SYMBOLS[currency as CurrencyCode] : currency;
}

/** Reports whether amounts in `currency` group as 1,00,000 instead of 100,000. */
export function usesLakhGrouping(currency: string): boolean {
  return LAKH_GROUPED_CURRENCIES.includes(currency);
}
