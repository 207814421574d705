import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { CustomerField } from '@/features/customers/customer-field';
import { PriceEditor } from '@/features/pricing/price-editor';

import type { Itinerary, ItineraryValues } from './itinerary-schema';
import { RouteCard } from './route-card';
import { RouteFields } from './route-fields';

/** The customer, route and price of the enclosing form. `savedItinerary` shows as a card until it is tapped. */
export function BookingFields({ savedItinerary }: { savedItinerary?: Itinerary }): ReactElement {
  const [isEditingRoute, setIsEditingRoute] = useState(false);
  const vehicleType = useWatch<ItineraryValues, 'vehicle_type'>({ name: 'vehicle_type' });
  return (
    <>
      <CustomerField />
      {savedItinerary && !isEditingRoute ? (
        <RouteCard itinerary={savedItinerary} onEdit={() => setIsEditingRoute(true)} />
      ) : (
        <RouteFields />
      )}
      <PriceEditor vehicleType={vehicleType} />
    </>
  );
}
