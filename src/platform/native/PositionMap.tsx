import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {Circle, Marker, type Region} from 'react-native-maps';
import type {PositionMapProps} from '..';
import type {Position} from '../../../domain/position';
import {COLORS} from '../../theme';

const METERS_PER_LATITUDE_DEGREE = 111_320;
const MIN_SPAN_M = 400;

/** Returns a square region twice as wide as the accuracy circle. */
function toRegion({lat, lng, accuracyM}: Position): Region {
  const spanM = Math.max(MIN_SPAN_M, 4 * accuracyM);
  const latitudeDelta = spanM / METERS_PER_LATITUDE_DEGREE;
  const longitudeDelta = latitudeDelta / Math.cos((lat * Math.PI) / 180);
  return {
    latitude: lat,
    longitude: lng,
    // MapKit throws on a span larger than the globe.
    latitudeDelta: Math.min(latitudeDelta, 90),
    longitudeDelta: Math.min(longitudeDelta, 180),
  };
}

export function PositionMap({
  position,
  markerColor,
  accessibilityLabel,
}: PositionMapProps): ReactNode {
  const coordinate = {latitude: position.lat, longitude: position.lng};
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={styles.map}>
      <MapView
        style={styles.map}
        region={toRegion(position)}
        // A drag scrolls the screen, so the pin stays in view.
        scrollEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}>
        <Circle
          center={coordinate}
          radius={position.accuracyM}
          strokeColor={COLORS.primary}
          fillColor={`${COLORS.primary}33`}
        />
        <Marker coordinate={coordinate} pinColor={markerColor} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1},
});
