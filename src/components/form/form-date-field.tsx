import type { ReactElement } from 'react';
import type { FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';

import { DateField, DateTimeField } from '../date-field';
import { useFormField, type FormFieldProps } from './use-form-field';
import type { FieldProps } from '../ui/field';

interface FormDateFieldProps extends FieldProps {
  /** `date` holds YYYY-MM-DD, `optionalDate` can also be cleared to null, and `dateTime` holds an RFC 3339 instant. */
  kind: 'date' | 'optionalDate' | 'dateTime';
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  kind,
  ...fieldProps
}: FormFieldProps<Values, Output> & FormDateFieldProps): ReactElement {
  const { value, onChange, error, viewRef } = useFormField({ control, name });
  const setValue = (newValue: string | null): void => onChange(newValue as FieldPathValue<Values, FieldPath<Values>>);
  const props = { ref: viewRef, value, onChange: setValue, error, ...fieldProps };

  if (kind === 'dateTime') return <DateTimeField {...props} />;
  return <DateField {...props} onClear={kind === 'optionalDate' ? () => setValue(null) : undefined} />;
}
