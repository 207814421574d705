import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useErrorToast } from '@/api/use-error-toast';
import { showToast } from '@/components/ui/toast';
import { useIsStoringPhoto } from '@/features/photos/use-photo-storage';

interface OutboxSubmitOptions<Output> {
  /** Resolves once the action is stored on the phone. */
  enqueue: (output: Output) => Promise<unknown>;
  successMessage: string;
  onSuccess: () => void;
}

interface OutboxSubmit {
  submit: () => Promise<void>;
  /** Also true while a photo is being stored, because saving then would leave the photo out. */
  isBusy: boolean;
}

/** Submits a form that saves to the outbox. After a storage failure the form stays open. */
export function useOutboxSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { enqueue, successMessage, onSuccess }: OutboxSubmitOptions<Output>,
): OutboxSubmit {
  const showError = useErrorToast();
  const isStoringPhoto = useIsStoringPhoto();
  // Each call of `enqueue` has its own client_id, and a second tap can arrive before the button is disabled.
  const hasEnqueued = useRef(false);

  async function enqueueOnce(output: Output): Promise<void> {
    if (hasEnqueued.current) return;
    hasEnqueued.current = true;
    try {
      await enqueue(output);
    } catch (error) {
      hasEnqueued.current = false;
      showError(error);
      return;
    }
    showToast('success', successMessage);
    onSuccess();
  }

  return { submit: () => form.handleSubmit(enqueueOnce)(), isBusy: form.formState.isSubmitting || isStoringPhoto };
}
