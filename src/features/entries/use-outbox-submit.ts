import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useErrorMessage } from '@/api/use-error-message';
import { showToast } from '@/components/ui/toast';

interface OutboxSubmitOptions<Output> {
  /** Resolves once the action is stored on the phone. */
  enqueue: (output: Output) => Promise<unknown>;
  successMessage: string;
  onSuccess: () => void;
}

/** Returns the submit handler of a form that saves to the outbox. After a storage failure the form stays open. */
export function useOutboxSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { enqueue, successMessage, onSuccess }: OutboxSubmitOptions<Output>,
): () => Promise<void> {
  const getErrorMessage = useErrorMessage();
  return form.handleSubmit(async (output) => {
    try {
      await enqueue(output);
    } catch (error) {
      showToast('error', getErrorMessage(error));
      return;
    }
    showToast('success', successMessage);
    onSuccess();
  });
}
