import { divIcon, type DivIcon, type LatLngBoundsLiteral, type Map as LeafletMap } from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useRef, type ReactElement } from 'react';
import { MapContainer, Marker, TileLayer, useMapEvents } from 'react-leaflet';
import { GLYPHS } from '@/components/icon/glyphs.generated';
import { layout, lightColors } from '@/theme';
import { MAX_ZOOM, type MapCanvasProps } from './map-canvas-props';
import type { MapRegion } from './map-region';
import { ZoomButtons } from './zoom-buttons';

// A stacking context of its own keeps Leaflet's panes below the app's overlays.
const CONTAINER_STYLE = { position: 'absolute', inset: 0, zIndex: 0 } as const;

function createPinIcon(color: string): DivIcon {
  const size = layout.touchTarget;
  return divIcon({
    className: '',
    iconSize: [size, size],
    iconAnchor: [size / 2, size - 4],
    html: `<svg viewBox="0 0 24 24"><path d="${GLYPHS.pin}" fill="${color}" stroke="${lightColors.paper}" stroke-width="0.8"/></svg>`,
  });
}

const PIN_ICON = createPinIcon(lightColors.primary);
const SELECTED_PIN_ICON = createPinIcon(lightColors.danger);

function getBounds(region: MapRegion): LatLngBoundsLiteral {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  return [
    [latitude - latitudeDelta / 2, longitude - longitudeDelta / 2],
    [latitude + latitudeDelta / 2, longitude + longitudeDelta / 2],
  ];
}

function MapController({ centre, onSelectPin, onRegionChange }: MapCanvasProps): null {
  const isRecentring = useRef(false);
  const map = useMapEvents({
    click: () => onSelectPin?.(null),
    moveend() {
      if (isRecentring.current) return;
      const { lat, lng } = map.getCenter().wrap();
      const bounds = map.getBounds();
      onRegionChange({
        latitude: lat,
        longitude: lng,
        latitudeDelta: bounds.getNorth() - bounds.getSouth(),
        longitudeDelta: bounds.getEast() - bounds.getWest(),
      });
    },
  });
  const { latitude, longitude } = centre ?? {};

  useEffect(() => {
    if (latitude === undefined || longitude === undefined) return;
    // Without animation, `panTo` fires `moveend` before it returns.
    isRecentring.current = true;
    map.panTo([latitude, longitude], { animate: false });
    isRecentring.current = false;
  }, [map, latitude, longitude]);
  return null;
}

export default function LeafletCanvas(props: MapCanvasProps): ReactElement {
  const { tileUrl, initialRegion, pins, selectedPinId, onSelectPin } = props;
  const map = useRef<LeafletMap>(null);
  return (
    <>
      <MapContainer
        ref={map}
        zoomControl={false}
        bounds={getBounds(initialRegion)}
        attributionControl={false}
        style={CONTAINER_STYLE}
      >
        <TileLayer url={tileUrl} maxZoom={MAX_ZOOM} />
        {pins?.map(({ id, name, latitude, longitude }) => (
          <Marker
            key={id}
            title={name}
            position={[latitude, longitude]}
            icon={id === selectedPinId ? SELECTED_PIN_ICON : PIN_ICON}
            eventHandlers={{ click: () => onSelectPin?.(id), keypress: () => onSelectPin?.(id) }}
          />
        ))}
        <MapController {...props} />
      </MapContainer>
      <ZoomButtons
        onZoomIn={() => map.current?.zoomIn()}
        onZoomOut={() => map.current?.zoomOut()}
      />
    </>
  );
}
