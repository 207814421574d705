import type { ComponentProps, ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FormFieldProps } from './use-form-field';
import { SwitchRow } from '../ui/switch-row';

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FormFieldProps<Values, Output> & Omit<ComponentProps<typeof SwitchRow>, 'value' | 'onChange'>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />;
}
