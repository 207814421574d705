import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { Trip } from '@/api/types';
import { useSubmitErrorHandler } from '@/api/use-submit-error-handler';
import { FormFigureField } from '@/components/form/form-text-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { useFormat } from '@/hooks/use-format';
import { createDecimalSchema } from '@/lib/field-schemas';
import { toInputText } from '@/lib/format-number';
import { MAX_AMOUNT } from '@/lib/pricing';
import { useText } from '@/locales/use-text';

import { CancellationBalance } from './cancellation-balance';
import { useTripMutation } from './use-trip-mutation';

/** Changes the fee of a trip that is already cancelled. */
export function CancellationFeeSheet({ trip, onClose }: { trip: Trip; onClose: () => void }): ReactElement {
  const text = useText();
  const format = useFormat();
  const { cancel } = text.trips;
  const schema = z.object({
    cancellation_fee: createDecimalSchema(text, { required: cancel.feeRequired, max: MAX_AMOUNT, allowsZero: true }),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { cancellation_fee: toInputText(trip.cancellation_fee) },
  });
  const typedFee = useWatch({ control: form.control, name: 'cancellation_fee' });
  const showSubmitError = useSubmitErrorHandler(form);
  const save = useTripMutation((api, body: z.output<typeof schema>) =>
    api.patch('/trips/{id}', { path: { id: trip.id }, body }),
  );
  const onSuccess = (): void => {
    showToast('success', cancel.feeSaved);
    onClose();
  };
  const submit = form.handleSubmit((values) => save.mutate(values, { onSuccess, onError: showSubmitError }));

  return (
    <Sheet
      title={cancel.changeFee}
      onClose={onClose}
      isDirty={form.formState.isDirty}
      footer={<Button label={text.common.save} isLoading={save.isPending} onPress={submit} />}
    >
      <FormFigureField
        control={form.control}
        name="cancellation_fee"
        kind="decimal"
        label={text.entries.form.amount(format.currencySymbol)}
        prefix={format.currencySymbol}
        hint={cancel.feeHint}
        autoFocus
      />
      <CancellationBalance paidAmount={trip.paid_amount} typedFee={typedFee} />
    </Sheet>
  );
}
