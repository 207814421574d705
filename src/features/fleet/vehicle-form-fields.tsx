import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { FormDateField } from '@/components/form/form-date-field';
import { FormSwitchRow } from '@/components/form/form-switch-row';
import { FormTextField } from '@/components/form/form-text-field';
import { RowGroup } from '@/components/ui/card';
import { ChipGroup } from '@/components/ui/chips';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useText } from '@/locales/use-text';

import { VEHICLE_DOCUMENT_FIELDS } from './document-expiry';
import type { VehicleFields, VehicleFormValues } from './vehicle-form-schema';

export function VehicleFormFields({
  form,
}: {
  form: UseFormReturn<VehicleFormValues, unknown, VehicleFields>;
}): ReactElement {
  const { fleet, common } = useText();
  const labels = fleet.vehicles;
  const { control } = form;
  const isNew = !form.formState.defaultValues?.reg_no;
  const selectedType = useWatch({ control, name: 'type' });
  return (
    <>
      <FormTextField control={control} name="reg_no" kind="identifier" label={labels.regNo} autoFocus={isNew} />
      <View className="gap-1.5">
        <FormTextField control={control} name="type" kind="name" label={labels.type} />
        <ChipGroup
          layout="scroll"
          label={labels.commonTypesLabel}
          options={labels.commonTypes.map((type) => ({ value: type, label: type }))}
          value={selectedType}
          onChange={(type) => form.setValue('type', type, { shouldDirty: true, shouldValidate: true })}
        />
      </View>
      <FormTextField control={control} name="seats" kind="integer" label={labels.seats} />
      <FormTextField
        control={control}
        name="odometer_km"
        kind="integer"
        label={labels.odometer}
        suffix={common.kilometreUnit}
        hint={labels.odometerHint}
      />
      <RowGroup>
        <FormSwitchRow control={control} name="active" title={labels.active} subtitle={labels.activeDescription} />
      </RowGroup>
      <View className="mt-1">
        <SectionHeader title={labels.documentDates} />
        <Text variant="caption">{labels.documentsHint}</Text>
      </View>
      {VEHICLE_DOCUMENT_FIELDS.map((field) => (
        <FormDateField key={field} control={control} name={field} kind="optionalDate" label={fleet.documents[field]} />
      ))}
    </>
  );
}
