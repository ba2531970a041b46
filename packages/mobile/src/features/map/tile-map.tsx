import { Suspense, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '@/theme';
import { MapAttribution } from './map-attribution';
import { MapCanvas } from './map-canvas';
import type { MapCanvasProps } from './map-canvas-props';
import { useTileStatus } from './map-queries';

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
      <MapAttribution />
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  placeholder: { flex: 1 },
}));
