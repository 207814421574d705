import type { ReactElement } from 'react';
import { useController, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { z } from 'zod';

import { FormDateField } from '@/components/form/form-date-field';
import type { FormFieldProps } from '@/components/form/use-form-field';
import { Button } from '@/components/ui/button';
import type { Catalog } from '@/locales/catalogs';
import { useText } from '@/locales/use-text';
import { hasAccess } from '@/navigation/access';
import { useMember } from '@/session/use-session';

/** Null, the field's default, means the moment of saving, which the outbox supplies. */
export function createBackdateSchema(text: Catalog): z.ZodType<string | undefined, string | null> {
  return z
    .string()
    .refine((instant) => Date.parse(instant) <= Date.now(), text.entries.form.futureTime)
    .nullable()
    .transform((instant) => instant ?? undefined);
}

/** Lets the office record something that happened earlier. A driver does not see it. */
export function BackdateField<Values extends FieldValues, Output>({
  control,
  name,
}: FormFieldProps<Values, Output, FieldPathByValue<Values, string | null>>): ReactElement | null {
  const { form } = useText().entries;
  const { field } = useController({ control, name });
  if (!hasAccess(useMember(), 'office')) return null;
  if (field.value) return <FormDateField control={control} name={name} kind="dateTime" label={form.happenedAt} />;
  return (
    <Button
      variant="link"
      icon="history"
      label={form.backdate}
      onPress={() => field.onChange(new Date().toISOString())}
      className="-my-2 self-start"
    />
  );
}
