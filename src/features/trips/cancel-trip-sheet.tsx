import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { Trip } from '@/api/types';
import { useSubmitErrorHandler } from '@/api/use-submit-error-handler';
import { FormTextField } from '@/components/form/form-text-field';
import { createReasonSchema, ReasonField } from '@/components/form/reason-field';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useFormat } from '@/hooks/use-format';
import { allowBlank, createDecimalSchema } from '@/lib/field-schemas';
import { MAX_AMOUNT } from '@/lib/pricing';
import { useText } from '@/locales/use-text';

import { CancellationBalance } from './cancellation-balance';
import { useTripMutation } from './use-trip-mutation';

export function CancelTripSheet({ trip, onClose }: { trip: Trip; onClose: () => void }): ReactElement {
  const text = useText();
  const format = useFormat();
  const { cancel } = text.trips;
  const schema = z.object({
    text: createReasonSchema(text),
    cancellation_fee: allowBlank(
      createDecimalSchema(text, { required: cancel.feeRequired, max: MAX_AMOUNT, allowsZero: true }),
    ).transform((fee) => fee ?? '0'),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { text: '', cancellation_fee: '' } });
  const { isDirty } = form.formState;
  const typedFee = useWatch({ control: form.control, name: 'cancellation_fee' });
  const showSubmitError = useSubmitErrorHandler(form);
  const save = useTripMutation((api, values: z.output<typeof schema>, clientId) =>
    api.post('/trips/{id}/status', {
      path: { id: trip.id },
      body: { ...values, client_id: clientId, status: 'cancelled' },
    }),
  );
  const onSuccess = (): void => {
    showToast('success', cancel.done);
    onClose();
  };
  const submit = form.handleSubmit((values) => save.mutate(values, { onSuccess, onError: showSubmitError }));

  if (trip.invoice_id) {
    return (
      <Sheet title={cancel.action} onClose={onClose}>
        <Banner tone="warning" icon="receipt-long" title={cancel.invoiced} message={cancel.invoicedMessage} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={cancel.title(trip.number)}
      onClose={onClose}
      isDirty={isDirty}
      footer={<Button variant="destructive" label={cancel.action} isLoading={save.isPending} onPress={submit} />}
    >
      <Text color="muted">{cancel.explanation}</Text>
      <ReasonField control={form.control} name="text" suggestions={cancel.commonReasons} />
      <FormTextField
        control={form.control}
        name="cancellation_fee"
        kind="decimal"
        label={cancel.fee}
        hint={cancel.feeHint}
        prefix={format.currencySymbol}
        placeholder="0"
      />
      <CancellationBalance paidAmount={trip.paid_amount} typedFee={typedFee} />
    </Sheet>
  );
}
