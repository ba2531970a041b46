import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, UrlTile } from 'react-native-maps';
import { lightColors } from '@/theme';
import { MAX_ZOOM, type MapCanvasProps } from './map-canvas-props';

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { tileUrl, initialRegion, centre, pins, selectedPinId, onSelectPin } = props;
  const map = useRef<MapView>(null);
  // Apple's map does not report `isGesture`, so its drag and double-tap events set this instead.
  const isMovedByUser = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const { latitude, longitude } = centre ?? {};

  // Android drops a camera change that arrives before the map is ready, so it is sent again.
  useEffect(() => {
    if (latitude === undefined || longitude === undefined) return;
    isMovedByUser.current = false;
    map.current?.setCamera({ center: { latitude, longitude } });
  }, [isReady, latitude, longitude]);

  function markMovedByUser(): void {
    isMovedByUser.current = true;
  }

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      // Android hides its own tiles by map type, iOS by `shouldReplaceMapContent`.
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPanDrag={markMovedByUser}
      onDoublePress={markMovedByUser}
      onRegionChangeComplete={(region, { isGesture }) => {
        if (Platform.OS === 'ios' ? isMovedByUser.current : isGesture) props.onRegionChange(region);
      }}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onSelectPin?.(null);
      }}
    >
      <UrlTile urlTemplate={tileUrl} maximumZ={MAX_ZOOM} shouldReplaceMapContent />
      {pins?.map(({ id, name, ...point }) => (
        <Marker
          // Android reads `pinColor` only when it creates the marker.
          key={`${id}:${id === selectedPinId}`}
          coordinate={{ latitude: point.latitude, longitude: point.longitude }}
          pinColor={id === selectedPinId ? lightColors.danger : lightColors.primary}
          accessibilityLabel={name}
          stopPropagation
          onPress={() => onSelectPin?.(id)}
        />
      ))}
    </MapView>
  );
}
