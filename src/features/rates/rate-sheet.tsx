import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { Schemas } from '@/api/types';
import { useApiMutation } from '@/api/use-api-mutation';
import { useErrorToast } from '@/api/use-error-toast';
import { useSubmitErrorHandler } from '@/api/use-submit-error-handler';
import { FormTextField } from '@/components/form/form-text-field';
import { SuggestingField } from '@/components/form/suggesting-field';
import { Button } from '@/components/ui/button';
import { confirmAction } from '@/components/ui/dialog';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { createVehicleTypeSchema } from '@/features/bookings/itinerary-schema';
import { useBookingDefaults } from '@/features/bookings/use-booking-defaults';
import { createLineSchema } from '@/features/pricing/price-schema';
import { useFormat } from '@/hooks/use-format';
import { allowBlank } from '@/lib/field-schemas';
import { toInputText } from '@/lib/format-number';
import { useText } from '@/locales/use-text';

type SavedRate = Schemas['SavedRate'];

function DeleteRateButton({ savedRate, onDeleted }: { savedRate: SavedRate; onDeleted: () => void }): ReactElement {
  const { rates } = useText();
  const showError = useErrorToast();
  const deletion = useApiMutation((api) => api.delete('/saved-rates/{id}', { path: { id: savedRate.id } }));

  const deleteRate = async (): Promise<void> => {
    if (!(await confirmAction({ ...rates.deleteDialog, isDestructive: true }))) return;
    deletion.mutate(undefined, {
      onSuccess: () => {
        showToast('success', rates.deleted);
        onDeleted();
      },
      onError: showError,
    });
  };

  return <Button variant="destructive" label={rates.delete} isLoading={deletion.isPending} onPress={deleteRate} />;
}

/** Edits `savedRate`, or creates a rate when it is absent. */
export function RateSheet({ savedRate, onClose }: { savedRate?: SavedRate; onClose: () => void }): ReactElement {
  const text = useText();
  const { rates, pricing } = text;
  const { currencySymbol } = useFormat();
  const vehicleTypes = useBookingDefaults().data?.vehicle_types;
  const form = useForm({
    resolver: zodResolver(
      createLineSchema(text)
        .omit({ qty: true })
        .extend({ vehicle_type: allowBlank(createVehicleTypeSchema(text)) }),
    ),
    defaultValues: {
      description: savedRate?.description ?? '',
      rate: savedRate ? toInputText(savedRate.rate) : '',
      vehicle_type: savedRate?.vehicle_type ?? '',
    },
  });
  const showSubmitError = useSubmitErrorHandler(form);
  const save = useApiMutation((api, body: Omit<SavedRate, 'id'>, clientId) =>
    savedRate
      ? api.put('/saved-rates/{id}', { path: { id: savedRate.id }, body })
      : api.post('/saved-rates', { body: { ...body, client_id: clientId } }),
  );
  const submitForm = form.handleSubmit((values) =>
    save.mutate(values, {
      onSuccess: () => {
        showToast('success', rates.saved);
        onClose();
      },
      onError: showSubmitError,
    }),
  );

  return (
    <Sheet
      title={savedRate ? rates.editRate : rates.newRate}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <Button label={rates.save} isLoading={save.isPending} onPress={submitForm} />
          {savedRate && <DeleteRateButton savedRate={savedRate} onDeleted={onClose} />}
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="description"
        label={pricing.description}
        placeholder={rates.descriptionExample}
      />
      <FormTextField control={form.control} name="rate" label={pricing.rate} kind="decimal" prefix={currencySymbol} />
      <SuggestingField
        control={form.control}
        name="vehicle_type"
        label={text.bookings.vehicleType}
        placeholder={rates.anyVehicle}
        suggestions={vehicleTypes}
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
