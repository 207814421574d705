import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import type { Trip } from '@/api/types';
import { useSubmitErrorHandler } from '@/api/use-submit-error-handler';
import { FormScreen } from '@/components/form/form-screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CustomerField } from '@/features/customers/customer-field';
import { hasNotStarted } from '@/features/trips/trip-rules';
import { useRecordForm } from '@/hooks/use-record-form';
import { pickChangedValues } from '@/lib/changed-values';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';

import { createItinerarySchema, toItineraryValues } from './itinerary-schema';
import { RouteFields } from './route-fields';
import { useTripUpdate } from './use-trip-update';

export function EditTripForm({ trip }: { trip: Trip }): ReactElement {
  const text = useText();
  const { bookings } = text;
  const hasStarted = !hasNotStarted(trip);
  const { form, allowLeaving } = useRecordForm(createItinerarySchema(text), toItineraryValues(trip));
  const { dirtyFields } = form.formState;
  const { updateTrip, isSaving } = useTripUpdate({
    tripId: trip.id,
    successMessage: bookings.saved,
    allowLeaving,
    onError: useSubmitErrorHandler(form, { assignment_conflict: 'end_at', customer_archived: 'customer' }),
  });
  const submitForm = form.handleSubmit((values) => {
    const { customer, ...changes } = pickChangedValues(values, dirtyFields);
    updateTrip({ ...changes, customer_id: customer?.id });
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        title={bookings.editTrip}
        subtitle={joinDetails(trip.number, trip.customer.name)}
        footer={<Button label={bookings.saveChanges} isLoading={isSaving} onPress={submitForm} />}
      >
        {hasStarted ? <Banner tone="info" icon="info-outline" {...bookings.started} /> : <CustomerField />}
        <RouteFields hasStarted={hasStarted} />
      </FormScreen>
    </FormProvider>
  );
}
