import { zodResolver } from '@hookform/resolvers/zod';
import Big from 'big.js';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useApiMutation } from '@/api/use-api-mutation';
import { useSubmitErrorHandler } from '@/api/use-submit-error-handler';
import { FormChipField } from '@/components/form/form-chip-field';
import { FormFigureField, FormTextField } from '@/components/form/form-text-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { useFormat } from '@/hooks/use-format';
import { parseDecimal } from '@/lib/parse-decimal';
import { useText } from '@/locales/use-text';

import { createTransferSchema, getDefaultValues, type TransferBody, type TransferType } from './transfer-form';

interface TransferSheetProps {
  type: TransferType;
  memberId: string;
  memberName: string | undefined;
  balance: string;
  onClose: () => void;
}

export function TransferSheet({ type, memberId, memberName, balance, onClose }: TransferSheetProps): ReactElement {
  const catalog = useText();
  const text = catalog.cash.transfer;
  const format = useFormat();
  const form = useForm({
    resolver: zodResolver(createTransferSchema(catalog, type)),
    defaultValues: getDefaultValues(type, balance),
  });
  const { control } = form;
  const showSubmitError = useSubmitErrorHandler(form);
  const save = useApiMutation((api, body: TransferBody, clientId) =>
    api.post('/cash/transfers', { body: { ...body, type, member_id: memberId, client_id: clientId } }),
  );
  const submit = form.handleSubmit((body) =>
    save.mutate(body, {
      onSuccess: () => {
        showToast('success', text.saved[type]);
        onClose();
      },
      onError: showSubmitError,
    }),
  );

  const [typedAmount, direction] = useWatch({ control, name: ['amount', 'direction'] });
  const amount = Big(parseDecimal(typedAmount).value ?? 0);
  const newBalance = Big(balance).plus(direction === 'increase' ? amount : amount.neg());
  const describeBalance = newBalance.lt(0) ? text.willBeOwed : text.willHold;

  return (
    <Sheet
      title={text.titles[type]}
      subtitle={memberName}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={text.submit[type]} isLoading={save.isPending} onPress={submit} />}
    >
      <FormFigureField
        control={control}
        name="amount"
        kind="decimal"
        prefix={format.currencySymbol}
        label={catalog.entries.form.amount(format.currencySymbol)}
        hint={describeBalance(format.money(newBalance.abs()))}
        autoFocus
      />
      {type === 'adjustment' && (
        <FormChipField
          control={control}
          name="direction"
          label={text.direction}
          options={[
            { value: 'decrease', label: text.directions.decrease, icon: 'remove' },
            { value: 'increase', label: text.directions.increase, icon: 'add' },
          ]}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={type === 'adjustment' ? catalog.entries.sheet.reason : text.note}
        returnKeyType="done"
      />
    </Sheet>
  );
}
