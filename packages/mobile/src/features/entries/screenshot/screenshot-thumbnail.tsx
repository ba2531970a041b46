import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { RemoteImage } from '@/components/remote-image';
import { Touchable } from '@/components/touchable';
import { createStyles, radius, spacing } from '@/theme';
import { ScreenshotViewer, type Screenshot } from './screenshot-viewer';

interface ScreenshotButtonProps {
  screenshot: Screenshot;
  /** Fills the width of its parent, and is large enough to read. */
  isLarge?: boolean;
  onPress: (screenshot: Screenshot) => void;
}

export function ScreenshotButton({
  screenshot,
  isLarge,
  onPress,
}: ScreenshotButtonProps): ReactElement {
  const styles = useThumbnailStyles();
  return (
    <Touchable
      label={`View the screenshot of ${screenshot.title}`}
      onPress={() => onPress(screenshot)}
      style={[styles.thumbnail, isLarge && styles.large]}
    >
      <RemoteImage
        path={screenshot.path}
        label=""
        size={isLarge ? 'full' : 'thumbnail'}
        contentPosition="top"
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.zoomBadge}>
        <Icon name="zoom" size={16} color="onCourt" />
      </View>
    </Touchable>
  );
}

/** A small payment screenshot that opens full screen. */
export function ScreenshotThumbnail(screenshot: Screenshot): ReactElement {
  // A list can reuse this component for another entry while the viewer is open.
  const [openScreenshot, setOpenScreenshot] = useState<Screenshot | null>(null);
  return (
    <>
      <ScreenshotButton screenshot={screenshot} onPress={setOpenScreenshot} />
      {openScreenshot && (
        <ScreenshotViewer screenshot={openScreenshot} onClose={() => setOpenScreenshot(null)} />
      )}
    </>
  );
}

export const useThumbnailStyles = createStyles((colors) => ({
  thumbnail: {
    width: 56,
    height: 76,
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceVariant,
  },
  zoomBadge: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: 3,
    borderRadius: radius.full,
    backgroundColor: colors.scrim,
  },
  large: { width: '100%', height: 240 },
}));
