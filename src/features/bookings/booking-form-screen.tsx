import type { ReactElement } from 'react';

import { FormLoader } from '@/components/form/form-loader';
import { useFormat } from '@/hooks/use-format';
import { parseDateParam } from '@/lib/date-param';
import { toInstant } from '@/lib/time-zone';
import { useText } from '@/locales/use-text';
import type { ScreenPropsOf } from '@/navigation/routes';

import { EditTripForm } from './edit-trip-form';
import { calculateShiftedEnd, EMPTY_ITINERARY } from './itinerary-schema';
import { NewBookingForm } from './new-booking-form';
import { TripEditLoader } from './trip-edit-loader';
import { useNewBookingValues } from './use-new-booking-values';

const DEFAULT_START_TIME = '09:00';

function NewBookingLoader({ customerId, date }: { customerId?: string; date?: string }): ReactElement {
  const { bookings } = useText();
  const { timeZone } = useFormat();
  const query = useNewBookingValues(customerId);
  const startAt = date ? toInstant(date, DEFAULT_START_TIME, timeZone) : null;
  const interval = { start_at: startAt, end_at: startAt && calculateShiftedEnd(EMPTY_ITINERARY, startAt) };
  return (
    <FormLoader title={bookings.newBooking} query={query}>
      {(values) => <NewBookingForm initialValues={{ ...values, ...interval }} />}
    </FormLoader>
  );
}

export function BookingFormScreen({ route }: ScreenPropsOf<'BookingForm'>): ReactElement {
  const { bookings } = useText();
  const { tripId, customerId, date } = route.params ?? {};
  if (!tripId) return <NewBookingLoader customerId={customerId} date={parseDateParam(date)} />;
  return (
    <TripEditLoader title={bookings.editTrip} tripId={tripId} part="itinerary">
      {(trip) => <EditTripForm trip={trip} />}
    </TripEditLoader>
  );
}
