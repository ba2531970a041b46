import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the screen is focused, Android's back button calls `onBack` instead of leaving it. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isActive = useIsFocused() && onBack !== undefined && Platform.OS === 'android';
  // Subscribing once keeps the order of handlers, in which an open sheet comes first.
  const handleBack = useEffectEvent(() => {
    onBack?.();
    return true;
  });
  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isActive]);
}
