import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getQueryKey } from '@/api/query-keys';
import type { Schemas } from '@/api/types';
import { useApiMutation } from '@/api/use-api-mutation';
import { useSubmitErrorHandler } from '@/api/use-submit-error-handler';
import { FormTextField } from '@/components/form/form-text-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useFormat } from '@/hooks/use-format';
import { createTextSchema } from '@/lib/field-schemas';
import { useText } from '@/locales/use-text';

interface CreditNoteSheetProps {
  invoice: Schemas['Invoice'];
  onClose: () => void;
}

export function CreditNoteSheet({ invoice, onClose }: CreditNoteSheetProps): ReactElement {
  const text = useText();
  const format = useFormat();
  const { credit } = text.invoices;
  const form = useForm({
    resolver: zodResolver(
      z.object({ reason: createTextSchema(text, { required: credit.reasonRequired, maxLength: 500 }) }),
    ),
    defaultValues: { reason: '' },
  });
  const showSubmitError = useSubmitErrorHandler(form);
  const path = { id: invoice.id };
  const creditNote = useApiMutation(
    (api, body: Schemas['CreditNoteRequest']) => api.post('/invoices/{id}/credit-note', { path, body }),
    { getUpdatedKey: () => getQueryKey('/invoices/{id}', { path }) },
  );
  const submit = form.handleSubmit((body) =>
    creditNote.mutate(body, {
      onSuccess: () => {
        showToast('success', credit.done);
        onClose();
      },
      onError: showSubmitError,
    }),
  );

  return (
    <Sheet
      title={credit.title}
      subtitle={invoice.number}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button variant="destructive" label={credit.confirm} isLoading={creditNote.isPending} onPress={submit} />}
    >
      <Text color="muted">{credit.explanation(format.money(invoice.total))}</Text>
      <FormTextField
        control={form.control}
        name="reason"
        label={credit.reason}
        hint={credit.reasonHint}
        returnKeyType="done"
      />
    </Sheet>
  );
}
