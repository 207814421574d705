import type { Entry } from '@/api/types';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/theme/use-colors';

export type ExpenseCategory = NonNullable<Entry['category']>;
export type PaymentMethod = NonNullable<Entry['method']>;

export const EXPENSE_CATEGORIES = [
  'fuel',
  'toll',
  'parking',
  'food',
  'driver_allowance',
  'repair',
  'other',
] as const satisfies ExpenseCategory[];

export const PAYMENT_METHODS = ['cash', 'upi', 'card', 'bank', 'other'] as const satisfies PaymentMethod[];

export const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  fuel: 'local-gas-station',
  toll: 'toll',
  parking: 'local-parking',
  food: 'restaurant',
  driver_allowance: 'badge',
  repair: 'build',
  other: 'more-horiz',
};

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'payments',
  upi: 'qr-code-2',
  card: 'credit-card',
  bank: 'account-balance',
  other: 'more-horiz',
};

export const ENTRY_TYPE_STYLES: Record<Entry['type'], { icon: IconName; tone: Tone }> = {
  status: { icon: 'flag', tone: 'success' },
  odometer: { icon: 'speed', tone: 'primary' },
  checkpoint: { icon: 'place', tone: 'info' },
  expense: { icon: 'receipt-long', tone: 'warning' },
  payment: { icon: 'payments', tone: 'success' },
  refund: { icon: 'undo', tone: 'error' },
  note: { icon: 'edit-note', tone: 'primary' },
  photo: { icon: 'photo-camera', tone: 'primary' },
  price_change: { icon: 'sell', tone: 'info' },
  odometer_correction: { icon: 'speed', tone: 'info' },
};
