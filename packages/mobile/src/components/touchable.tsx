import { useState, type ReactElement } from 'react';
import { Animated, Pressable } from 'react-native';
import { useReducedMotion } from './motion';
import { PRESSED_OPACITY, PRESSED_SCALE, type TouchableProps } from './touchable-props';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_SPRING = { damping: 15, stiffness: 200, mass: 0.6, useNativeDriver: true };

/** The base of everything that can be tapped. */
export function Touchable({
  label,
  role = 'button',
  style,
  ...props
}: TouchableProps): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));
  const isMotionReduced = useReducedMotion();
  const pressedStyle = isMotionReduced
    ? {
        opacity: scale.interpolate({
          inputRange: [PRESSED_SCALE, 1],
          outputRange: [PRESSED_OPACITY, 1],
        }),
      }
    : { transform: [{ scale }] };
  const animateTo = (toValue: number): void =>
    Animated.spring(scale, { toValue, ...PRESS_SPRING }).start();

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      onPressIn={() => animateTo(PRESSED_SCALE)}
      onPressOut={() => animateTo(1)}
      style={[style, !props.disabled && pressedStyle]}

      {...props}
    />
  );
}
