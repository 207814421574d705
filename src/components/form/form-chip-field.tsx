import type { ReactElement } from 'react';
import type { FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';

import { useFormField, type FormFieldProps } from './use-form-field';
import { ChipGroup, type ChipOption } from '../ui/chips';
import { Field, type FieldProps } from '../ui/field';

/** A single choice that shows all its options as pills. */
export function FormChipField<Values extends FieldValues, Output, Name extends FieldPath<Values>>({
  control,
  name,
  options,
  ...fieldProps
}: FormFieldProps<Values, Output, Name> &
  FieldProps & { options: readonly ChipOption<FieldPathValue<Values, Name>>[] }): ReactElement {
  const { value, onChange, error, viewRef } = useFormField({ control, name });
  return (
    <Field ref={viewRef} error={error} {...fieldProps}>
      <ChipGroup label={fieldProps.label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
