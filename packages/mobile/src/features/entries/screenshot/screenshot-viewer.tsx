import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { createStyles, layout, spacing } from '@/theme';
import { ZoomableImage } from './zoomable-image';

export interface Screenshot {
  path: string;
  /** Whose screenshot it is. */
  title: string;
  /** What to check the screenshot against, such as the fee and the reference. */
  subtitle: string;
}

interface ScreenshotViewerProps {
  screenshot: Screenshot;
  footer?: ReactNode;
  onClose: () => void;
}

export function ScreenshotViewer({
  screenshot: { path, title, subtitle },
  footer,
  onClose,
}: ScreenshotViewerProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom + spacing.sm }]}>
        <Row style={styles.header}>
          <Column gap="none" isFlexible>
            <Text variant="screenTitle" color="onCourt" role="heading" numberOfLines={2}>
              {title}
            </Text>
            <Text color="onCourtSecondary">{subtitle}</Text>
          </Column>
          <IconButton icon="close" label="Close screenshot" color="onCourt" onPress={onClose} />
        </Row>
        <ZoomableImage path={path} label="Payment screenshot" />
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  viewer: { flex: 1, gap: spacing.sm, backgroundColor: colors.courtBackground },
  header: { paddingTop: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  footer: {
    width: '100%',
    maxWidth: layout.formWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
}));
