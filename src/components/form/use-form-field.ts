import { useContext, useImperativeHandle, useRef, type RefObject } from 'react';
import { useController, type Control, type FieldPath, type FieldPathValue, type FieldValues } from 'react-hook-form';
import type { View } from 'react-native';

import { ScrollToFieldContext } from './form-screen';

/** Identifies a field of a react-hook-form form. `Output` is what the form's schema produces. */
export interface FormFieldProps<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values> = FieldPath<Values>,
> {
  control: Control<Values, unknown, Output>;
  name: Name;
}

interface FormField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  viewRef: RefObject<View | null>;
}

/** Binds a field that takes no keyboard focus. When it is the first invalid field, `viewRef` scrolls into view. */
export function useFormField<Values extends FieldValues, Output, Name extends FieldPath<Values>>({
  control,
  name,
}: FormFieldProps<Values, Output, Name>): FormField<FieldPathValue<Values, Name>> {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const viewRef = useRef<View>(null);
  const scrollToField = useContext(ScrollToFieldContext);

  useImperativeHandle(ref, () => ({ focus: () => viewRef.current && scrollToField(viewRef.current) }), [scrollToField]);

  return { value, onChange, error: fieldState.error?.message, viewRef };
}
