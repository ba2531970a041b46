import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { TopLayer } from '@/platform/top-layer';
import { createStyles, layout, radius, shadows, spacing } from '@/theme';
import { IconCircle } from './icon-circle';
import { Text } from './text';

function ToastCard({ message, isError }: { message?: string; isError: boolean }): ReactElement {
  return (
    <View role="alert" style={useStyles().card}>
      <IconCircle
        icon={isError ? 'error' : 'check'}
        tone={isError ? 'danger' : 'success'}
        size={32}
      />
      <Text variant="bodyStrong">{message}</Text>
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
    width: '92%',
    maxWidth: layout.formWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
