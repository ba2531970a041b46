import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

export const USE_NATIVE_DRIVER = Platform.OS !== 'web';

/** Whether the system asks for reduced motion. */
export const useReducedMotion = create<boolean>(() => false);

void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) =>
  useReducedMotion.setState(isEnabled),
);
AccessibilityInfo.addEventListener('reduceMotionChanged', (isEnabled) =>
  useReducedMotion.setState(isEnabled),
);
