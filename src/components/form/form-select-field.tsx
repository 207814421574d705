import { useState, type ReactElement } from 'react';
import type { FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';

import { useText } from '@/locales/use-text';

import { useFormField, type FormFieldProps } from './use-form-field';
import { Field, type FieldProps } from '../ui/field';
import { OptionSheet, type Option } from '../ui/option-sheet';
import { SelectBox } from '../ui/select-box';

/** A single choice that opens its options in a sheet. */
export function FormSelectField<Values extends FieldValues, Output, Name extends FieldPath<Values>>({
  control,
  name,
  options,
  ...fieldProps
}: FormFieldProps<Values, Output, Name> &
  FieldProps & { options: readonly Option<FieldPathValue<Values, Name>>[] }): ReactElement {
  const text = useText();
  const { value, onChange, error, viewRef } = useFormField({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field ref={viewRef} error={error} {...fieldProps}>
      <SelectBox
        label={fieldProps.label}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={text.common.select}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
