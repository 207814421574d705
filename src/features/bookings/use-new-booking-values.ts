import { useApiQuery } from '@/api/use-api-query';
import type { QueryState } from '@/components/query-view';
import { createEmptyPrice, type PriceValues } from '@/features/pricing/price-schema';

import { EMPTY_ITINERARY, toContact, type ItineraryValues } from './itinerary-schema';
import { useBookingDefaults } from './use-booking-defaults';

export type BookingValues = ItineraryValues & PriceValues;

/** Loads the initial values of a new quotation or booking: the last-used tax rate, and the customer if one is given. */
export function useNewBookingValues(customerId: string | undefined): QueryState<BookingValues> {
  const defaults = useBookingDefaults();
  const customer = useApiQuery('/customers/{id}', { path: { id: customerId ?? '' } }, { enabled: Boolean(customerId) });

  if (!defaults.data) return { data: undefined, error: defaults.error, refetch: defaults.refetch };
  if (customerId && !customer.data) return { data: undefined, error: customer.error, refetch: customer.refetch };
  return {
    data: {
      ...EMPTY_ITINERARY,
      ...createEmptyPrice(defaults.data.tax_pct),
      customer: customer.data ? toContact(customer.data) : null,
    },
    error: null,
    refetch: defaults.refetch,
  };
}
