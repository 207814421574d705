import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { getQueryKey } from '@/api/query-keys';
import type { Schemas } from '@/api/types';
import { useApiMutation } from '@/api/use-api-mutation';
import { useApiQuery } from '@/api/use-api-query';
import { useSubmitErrorHandler } from '@/api/use-submit-error-handler';
import { FormLoader } from '@/components/form/form-loader';
import { FormScreen } from '@/components/form/form-screen';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { useRecordForm } from '@/hooks/use-record-form';
import { pickChangedValues } from '@/lib/changed-values';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';

import { VehicleDeactivationSheet } from './vehicle-deactivation-sheet';
import { VehicleFormFields } from './vehicle-form-fields';
import { createVehicleSchema, toVehicleFormValues, type VehicleFields } from './vehicle-form-schema';

function VehicleForm({ vehicle }: { vehicle?: Schemas['Vehicle'] }): ReactElement {
  const text = useText();
  const labels = text.fleet.vehicles;
  const navigation = useNavigation();
  const [unconfirmedFields, setUnconfirmedFields] = useState<VehicleFields>();
  const { form, allowLeaving } = useRecordForm(createVehicleSchema(text), toVehicleFormValues(vehicle));
  const { dirtyFields } = form.formState;
  const showSubmitError = useSubmitErrorHandler(form, { duplicate_reg_no: 'reg_no' });
  const save = useApiMutation(
    (api, fields: VehicleFields, clientId) =>
      vehicle
        ? api.patch('/vehicles/{id}', { path: { id: vehicle.id }, body: pickChangedValues(fields, dirtyFields) })
        : api.post('/vehicles', { body: { ...fields, client_id: clientId } }),
    { getUpdatedKey: ({ id }) => getQueryKey('/vehicles/{id}', { path: { id } }) },
  );

  const saveVehicle = (fields: VehicleFields): void =>
    save.mutate(fields, {
      onSuccess: () => {
        showToast('success', labels.saved);
        allowLeaving();
        navigation.goBack();
      },
      onError: showSubmitError,
      onSettled: () => setUnconfirmedFields(undefined),
    });
  const submitForm = form.handleSubmit((fields) =>
    vehicle?.active && !fields.active ? setUnconfirmedFields(fields) : saveVehicle(fields),
  );

  return (
    <FormScreen
      title={vehicle ? labels.edit : labels.add}
      subtitle={vehicle?.reg_no}
      footer={<Button label={labels.save} isLoading={save.isPending} onPress={submitForm} />}
    >
      <VehicleFormFields form={form} />
      {vehicle && unconfirmedFields && (
        <VehicleDeactivationSheet
          vehicle={vehicle}
          isSaving={save.isPending}
          onConfirm={() => saveVehicle(unconfirmedFields)}
          onClose={() => setUnconfirmedFields(undefined)}
        />
      )}
    </FormScreen>
  );
}

function EditVehicleForm({ vehicleId }: { vehicleId: string }): ReactElement {
  const labels = useText().fleet.vehicles;
  const query = useApiQuery('/vehicles/{id}', { path: { id: vehicleId } });
  return (
    <FormLoader title={labels.edit} query={query}>
      {(vehicle) => <VehicleForm vehicle={vehicle} />}
    </FormLoader>
  );
}

export function VehicleFormScreen({ route }: ScreenPropsOf<'VehicleForm'>): ReactElement {
  const vehicleId = route.params?.vehicleId;
  return vehicleId ? <EditVehicleForm vehicleId={vehicleId} /> : <VehicleForm />;
}
