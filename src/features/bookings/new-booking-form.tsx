import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import type { RequestBody } from '@/api/types';
import { useSubmitErrorHandler } from '@/api/use-submit-error-handler';
import { FormScreen } from '@/components/form/form-screen';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { LiveTotal } from '@/features/pricing/live-totals';
import { createPriceSchema } from '@/features/pricing/price-schema';
import { useTripMutation } from '@/features/trips/use-trip-mutation';
import { useRecordForm } from '@/hooks/use-record-form';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';

import { BookingFields } from './booking-fields';
import { createItinerarySchema, toRequestBody } from './itinerary-schema';
import type { BookingValues } from './use-new-booking-values';

export function NewBookingForm({ initialValues }: { initialValues: BookingValues }): ReactElement {
  const text = useText();
  const navigation = useNavigation<ScreenPropsOf<'BookingForm'>['navigation']>();
  const { form, allowLeaving } = useRecordForm(createItinerarySchema(text).and(createPriceSchema(text)), initialValues);
  const showSubmitError = useSubmitErrorHandler(form, { customer_archived: 'customer' });
  const save = useTripMutation((api, body: RequestBody<'post', '/trips'>, clientId) =>
    api.post('/trips', { body: { ...body, client_id: clientId } }),
  );
  const submitForm = form.handleSubmit((values) =>
    save.mutate(toRequestBody(values), {
      onSuccess: (trip) => {
        showToast('success', text.bookings.booked(trip.number));
        allowLeaving();
        navigation.replace('TripDetail', { tripId: trip.id });
      },
      onError: showSubmitError,
    }),
  );

  return (
    <FormProvider {...form}>
      <FormScreen
        title={text.bookings.newBooking}
        footer={
          <>
            <LiveTotal />
            <Button icon="event-available" label={text.bookings.book} isLoading={save.isPending} onPress={submitForm} />
          </>
        }
      >
        <BookingFields />
      </FormScreen>
    </FormProvider>
  );
}
