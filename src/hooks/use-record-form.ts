import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useDiscardGuard } from './use-discard-guard';

interface RecordForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Call it after a successful save, before navigating away. */
  allowLeaving: () => void;
}

/**
 * A screen's form that asks before unsaved input is lost.
 * A form can open on a cached record, so it follows `initialValues` until the user changes a field.
 */
export function useRecordForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  initialValues: NoInfer<Values>,
): RecordForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: initialValues as DefaultValues<Values>,
  });
  const { isDirty, defaultValues } = form.formState;

  useEffect(() => {
    if (!isDirty && JSON.stringify(initialValues) !== JSON.stringify(defaultValues)) form.reset(initialValues);
  }, [form, isDirty, initialValues, defaultValues]);

  return { form, allowLeaving: useDiscardGuard(isDirty) };
}
