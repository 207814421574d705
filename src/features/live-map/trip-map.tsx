import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/row';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/join-details';
import { useText } from '@/locales/use-text';
import { useColors } from '@/theme/use-colors';

import { formatCoordinates } from './format-coordinates';
import { POSITION_TONES } from './live-trip-row';
import { MapPanel } from './map-panel';
import { PositionStatus } from './position-status';
import { usePositionState } from './use-position-state';
import { useTrail } from './use-trail';

/** Trip Detail's Map tab: the trail and the last position. */
export function TripMap({ trip }: { trip: Trip }): ReactElement {
  const { liveMap } = useText();
  return trip.started_at ? <StartedTripMap trip={trip} /> : <EmptyState icon="route" {...liveMap.notStarted} />;
}

function StartedTripMap({ trip }: { trip: Trip }): ReactElement {
  const { liveMap } = useText();
  const format = useFormat();
  const colors = useColors();
  const trail = useTrail(trip);
  const { status } = usePositionState(trip);
  const lastPosition = trail.at(-1);
  if (!lastPosition) {
    return (
      <EmptyState icon="location-off" tone="muted" title={liveMap.notShared} message={liveMap.noPositionMessage} />
    );
  }

  const isInProgress = trip.status === 'in_progress';
  const tone = isInProgress ? POSITION_TONES[status] : 'primary';
  const { lat, lng, recorded_at } = lastPosition;
  return (
    <View className="flex-1">
      <MapPanel
        accessibilityLabel={liveMap.tripMapLabel(trip.number)}
        fitLabel={liveMap.showTrail}
        // The first point changes once, when the fetched trail replaces the lone last position.
        fitKey={trail[0]?.recorded_at ?? ''}
        getPoints={() => trail}
        trail={{ points: trail, color: colors.info }}
        renderPins={(Pin) => (
          <Pin lat={lat} lng={lng} label={trip.vehicle?.reg_no ?? trip.number} color={colors[tone]} />
        )}
      />
      <View className="bg-surface">
        <Row
          icon="place"
          tone={tone}
          title={liveMap.lastPosition}
          subtitle={joinDetails(format.dateTime(recorded_at), formatCoordinates(lastPosition))}
        >
          {isInProgress && <PositionStatus trip={trip} />}
        </Row>
      </View>
    </View>
  );
}
