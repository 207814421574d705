import type { ReactElement } from 'react';
import type { FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';

import { FormSelectField } from '@/components/form/form-select-field';
import type { FormFieldProps } from '@/components/form/use-form-field';
import type { Option } from '@/components/ui/option-sheet';
import { useText } from '@/locales/use-text';

/** Selects an Indian state or union territory. The value is its two-digit GST code, or '' when there is none. */
export function StateField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output> & { label?: string; hint?: string },
): ReactElement {
  const { settings } = useText();
  const stateOptions = Object.entries(settings.states)
    .map(([code, name]) => ({ value: code, label: name, description: settings.stateCode(code) }))
    .sort((first, second) => first.label.localeCompare(second.label));
  const options = [{ value: '', label: settings.noState }, ...stateOptions];

  return (
    <FormSelectField
      label={settings.state}
      {...props}
      options={options as Option<FieldPathValue<Values, FieldPath<Values>>>[]}
    />
  );
}
