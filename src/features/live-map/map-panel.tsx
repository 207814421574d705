import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { useDevice } from '@/device/context';
import type { Coordinates, MapViewProps } from '@/device/types';
import { useColorScheme } from '@/theme/use-colors';

interface MapPanelProps extends Pick<MapViewProps, 'accessibilityLabel' | 'trail' | 'renderPins'> {
  /** The points to fit. It is called on mount, when `fitKey` changes and on the fit button, never on a new position. */
  getPoints: () => Coordinates[];
  fitKey: string;
  fitLabel: string;
}

/** The map with its fit button. It renders nothing without a maps key or without a point to show. */
export function MapPanel({ getPoints, fitKey, fitLabel, ...mapProps }: MapPanelProps): ReactElement | null {
  const { MapView } = useDevice();
  const colorScheme = useColorScheme();
  const [fit, setFit] = useState(() => ({ key: fitKey, points: getPoints() }));
  const fitPoints = (): void => setFit({ key: fitKey, points: getPoints() });
  if (fit.key !== fitKey) fitPoints();
  if (!MapView || fit.points.length === 0) return null;

  return (
    <View className="flex-1 overflow-hidden border-b border-border bg-muted-tint">
      <MapView visiblePoints={fit.points} colorScheme={colorScheme} {...mapProps} />
      <View className="absolute bottom-3 right-3">
        <IconButton variant="outlined" icon="zoom-out-map" label={fitLabel} onPress={fitPoints} />
      </View>
    </View>
  );
}
