import type { ReactElement } from 'react';
import { useController, type FieldPathByValue, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { PhotoField } from '@/features/photos/photo-field';

import type { AddedEntryType } from './entry-rules';

/** A form's values as they were when the system killed the app behind the camera. */
export interface FormDraft {
  values: Record<string, unknown>;
  photoFile: string | null;
}

export function applyDraft<Values extends { photoFile: string | null }>(defaults: Values, draft?: FormDraft): Values {
  return draft ? { ...defaults, ...draft.values, photoFile: draft.photoFile } : defaults;
}

interface FormPhotoFieldProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
  /** The sheet that Trip Detail reopens with the draft. */
  formName: AddedEntryType | 'start' | 'end';
  tripId: string;
  label: string;
  isCompact?: boolean;
}

export function FormPhotoField<Values extends FieldValues, Output>({
  form,
  name,
  formName,
  tripId,
  ...fieldProps
}: FormPhotoFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <PhotoField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      getDraft={() => ({ tripId, form: formName, values: form.getValues() })}
      {...fieldProps}
    />
  );
}
