import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { TopLayer } from '@/platform/top-layer';
import { createStyles, layout, radius, shadows, spacing } from '@/theme';
import { IconCircle } from './icon-circle';
import { Text } from './text';

const HEADER_BUTTON_WIDTH = layout.touchTarget + spacing.sm;

function ToastCard({ message, isError }: { message?: string; isError: boolean }): ReactElement {
  // Covers the header's title, and leaves the buttons at both ends uncovered.
  const width = Math.min(layout.formWidth, useWindowDimensions().width - 2 * HEADER_BUTTON_WIDTH);
  return (
    <View role="alert" style={[useStyles().card, { width }]}>
      <IconCircle
        icon={isError ? 'error' : 'check'}
        tone={isError ? 'danger' : 'success'}
        size={28}
      />
      <Text variant="bodyStrong" color="background">
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastCard message={text1} isError={false} />,
  error: ({ text1, isVisible }) => isVisible && <ToastCard message={text1} isError />,
};

export function ToastHost(): ReactElement {
  return (
    <TopLayer>
      <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + spacing.sm} />
    </TopLayer>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
}));
