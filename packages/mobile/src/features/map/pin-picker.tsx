import type { Coordinates } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Notice } from '@/components/notice';
import { radius } from '@/theme';
import { useTileUrl } from './map-queries';
import {
  getCentreOffset,
  getEnclosingRegion,
  roundCoordinates,
  type MapRegion,
} from './map-region';
import { TileMap } from './tile-map';

const PIN_SIZE = 48;
/** Five decimals are about a metre. */
const COORDINATE_DIGIT_COUNT = 5;
/** A smaller offset comes from a zoom around the centre, which the map rounds to whole pixels. */
const MIN_DRAG_OFFSET = 0.005;

interface PinPickerProps {
  position: Coordinates | null;
  /** Where the map starts until there is a `position`, such as the centre of the city. */
  fallbackPosition: Coordinates;
  onChange: (position: Coordinates) => void;
}

/** A fixed pin over a map that the user drags. Renders nothing if no map is configured. */
export function PinPicker(props: PinPickerProps): ReactElement | null {
  const tileUrl = useTileUrl();
  const centre = props.position ?? props.fallbackPosition;
  if (!tileUrl) return null;

  function reportDrag(region: MapRegion): void {
    if (getCentreOffset(region, centre) < MIN_DRAG_OFFSET) return;
    props.onChange(roundCoordinates(region, COORDINATE_DIGIT_COUNT));
  }

  return (
    <TileMap
      tileUrl={tileUrl}
      initialRegion={getEnclosingRegion([centre])}
      centre={centre}
      onRegionChange={reportDrag}
      style={styles.map}
      fallback={<Notice icon="map" text="The map did not load. Type the coordinates instead." />}
    >
      <View style={styles.pin}>
        <Icon name="pin" size={PIN_SIZE} color="heroEnd" />
      </View>
    </TileMap>
  );
}

const styles = StyleSheet.create({
  map: { height: 260, borderRadius: radius.card },
  pin: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: -PIN_SIZE / 2,
    // The glyph's tip is a twelfth of its height above its lower edge.
    marginTop: (-PIN_SIZE * 11) / 12,
    pointerEvents: 'none',
  },
});
