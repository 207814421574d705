import Big from 'big.js';
import { z } from 'zod';

import type { Trip } from '@/api/types';
import { createEndOdometerSchema } from '@/features/trips/odometer-rules';
import { allowBlank, createDecimalSchema, createTextSchema } from '@/lib/field-schemas';
import { toInputText } from '@/lib/format-number';
import type { Formatter } from '@/lib/formatter';
import { MAX_AMOUNT } from '@/lib/pricing';
import type { Catalog } from '@/locales/catalogs';
import type { EntryInput } from '@/outbox/use-trip-actions';

import { createBackdateSchema } from './backdate-field';
import type { AddedEntryType } from './entry-rules';
import { EXPENSE_CATEGORIES, PAYMENT_METHODS, type ExpenseCategory, type PaymentMethod } from './entry-styles';

export const MAX_PLACE_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;

/** The fields of every entry type. The schema of the chosen `type` keeps its own and drops the rest. */
export interface EntryFormValues {
  type: AddedEntryType;
  amount: string;
  category: ExpenseCategory;
  method: PaymentMethod;
  cashHolder: 'driver' | 'office';
  place: string;
  odometer: string;
  text: string;
  photoFile: string | null;
  createdAt: string | null;
}

export interface EntrySubmission {
  entry: EntryInput;
  photoFile: string | null;
}

function getDefaultAmount(type: AddedEntryType, trip: Trip): string {
  const settlingAmount = type === 'refund' ? Big(trip.balance_due).neg() : Big(trip.balance_due);
  const isSettlement = type === 'payment' || type === 'refund';
  return isSettlement && settlingAmount.gt(0) ? toInputText(settlingAmount) : '';
}

export function getDefaultEntryValues(type: AddedEntryType, trip: Trip, memberId: string): EntryFormValues {
  return {
    type,
    amount: getDefaultAmount(type, trip),
    category: 'fuel',
    method: 'cash',
    cashHolder: trip.driver_id === memberId && type !== 'refund' ? 'driver' : 'office',
    place: '',
    odometer: '',
    text: '',
    photoFile: null,
    createdAt: null,
  };
}

/** Reports whether the entry can enter or leave a driver's cash. */
export function movesCash({ type, method }: Pick<EntryFormValues, 'type' | 'method'>): boolean {
  return type === 'expense' || ((type === 'payment' || type === 'refund') && method === 'cash');
}

export function createEntrySchema(
  trip: Trip,
  text: Catalog,
  format: Formatter,
): z.ZodType<EntrySubmission, EntryFormValues> {
  const messages = text.entries.form;
  const amount = createDecimalSchema(text, { required: messages.amountRequired, max: MAX_AMOUNT });
  const odometer = createEndOdometerSchema(text, format, trip.start_odo ?? 0);
  const note = createTextSchema(text, { required: messages.noteRequired, maxLength: MAX_NOTE_LENGTH });
  const method = z.enum(PAYMENT_METHODS);
  const base = z.object({
    text: allowBlank(note),
    photoFile: z.string().nullable(),
    createdAt: createBackdateSchema(text),
  });
  const money = base.extend({ amount, cashHolder: z.enum(['driver', 'office']) });

  const fieldsByType = z.discriminatedUnion('type', [
    money.extend({ type: z.literal('expense'), category: z.enum(EXPENSE_CATEGORIES) }),
    money.extend({ type: z.literal('payment'), method }),
    money.extend({
      type: z.literal('refund'),
      method,
      amount: amount.refine(
        (value) => Big(value).lte(trip.paid_amount),
        messages.refundTooLarge(format.money(trip.paid_amount)),
      ),
    }),
    base.extend({
      type: z.literal('checkpoint'),
      place: createTextSchema(text, { required: messages.placeRequired, maxLength: MAX_PLACE_LENGTH }),
      odometer: allowBlank(odometer).transform((odometerKm) => odometerKm ?? undefined),
    }),
    base.extend({ type: z.literal('odometer'), odometer }),
    base.extend({ type: z.literal('note'), text: note }),
    base.extend({ type: z.literal('photo'), photoFile: z.string().nullable().pipe(z.string(messages.photoRequired)) }),
  ]);

  return z
    .custom<EntryFormValues>()
    .transform((values): z.input<typeof fieldsByType> => values)
    .pipe(fieldsByType)
    .transform(({ photoFile, createdAt, text: noteText, ...fields }): EntrySubmission => {
      const common = { text: noteText ?? undefined, created_at: createdAt };
      if (!('cashHolder' in fields)) return { entry: { ...fields, ...common }, photoFile };
      const { cashHolder, ...moneyFields } = fields;
      const isDriverCash = cashHolder === 'driver' && movesCash({ method: 'cash', ...moneyFields });
      return { entry: { ...moneyFields, ...common, cash_member_id: isDriverCash ? trip.driver_id : null }, photoFile };
    });
}
