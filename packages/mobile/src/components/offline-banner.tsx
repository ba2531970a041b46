import { useEffect, useState, type ReactElement } from 'react';
import { Animated } from 'react-native';
import { useIsOnline } from '@/api/connectivity';
import { createStyles, spacing } from '@/theme';
import { Icon } from './icon';
import { USE_NATIVE_DRIVER, useReducedMotion } from './motion';
import { Text } from './text';

function SlidingBanner(): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  useEffect(() => {
    Animated.timing(progress, {
      toValue: 1,
      duration: 200,
      useNativeDriver: USE_NATIVE_DRIVER,
    }).start();
  }, [progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [-spacing.xxxl, 0] });
  return (
    <Animated.View
      role="status"
      aria-live="polite"
      style={[useStyles().banner, { opacity: progress, transform: [{ translateY }] }]}
    >
      <Icon name="cloudOff" size={16} color="warning" />
      <Text variant="label" color="warning">
        You are offline. Showing what was saved.
      </Text>
    </Animated.View>
  );
}

export function OfflineBanner(): ReactElement | null {
  return useIsOnline() ? null : <SlidingBanner />;
}

const useStyles = createStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.warningContainer,
  },
}));
