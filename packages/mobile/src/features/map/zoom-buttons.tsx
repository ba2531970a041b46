import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/icon-button';
import { Divider } from '@/components/layout';
import { createStyles, radius, shadows, spacing } from '@/theme';

interface ZoomButtonsProps {
  onZoomIn: () => void;
  onZoomOut: () => void;
}

export function ZoomButtons({ onZoomIn, onZoomOut }: ZoomButtonsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <IconButton icon="add" label="Zoom in" onPress={onZoomIn} />
      <Divider />
      <IconButton icon="minus" label="Zoom out" onPress={onZoomOut} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  group: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
