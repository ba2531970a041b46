import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated } from 'react-native';
import { USE_NATIVE_DRIVER, useReducedMotion } from './motion';

/** Pulses once whenever `value` changes. */
export function Pulse({ value, children }: { value: unknown; children: ReactNode }): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));
  const previousValue = useRef(value);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (previousValue.current === value || isMotionReduced) return;
    previousValue.current = value;
    scale.setValue(1.15);
    Animated.timing(scale, {
      toValue: 1,
      duration: 220,
      useNativeDriver: USE_NATIVE_DRIVER,
    }).start();
  }, [value, scale, isMotionReduced]);

  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}
