import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import type { Coordinates } from '../../domain/distance';

const REGION_DELTA_DEGREES = 0.006;

export interface MapProps {
  pin: Coordinates;
  pinColor: string;
  isDark: boolean;
  /** Makes the map interactive: a tap or a drag moves the pin. */
  onPinChange?: (pin: Coordinates) => void;
}

export default function DeviceMap({ pin, pinColor, isDark, onPinChange }: MapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const isInteractive = onPinChange !== undefined;
  const coordinate = { latitude: pin.lat, longitude: pin.lng };
  const handleMove = (event: { nativeEvent: { coordinate: typeof coordinate } }): void => {
    const { latitude, longitude } = event.nativeEvent.coordinate;
    onPinChange?.({ lat: latitude, lng: longitude });
  };

  // Moves only the centre: a controlled `region` would reset the zoom with each move of the pin.
  useEffect(() => {
    if (isReady)
      mapRef.current?.animateCamera({ center: { latitude: pin.lat, longitude: pin.lng } });
  }, [isReady, pin.lat, pin.lng]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      initialRegion={{
        ...coordinate,
        latitudeDelta: REGION_DELTA_DEGREES,
        longitudeDelta: REGION_DELTA_DEGREES,
      }}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPress={handleMove}
      // A tap on a labelled point of interest does not fire `onPress`.
      onPoiClick={handleMove}
    >
      <Marker
        coordinate={coordinate}
        pinColor={pinColor}
        draggable={isInteractive}
        onDragEnd={handleMove}
      />
    </MapView>
  );
}
