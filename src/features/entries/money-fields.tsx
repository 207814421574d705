import Big from 'big.js';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import type { Trip } from '@/api/types';
import { FormChipField } from '@/components/form/form-chip-field';
import { FormFigureField } from '@/components/form/form-text-field';
import { UpiQrCode } from '@/features/documents/upi-qr-code';
import { useFormat } from '@/hooks/use-format';
import type { Formatter } from '@/lib/formatter';
import { parseDecimal } from '@/lib/parse-decimal';
import type { Catalog } from '@/locales/catalogs';
import { useText } from '@/locales/use-text';
import { hasAccess } from '@/navigation/access';
import { useMember } from '@/session/use-session';

import { movesCash, type EntryFormValues, type EntrySubmission } from './entry-form';
import { CATEGORY_ICONS, EXPENSE_CATEGORIES, METHOD_ICONS, PAYMENT_METHODS } from './entry-styles';

interface MoneyFieldsProps {
  control: Control<EntryFormValues, unknown, EntrySubmission>;
  trip: Trip;
}

function describePaymentEffect(amount: string | undefined, balance: string, text: Catalog, format: Formatter): string {
  const { form } = text.entries;
  if (!amount) return Big(balance).gt(0) ? form.balanceDue(format.money(balance)) : form.nothingDue;
  const remainder = Big(balance).minus(amount);
  if (remainder.eq(0)) return form.settlesBalance;
  return (remainder.gt(0) ? form.balanceAfter : form.creditAfter)(format.money(remainder.abs()));
}

/** A driver chooses only who paid an expense: the cash that they collect is always theirs to hand over. */
function CashHolderField({ control, trip }: MoneyFieldsProps): ReactElement | null {
  const { form } = useText().entries;
  const member = useMember();
  const [type, method] = useWatch({ control, name: ['type', 'method'] });
  const isOffice = hasAccess(member, 'office');
  if (!trip.driver || !movesCash({ type, method }) || (!isOffice && type !== 'expense')) return null;
  return (
    <FormChipField
      control={control}
      name="cashHolder"
      label={type === 'payment' ? form.receivedBy : form.paidBy}
      options={[
        { value: 'driver', label: trip.driver.id === member.id ? form.me : trip.driver.name, icon: 'person' },
        { value: 'office', label: form.office, icon: 'business' },
      ]}
    />
  );
}

/** The fields of an expense, payment or refund. */
export function MoneyFields({ control, trip }: MoneyFieldsProps): ReactElement {
  const text = useText();
  const format = useFormat();
  const { form, categories, methods } = text.entries;
  const [type, typedAmount, method] = useWatch({ control, name: ['type', 'amount', 'method'] });
  const amount = parseDecimal(typedAmount).value;
  const hints: Partial<Record<typeof type, string>> = {
    payment: describePaymentEffect(amount, trip.balance_due, text, format),
    refund: form.refundLimit(format.money(trip.paid_amount)),
  };
  return (
    <>
      <FormFigureField
        control={control}
        name="amount"
        kind="decimal"
        label={form.amount(format.currencySymbol)}
        prefix={format.currencySymbol}
        hint={hints[type]}
        autoFocus={typedAmount === ''}
      />
      {type === 'expense' ? (
        <FormChipField
          control={control}
          name="category"
          label={form.category}
          options={EXPENSE_CATEGORIES.map((value) => ({
            value,
            label: categories[value],
            icon: CATEGORY_ICONS[value],
          }))}
        />
      ) : (
        <FormChipField
          control={control}
          name="method"
          label={form.method}
          options={PAYMENT_METHODS.map((value) => ({ value, label: methods[value], icon: METHOD_ICONS[value] }))}
        />
      )}
      {type === 'payment' && method === 'upi' && amount ? <UpiQrCode amount={amount} note={trip.number} /> : null}
      <CashHolderField control={control} trip={trip} />
    </>
  );
}
