import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useApiMutation } from '@/api/use-api-mutation';
import { useSubmitErrorHandler } from '@/api/use-submit-error-handler';
import { createReasonSchema, ReasonField } from '@/components/form/reason-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';
import type { LedgerRow } from '@/outbox/overlay-ledger';

export function VoidTransferSheet({ row, onClose }: { row: LedgerRow; onClose: () => void }): ReactElement {
  const catalog = useText();
  const text = catalog.cash;
  const format = useFormat();
  const form = useForm({
    resolver: zodResolver(z.object({ reason: createReasonSchema(catalog) })),
    defaultValues: { reason: '' },
  });
  const showSubmitError = useSubmitErrorHandler(form);
  const voidTransfer = useApiMutation((api, body: { reason: string }) =>
    api.post('/cash/transfers/{id}/void', { path: { id: row.id }, body }),
  );
  const handleVoided = (): void => {
    showToast('success', text.void.done);
    onClose();
  };
  const submit = form.handleSubmit((body) =>
    voidTransfer.mutate(body, { onSuccess: handleVoided, onError: showSubmitError }),
  );

  return (
    <Sheet
      title={text.void.title}
      subtitle={joinDetails(text.types[row.type], format.signedMoney(row.change), format.dateTime(row.created_at))}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button label={text.void.submit} variant="destructive" isLoading={voidTransfer.isPending} onPress={submit} />
      }
    >
      <Text color="muted">{text.void.hint}</Text>
      <ReasonField control={form.control} name="reason" suggestions={text.void.commonReasons} />
    </Sheet>
  );
}
