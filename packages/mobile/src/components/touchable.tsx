import { useState, type KeyboardEvent, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { USE_NATIVE_DRIVER, useReducedMotion } from './motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
const PRESS_SPRING = { damping: 15, stiffness: 200, mass: 0.6, useNativeDriver: USE_NATIVE_DRIVER };

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** react-native-web accepts Space for a button, but not for a checkbox, radio or tab. */
function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  event.currentTarget.click();
}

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
    ? { opacity: scale.interpolate({ inputRange: [PRESSED_SCALE, 1], outputRange: [0.6, 1] }) }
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
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: clickOnSpace })}
      {...props}
    />
  );
}
