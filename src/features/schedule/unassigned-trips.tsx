import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import type { Trip } from '@/api/types';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';

const PAGE_PADDING = 16;
const CARD_GAP = 8;
/** How much of the next card shows, as the hint that there are more. */
const PEEK_WIDTH = 16;

interface UnassignedTripsProps {
  trips: Trip[];
  date: string;
  onAssign: (trip: Trip) => void;
}

/** The day's trips that lack a driver or a vehicle, side by side so that the board keeps its height. */
export function UnassignedTrips({ trips, date, onAssign }: UnassignedTripsProps): ReactElement | null {
  const text = useText();
  const { schedule, common } = text;
  const format = useFormat();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  if (trips.length === 0) return null;

  const cardWidth = width - 2 * PAGE_PADDING - (trips.length > 1 ? PEEK_WIDTH : 0);
  const formatTime = (instant: string): string =>
    format.localDate(instant) === date ? format.time(instant) : format.dateTime(instant);

  const renderTrip = (trip: Trip): ReactElement => (
    <View style={{ width: cardWidth }}>
      <Card className="flex-1 flex-row items-center p-0 pr-3.5">
        <View className="flex-1">
          <Row
            icon={width / fontScale < 360 ? undefined : 'person-search'}
            tone="warning"
            title={schedule.unassigned(trip.number)}
            subtitle={text.trips.interval(formatTime(trip.start_at), formatTime(trip.end_at))}
            trailing={false}
            onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
          >
            <Text variant="caption" numberOfLines={1}>
              {joinDetails(trip.vehicle_type, common.passengers(trip.pax), trip.pickup)}
            </Text>
          </Row>
        </View>
        <Button
          variant="link"
          label={schedule.assign}
          accessibilityLabel={schedule.assignTrip(trip.number)}
          onPress={() => onAssign(trip)}
        />
      </Card>
    </View>
  );

  return (
    <FlatList
      horizontal
      data={trips}
      keyExtractor={(trip) => trip.id}
      renderItem={({ item }) => renderTrip(item)}
      snapToInterval={cardWidth + CARD_GAP}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerStyle={{ gap: CARD_GAP, paddingHorizontal: PAGE_PADDING, paddingVertical: 12 }}
    />
  );
}
