import { Suspense, type ReactElement, type ReactNode } from 'react';
import { Linking, View, type StyleProp, type ViewStyle } from 'react-native';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { createStyles, radius, spacing } from '@/theme';
import { MapCanvas } from './map-canvas';
import type { MapCanvasProps } from './map-canvas-props';
import { useTileStatus } from './map-queries';

const ATTRIBUTION_LINKS = [
  { title: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' },
  { title: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { title: 'Improve this map', url: 'https://www.mapbox.com/map-feedback/' },
];

interface TileMapProps extends MapCanvasProps {
  style: StyleProp<ViewStyle>;
  /** Shown instead of the map if its tiles do not load. */
  fallback: ReactElement;
  /** Absolutely positioned over the map. */
  children?: ReactNode;
}

export function TileMap({ style, fallback, children, ...canvas }: TileMapProps): ReactElement {
  const styles = useStyles();
  const tileStatus = useTileStatus(canvas.tileUrl);
  if (tileStatus === 'failed') return fallback;

  const placeholder = (
    <View accessible role="progressbar" aria-label="Loading" style={styles.placeholder} />
  );
  return (
    <View style={[styles.frame, style]}>
      <Suspense fallback={placeholder}>
        {tileStatus === 'ready' ? <MapCanvas {...canvas} /> : placeholder}
      </Suspense>
      <Row style={styles.attribution}>
        {ATTRIBUTION_LINKS.map(({ title, url }) => (
          <Text
            key={url}
            role="link"
            variant="caption"
            color="neutral"
            maxFontSizeMultiplier={1}
            numberOfLines={1}
            onPress={() => void Linking.openURL(url)}
          >
            {title}
          </Text>
        ))}
      </Row>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  placeholder: { flex: 1 },
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderTopLeftRadius: radius.tag,
    backgroundColor: colors.surface,
  },
}));
