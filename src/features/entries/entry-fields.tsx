import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { FormFigureField, FormTextField } from '@/components/form/form-text-field';
import { useFormat } from '@/hooks/use-format';
import { useText } from '@/locales/use-text';

import type { EntryFormValues, EntrySubmission } from './entry-form';
import type { AddedEntryType } from './entry-rules';
import { FormPhotoField } from './form-photo-field';
import { MoneyFields } from './money-fields';

interface EntryFieldsProps {
  type: AddedEntryType;
  form: UseFormReturn<EntryFormValues, unknown, EntrySubmission>;
  trip: Trip;
}

function RequiredFields({ type, form, trip }: EntryFieldsProps): ReactElement {
  const { common, entries, trips } = useText();
  const format = useFormat();
  const { control } = form;
  switch (type) {
    case 'expense':
    case 'payment':
    case 'refund':
      return <MoneyFields control={control} trip={trip} />;
    case 'checkpoint':
      return (
        <>
          <FormTextField
            control={control}
            name="place"
            kind="name"
            label={entries.form.place}
            placeholder={entries.form.placeExample}
            autoFocus
          />
          <FormTextField
            control={control}
            name="odometer"
            kind="integer"
            label={entries.form.optionalOdometer}
            suffix={common.kilometreUnit}
          />
        </>
      );
    case 'odometer':
      return (
        <FormFigureField
          control={control}
          name="odometer"
          kind="integer"
          label={trips.odometer.label}
          hint={trips.odometer.startReading(format.distance(trip.start_odo ?? 0))}
          autoFocus
        />
      );
    case 'note':
      return <FormTextField control={control} name="text" kind="multiline" label={entries.form.note} autoFocus />;
    case 'photo':
      return (
        <FormPhotoField form={form} name="photoFile" formName={type} tripId={trip.id} label={entries.form.photo} />
      );
  }
}

/** The fields that `type` needs, followed by the note and photo that any entry may carry. */
export function EntryFields({ type, form, trip }: EntryFieldsProps): ReactElement {
  const labels = useText().entries.form;
  return (
    <>
      <RequiredFields key={type} type={type} form={form} trip={trip} />
      <View className="flex-row items-start gap-2">
        {type !== 'note' && (
          <FormTextField
            control={form.control}
            name="text"
            label={labels.optionalNote}
            placeholder={labels.optionalNote}
            isLabelHidden
            className="flex-1"
          />
        )}
        {type !== 'photo' && (
          <FormPhotoField
            form={form}
            name="photoFile"
            formName={type}
            tripId={trip.id}
            label={type === 'expense' ? labels.receipt : labels.photo}
            isCompact
          />
        )}
      </View>
    </>
  );
}
