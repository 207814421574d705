import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FormFieldProps } from './use-form-field';
import { FigureField, type FigureFieldProps } from '../ui/figure-field';
import { TextField, type TextFieldProps } from '../ui/text-field';

type InputBinding = Pick<TextFieldProps, 'ref' | 'value' | 'onChangeText' | 'onBlur' | 'error'>;

function useInputBinding<Values extends FieldValues, Output>(props: FormFieldProps<Values, Output>): InputBinding {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController(props);
  return { ref, value, onChangeText: onChange, onBlur, error: fieldState.error?.message };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Output> & TextFieldProps): ReactElement {
  return <TextField {...useInputBinding({ control, name })} {...fieldProps} />;
}

export function FormFigureField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Output> & FigureFieldProps): ReactElement {
  return <FigureField {...useInputBinding({ control, name })} {...fieldProps} />;
}
