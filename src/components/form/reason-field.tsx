import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';

import { ChipGroup } from '@/components/ui/chips';
import { createTextSchema } from '@/lib/field-schemas';
import type { Catalog } from '@/locales/catalogs';
import { useText } from '@/locales/use-text';

import { FormTextField } from './form-text-field';
import type { FormFieldProps } from './use-form-field';

const MAX_REASON_LENGTH = 500;

export function createReasonSchema(text: Catalog): z.ZodType<string, string> {
  return createTextSchema(text, { required: text.entries.sheet.reasonRequired, maxLength: MAX_REASON_LENGTH });
}

/** A reason that is typed, or filled in with one tap from `suggestions`. */
export function ReasonField<Values extends FieldValues, Output>({
  control,
  name,
  suggestions,
}: FormFieldProps<Values, Output> & { suggestions: string[] }): ReactElement {
  const { sheet } = useText().entries;
  const { field } = useController({ control, name });
  return (
    <View className="gap-1.5">
      <FormTextField control={control} name={name} label={sheet.reason} />
      <ChipGroup
        label={sheet.commonReasonsLabel}
        options={suggestions.map((suggestion) => ({ value: suggestion, label: suggestion }))}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}
