import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';

import type { Coordinates } from '@/planning/travel';

import type { TripMapProps } from './Device';

const CLOSEST_SPAN = 0.03;

function regionAround(a: Coordinates, b: Coordinates): Region {
  const span = (distance: number, widest: number): number =>
    Math.min(widest, Math.max(CLOSEST_SPAN, Math.abs(distance) * 1.8));
  return {
    latitude: (a.latitude + b.latitude) / 2,
    longitude: (a.longitude + b.longitude) / 2,
    latitudeDelta: span(a.latitude - b.latitude, 180 - Math.abs(a.latitude + b.latitude)),
    longitudeDelta: span(a.longitude - b.longitude, 360),
  };
}

export function PhoneMap({ origin, destination, isDark, onPick }: TripMapProps): ReactNode {
  const first = origin ?? destination;
  if (!first) return null;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      region={regionAround(first, destination ?? first)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      toolbarEnabled={false}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPick(nativeEvent.coordinate);
      }}
    >
      {origin && <Marker coordinate={origin} title="From" pinColor="blue" />}
      {destination && <Marker coordinate={destination} title="To" pinColor="orange" />}
    </MapView>
  );
}
