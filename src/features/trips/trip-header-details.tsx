import { useState, type ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import type { Trip } from '@/api/types';
import { CallButton } from '@/components/call-button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';
import { useMember } from '@/session/use-session';

import { TripRoute } from './trip-route';

/** Below this height, measured in text-scaled points, the full header would leave too little room for the tabs. */
const MIN_FULL_HEADER_HEIGHT = 660;

function HeaderFact({ value, caption }: { value: string; caption: string }): ReactElement {
  return (
    <View accessible className="min-w-24 shrink grow">
      <Text color="on-header" numberOfLines={2} maxFontSizeMultiplier={1.4} className="font-bold">
        {value}
      </Text>
      <Text variant="caption" color="on-header-muted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
        {caption}
      </Text>
    </View>
  );
}

/** The driver and vehicle, with a call to the person at the other end: the driver, or for the driver the customer. */
function AssignmentCard({ trip }: { trip: Trip }): ReactElement {
  const { trips, common } = useText();
  const { driver, vehicle, customer } = trip;
  const isDriving = driver?.id === useMember().id;
  const contact = isDriving ? customer : driver;
  const vehicleDetails = vehicle ? joinDetails(vehicle.type, common.seats(vehicle.seats)) : trip.vehicle_type;
  return (
    <View className="min-h-14 flex-row items-center gap-3 rounded-[14px] bg-header-raised py-1.5 pl-3 pr-1.5">
      {!isDriving && <HeaderFact value={driver?.name ?? trips.noDriver} caption={trips.driver} />}
      <HeaderFact
        value={vehicle?.reg_no ?? trips.noVehicle}
        caption={isDriving ? joinDetails(driver?.name, vehicle?.type) : vehicleDetails}
      />
      {isDriving && <HeaderFact value={customer.phone} caption={trips.customer} />}
      {contact?.phone ? <CallButton variant="header" name={contact.name} phone={contact.phone} /> : null}
    </View>
  );
}

/** The route and assignment in the header band. On a short screen or with large text they fold into one line. */
export function TripHeaderDetails({ trip }: { trip: Trip }): ReactElement {
  const { common, trips } = useText();
  const { height, fontScale } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = height / fontScale < MIN_FULL_HEADER_HEIGHT;
  return (
    <>
      {isCollapsible && (
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="-my-3 min-h-11 flex-row items-center gap-2 active:opacity-60"
        >
          <Text variant="label" color="on-header" numberOfLines={1} maxFontSizeMultiplier={1.4} className="flex-1">
            {isExpanded ? trips.hideDetails : common.route(trip.pickup, trip.drop)}
          </Text>
          <Icon name={isExpanded ? 'expand-less' : 'expand-more'} color="on-header" />
        </Pressable>
      )}
      {(isExpanded || !isCollapsible) && (
        <>
          <TripRoute trip={trip} isOnHeader />
          <AssignmentCard trip={trip} />
        </>
      )}
    </>
  );
}
