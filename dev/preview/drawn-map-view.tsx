import { createContext, useContext, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { calculateRegion } from '@/device/map-region';
import type { Coordinates, MapPinProps, MapViewProps } from '@/device/types';
import { useColors } from '@/theme/use-colors';

import { MapBackdrop } from './map-backdrop';

const PIN_BOX = { width: 120, height: 56 };

type Projection = (point: Coordinates) => { x: number; y: number };

const ProjectionContext = createContext<Projection>(() => ({ x: 0, y: 0 }));

function createProjection(points: Coordinates[], width: number, height: number): Projection {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = calculateRegion(points);
  const pixelsPerDegree = Math.min(width / longitudeDelta, (height - PIN_BOX.height) / latitudeDelta);
  return ({ lat, lng }) => ({
    x: width / 2 + (lng - longitude) * pixelsPerDegree,
    y: (height + PIN_BOX.height / 2) / 2 - (lat - latitude) * pixelsPerDegree,
  });
}

/** Draws real pins and trails, to scale, over an invented landscape. */
export function DrawnMapView(props: MapViewProps): ReactElement {
  const { accessibilityLabel, visiblePoints, trail, colorScheme, renderPins } = props;
  const { surface } = useColors();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const project = createProjection(visiblePoints, size.width, size.height);
  const trailPoints = trail?.points.map(project) ?? [];
  const polyline = trailPoints.map(({ x, y }) => `${x},${y}`).join(' ');

  return (
    <View
      role="group"
      aria-label={accessibilityLabel}
      style={StyleSheet.absoluteFill}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <MapBackdrop colorScheme={colorScheme} />
      {trailPoints[0] && (
        <svg
          aria-hidden
          fill="none"
          strokeLinejoin="round"
          style={{ position: 'absolute', width: '100%', height: '100%' }}
        >
          <polyline points={polyline} stroke={surface} strokeWidth={8} />
          <polyline points={polyline} stroke={trail?.color} strokeWidth={4} />
          <circle
            cx={trailPoints[0].x}
            cy={trailPoints[0].y}
            r={5}
            fill={surface}
            stroke={trail?.color}
            strokeWidth={3}
          />
        </svg>
      )}
      <ProjectionContext value={project}>{size.width > 0 && renderPins(DrawnPin)}</ProjectionContext>
    </View>
  );
}

function DrawnPin({ label, color, onPress, ...coordinates }: MapPinProps): ReactElement {
  const { x, y } = useContext(ProjectionContext)(coordinates);
  const { surface } = useColors();
  return (
    <View
      className="absolute items-center justify-end"
      style={{ ...PIN_BOX, left: x - PIN_BOX.width / 2, top: y - PIN_BOX.height, pointerEvents: 'box-none' }}
    >
      <Pressable role={onPress ? 'button' : 'img'} aria-label={label} onPress={onPress} className="items-center">
        <View className="rounded-md border border-border bg-surface px-1.5">
          <Text variant="caption" color="foreground" numberOfLines={1} className="font-bold">
            {label}
          </Text>
        </View>
        <svg aria-hidden width={26} height={34} viewBox="0 0 26 34">
          <path
            d="M13 33C6 24 1 19 1 13a12 12 0 0 1 24 0c0 6-5 11-12 20Z"
            fill={color}
            stroke={surface}
            strokeWidth={2}
          />
          <circle cx={13} cy={13} r={4} fill={surface} />
        </svg>
      </Pressable>
    </View>
  );
}
