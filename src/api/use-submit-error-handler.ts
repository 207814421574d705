import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { showToast } from '@/components/ui/toast';
import { useText } from '@/locales/use-text';

import { ApiError } from './errors';
import type { ErrorCode } from './types';
import { useErrorMessage } from './use-error-message';

/**
 * Returns the handler of a form's failed submission. An error goes under the field that the server names, or that
 * `fieldsByCode` gives for its code. Any other error is shown as a toast.
 */
export function useSubmitErrorHandler<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  fieldsByCode: Partial<Record<ErrorCode, FieldPath<Values>>> = {},
): (error: unknown) => void {
  const text = useText();
  const getErrorMessage = useErrorMessage();

  function findFields({ code, problem }: ApiError): FieldPath<Values>[] {
    const mappedField = fieldsByCode[code];
    if (mappedField) return [mappedField];
    // The API writes `items[2].qty` where the form writes `items.2.qty`.
    const fields = (problem.errors ?? []).map(({ field }) => field.replace(/\[(\d+)\]/g, '.$1') as FieldPath<Values>);
    return fields.filter((field) => field !== '' && typeof form.getValues(field) === 'string');
  }

  return (error) => {
    const fields = error instanceof ApiError ? findFields(error) : [];
    if (fields.length === 0) return showToast('error', getErrorMessage(error));

    const isGeneric = error instanceof ApiError && error.code === 'validation_failed';
    const message = isGeneric ? text.errors.invalidField : getErrorMessage(error);
    fields.forEach((field, index) => form.setError(field, { type: 'server', message }, { shouldFocus: index === 0 }));
  };
}
