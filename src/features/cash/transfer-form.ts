import Big from 'big.js';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { createDecimalSchema, createTextSchema } from '@/lib/field-schemas';
import { toInputText } from '@/lib/format-number';
import { MAX_AMOUNT } from '@/lib/pricing';
import type { Catalog } from '@/locales/catalogs';

export type TransferType = Schemas['CashTransfer']['type'];

export interface TransferValues {
  amount: string;
  /** The sign of an adjustment, because a decimal keypad has no minus key. */
  direction: 'increase' | 'decrease';
  note: string;
}

export type TransferBody = Pick<Schemas['CashTransfer'], 'amount' | 'note'>;

const MAX_NOTE_LENGTH = 500;

export function createTransferSchema(text: Catalog, type: TransferType): z.ZodType<TransferBody, TransferValues> {
  const { form, sheet } = text.entries;
  const isAdjustment = type === 'adjustment';
  return z
    .object({
      amount: createDecimalSchema(text, { required: form.amountRequired, max: MAX_AMOUNT }),
      direction: z.enum(['increase', 'decrease']),
      note: createTextSchema(text, {
        required: isAdjustment ? sheet.reasonRequired : undefined,
        maxLength: MAX_NOTE_LENGTH,
      }),
    })
    .transform(({ amount, direction, note }) => ({
      amount: isAdjustment && direction === 'decrease' ? `-${amount}` : amount,
      note,
    }));
}

/** A handover starts at the whole balance; an advance starts at what the office owes. */
export function getDefaultValues(type: TransferType, balance: string): TransferValues {
  const settlingAmount = { handover: Big(balance), driver_advance: Big(balance).neg(), adjustment: Big(0) }[type];
  return {
    amount: settlingAmount.gt(0) ? toInputText(settlingAmount) : '',
    direction: type === 'driver_advance' ? 'increase' : 'decrease',
    note: '',
  };
}
