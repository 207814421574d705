import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { DateTimeField } from '@/components/date-field';
import { FormDateField } from '@/components/form/form-date-field';
import { FormTextField } from '@/components/form/form-text-field';
import { SuggestingField } from '@/components/form/suggesting-field';
import { useFormField } from '@/components/form/use-form-field';
import { Card, Divider } from '@/components/ui/card';
import { useText } from '@/locales/use-text';

import { calculateShiftedEnd, type ItineraryValues } from './itinerary-schema';
import { useBookingDefaults } from './use-booking-defaults';

/** Moving the start moves the end with it, as a calendar does. */
function StartField(): ReactElement {
  const { bookings } = useText();
  const { control, getValues, setValue, formState } = useFormContext<ItineraryValues>();
  const { value, onChange, error, viewRef } = useFormField({ control, name: 'start_at' });

  const changeStart = (startAt: string): void => {
    const endAt = calculateShiftedEnd(getValues(), startAt);
    onChange(startAt);
    setValue('end_at', endAt, { shouldDirty: true, shouldValidate: formState.isSubmitted });
  };

  return <DateTimeField ref={viewRef} label={bookings.start} value={value} error={error} onChange={changeStart} />;
}

/** The places, times and party of the enclosing form. With `hasStarted`, only what can still change. */
export function RouteFields({ hasStarted = false }: { hasStarted?: boolean }): ReactElement {
  const { bookings } = useText();
  const { control } = useFormContext<ItineraryValues>();
  const defaults = useBookingDefaults().data;
  const placeProps = { control, placeholder: bookings.placeHint, suggestions: defaults?.recent_places };

  return (
    <Card className="gap-3">
      <SuggestingField {...placeProps} name="pickup" label={bookings.pickup} />
      <SuggestingField {...placeProps} name="drop" label={bookings.drop} />
      {!hasStarted && <StartField />}
      <FormDateField control={control} name="end_at" kind="dateTime" label={bookings.end} />
      {!hasStarted && (
        <>
          <Divider className="-mx-3.5 mt-0.5" />
          <SuggestingField
            control={control}
            name="vehicle_type"
            label={bookings.vehicleType}
            placeholder={bookings.anyVehicleType}
            suggestions={defaults?.vehicle_types}
          />
          <FormTextField control={control} name="pax" label={bookings.pax} kind="integer" />
        </>
      )}
    </Card>
  );
}
