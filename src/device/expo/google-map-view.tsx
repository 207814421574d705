import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';

import { calculateRegion } from '../map-region';
import type { Coordinates, MapPinProps, MapViewProps } from '../types';

export function GoogleMapView({
  accessibilityLabel,
  visiblePoints,
  trail,
  colorScheme,
  renderPins,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => calculateRegion(visiblePoints));

  useEffect(() => {
    mapRef.current?.animateToRegion(calculateRegion(visiblePoints));
  }, [visiblePoints]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={accessibilityLabel}
      initialRegion={initialRegion}
      userInterfaceStyle={colorScheme}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
    >
      {trail && <Polyline coordinates={trail.points.map(convertToLatLng)} strokeColor={trail.color} strokeWidth={4} />}
      {renderPins(GoogleMapPin)}
    </MapView>
  );
}

function GoogleMapPin({ label, color, onPress, ...coordinates }: MapPinProps): ReactElement {
  return (
    <Marker
      // Android ignores a change of pinColor on a mounted marker.
      key={color}
      coordinate={convertToLatLng(coordinates)}
      title={label}
      pinColor={color}
      tracksViewChanges={false}
      onPress={onPress}
    />
  );
}

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}
