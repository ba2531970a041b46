import { useState, type ReactElement } from 'react';
import { Modal, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { RemoteImage } from '@/components/remote-image';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyles, radius, spacing } from '@/theme';
import { ZoomableImage } from './zoomable-image';

interface ScreenshotProps {
  path: string;
  /** Whose screenshot it is. */
  title: string;
  /** What to check the screenshot against, such as the fee and the reference. */
  subtitle: string;
}

function ScreenshotViewer({
  path,
  title,
  subtitle,
  onClose,
}: ScreenshotProps & { onClose: () => void }): ReactElement {
  const styles = useThumbnailStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom + spacing.sm }]}>
        <Row style={styles.viewerHeader}>
          <Column gap="none" isFlexible>
            <Text variant="screenTitle" color="onCourt" role="heading" numberOfLines={2}>
              {title}
            </Text>
            <Text color="onCourtSecondary">{subtitle}</Text>
          </Column>
          <IconButton icon="close" label="Close screenshot" color="onCourt" onPress={onClose} />
        </Row>
        <ZoomableImage path={path} label="Payment screenshot" />
      </View>
    </Modal>
  );
}

/** A small payment screenshot that opens full screen. */
export function ScreenshotThumbnail({
  style,
  ...screenshot
}: ScreenshotProps & { style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useThumbnailStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        label={`View the screenshot of ${screenshot.title}`}
        onPress={() => setIsOpen(true)}
        style={[styles.thumbnail, style]}
      >
        <RemoteImage
          path={screenshot.path}
          label=""
          size="thumbnail"
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.zoomBadge}>
          <Icon name="zoom" size={16} color="onCourt" />
        </View>
      </Touchable>
      {isOpen && <ScreenshotViewer {...screenshot} onClose={() => setIsOpen(false)} />}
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
  viewer: { flex: 1, gap: spacing.sm, backgroundColor: colors.courtBackground },
  viewerHeader: { paddingTop: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.sm },
}));
