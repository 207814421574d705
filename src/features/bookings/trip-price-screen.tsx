import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import type { Trip } from '@/api/types';
import { useSubmitErrorHandler } from '@/api/use-submit-error-handler';
import { UnavailableState } from '@/components/error-state';
import { FormScreen } from '@/components/form/form-screen';
import { Button } from '@/components/ui/button';
import { LiveTotal } from '@/features/pricing/live-totals';
import { PriceEditor } from '@/features/pricing/price-editor';
import { createPriceSchema, toPriceValues, type PriceValues } from '@/features/pricing/price-schema';
import { useFormat } from '@/hooks/use-format';
import { useRecordForm } from '@/hooks/use-record-form';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';

import { TripEditLoader } from './trip-edit-loader';
import { useTripUpdate } from './use-trip-update';

function TripPriceForm({ trip, price }: { trip: Trip; price: PriceValues }): ReactElement {
  const text = useText();
  const { bookings } = text;
  const format = useFormat();
  const { form, allowLeaving } = useRecordForm(createPriceSchema(text), toPriceValues(price));
  const { updateTrip, isSaving } = useTripUpdate({
    tripId: trip.id,
    successMessage: bookings.priceSaved,
    allowLeaving,
    onError: useSubmitErrorHandler(form),
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        title={bookings.editPrice}
        subtitle={bookings.agreedAt(trip.number, format.money(trip.agreed_amount))}
        footer={
          <>
            <LiveTotal />
            <Button label={bookings.savePrice} isLoading={isSaving} onPress={form.handleSubmit(updateTrip)} />
          </>
        }
      >
        <PriceEditor vehicleType={trip.vehicle?.type ?? trip.vehicle_type} />
      </FormScreen>
    </FormProvider>
  );
}

export function TripPriceScreen({ route }: ScreenPropsOf<'TripPrice'>): ReactElement {
  const { bookings } = useText();
  return (
    <TripEditLoader title={bookings.editPrice} tripId={route.params.tripId} part="price">
      {(trip) =>
        trip.price ? <TripPriceForm trip={trip} price={trip.price} /> : <UnavailableState reason="notPermitted" />
      }
    </TripEditLoader>
  );
}
