import type { ComponentType, ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Trip } from '@/api/types';
import type { Coordinates, MapPinProps } from '@/device/types';
import { useText } from '@/locales/use-text';
import { getLastPosition, useLivePositions } from '@/realtime/live-positions';
import { useColors } from '@/theme/use-colors';

import { POSITION_TONES } from './live-trip-row';
import { MapPanel } from './map-panel';
import { usePositionState } from './use-position-state';

interface LiveMapProps {
  trips: Trip[];
  onOpenTrip: (trip: Trip) => void;
}

export function LiveMap({ trips, onOpenTrip }: LiveMapProps): ReactElement {
  const { liveMap } = useText();
  const livePositions = useLivePositions();

  function getPoints(): Coordinates[] {
    const events = livePositions.getState();
    return trips.flatMap((trip) => (trip.location_shared && getLastPosition(trip, events[trip.id])) || []);
  }
  // A vehicle that moves leaves the count unchanged, so only its own pin renders and the view stays where it is.
  const pinCount = useStore(livePositions, () => getPoints().length);

  return (
    <MapPanel
      accessibilityLabel={liveMap.mapLabel}
      fitLabel={liveMap.showAll}
      fitKey={String(pinCount)}
      getPoints={getPoints}
      renderPins={(Pin) =>
        trips.map((trip) => <TripPin key={trip.id} Pin={Pin} trip={trip} onPress={() => onOpenTrip(trip)} />)
      }
    />
  );
}

interface TripPinProps {
  Pin: ComponentType<MapPinProps>;
  trip: Trip;
  onPress: () => void;
}

function TripPin({ Pin, trip, onPress }: TripPinProps): ReactElement | null {
  const colors = useColors();
  const state = usePositionState(trip);
  if (state.status === 'not_shared') return null;

  const { lat, lng } = state.position;
  return <Pin lat={lat} lng={lng} label={trip.number} color={colors[POSITION_TONES[state.status]]} onPress={onPress} />;
}
