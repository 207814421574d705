import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RouteSummary } from '@/components/route-summary';
import { Card, Divider } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';

import type { Itinerary } from './itinerary-schema';

/** The places, times and party of `itinerary`. With `onEdit`, the card is a button. */
export function RouteCard({ itinerary, onEdit }: { itinerary: Itinerary; onEdit?: () => void }): ReactElement {
  const { common } = useText();
  const format = useFormat();
  return (
    <Card onPress={onEdit} className="gap-3">
      <RouteSummary
        pickup={itinerary.pickup}
        drop={itinerary.drop}
        startText={format.dateTime(itinerary.start_at)}
        endText={format.dateTime(itinerary.end_at)}
      />
      <Divider className="-mx-3.5" />
      <View className="-my-0.5 flex-row items-center gap-2">
        <Icon name="directions-car" size={16} color="muted" />
        <Text variant="caption" className="flex-1">
          {joinDetails(itinerary.vehicle_type, common.passengers(itinerary.pax))}
        </Text>
        {onEdit && (
          <Text variant="label" color="info">
            {common.edit}
          </Text>
        )}
      </View>
    </Card>
  );
}
