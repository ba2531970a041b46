import { useRef, useState, type ReactElement } from 'react';
import {
  ActivityIndicator,
  Animated,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { RemoteImage } from '@/components/remote-image';
import { spacing, useColors } from '@/theme';
import { applyZoomChange, measureTouches, type TouchSample, type ZoomChange } from './zoom';

const BUTTON_ZOOM_FACTOR = 1.6;

/** Pinch or use the buttons to zoom, and drag to pan. It fills its parent. */
export function ZoomableImage({ path, label }: { path: string; label: string }): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));
  const [offset] = useState(() => new Animated.ValueXY());
  const colors = useColors();
  const [loadState, setLoadState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const zoom = useRef({ scale: 1, x: 0, y: 0 });
  const frame = useRef({ width: 0, height: 0 });
  const previousSample = useRef<TouchSample | null>(null);

  function changeZoom(change: ZoomChange): void {
    zoom.current = applyZoomChange(zoom.current, change, frame.current);
    scale.setValue(zoom.current.scale);
    offset.setValue(zoom.current);
  }

  function followTouches({ nativeEvent }: GestureResponderEvent): void {
    const sample = measureTouches(nativeEvent.touches);
    const previous = previousSample.current;
    previousSample.current = sample;
    if (!sample || sample.touchCount !== previous?.touchCount) return;
    changeZoom({
      factor: sample.spread / previous.spread,
      dx: sample.x - previous.x,
      dy: sample.y - previous.y,
    });
  }

  if (loadState === 'failed') {
    const retryButton = (
      <Button variant="text" title="Retry" isCompact onPress={() => setLoadState('loading')} />
    );
    return (
      <View style={styles.failure}>
        <Notice tone="danger" icon="cloudOff" text="The image did not load." action={retryButton} />
      </View>
    );
  }
  return (
    <>
      <View
        style={styles.frame}
        onLayout={({ nativeEvent }) => (frame.current = nativeEvent.layout)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={() => void (previousSample.current = null)}
        onResponderMove={followTouches}
      >
        <Animated.View
          style={[styles.content, { transform: [...offset.getTranslateTransform(), { scale }] }]}
        >
          <RemoteImage
            path={path}
            label={label}
            contentFit="contain"
            // A phone would otherwise decode it at the size of the frame, and zoom in on a blur.
            allowDownscaling={false}
            onLoad={() => setLoadState('loaded')}
            onError={() => setLoadState('failed')}
            style={styles.content}
          />
        </Animated.View>
        {loadState === 'loading' && (
          <ActivityIndicator
            aria-label="Loading the image"
            color={colors.onCourt}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <Row gap="xxl" justify="center">
        <IconButton
          icon="minus"
          label="Zoom out"
          color="onCourt"
          onPress={() => changeZoom({ factor: 1 / BUTTON_ZOOM_FACTOR, dx: 0, dy: 0 })}
        />
        <IconButton
          icon="add"
          label="Zoom in"
          color="onCourt"
          onPress={() => changeZoom({ factor: BUTTON_ZOOM_FACTOR, dx: 0, dy: 0 })}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  failure: { flex: 1, justifyContent: 'center', padding: spacing.lg },
  content: { flex: 1, pointerEvents: 'none' },
});
