import type { KeyboardEvent, ReactElement } from 'react';
import { Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { useReducedMotion } from './motion';
import { PRESSED_OPACITY, PRESSED_SCALE, type TouchableProps } from './touchable-props';

/** react-native-web accepts Space for a button, but not for a checkbox, radio or tab. */
function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  event.currentTarget.click();
}

/** Uses a CSS transition, because on the web `Animated` renders again in every frame. */
export function Touchable({
  label,
  role = 'button',
  style,
  ...props
}: TouchableProps): ReactElement {
  const pressedStyle = useReducedMotion() ? styles.faded : styles.scaled;
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.transition,
        style,
        pressed && !props.disabled && pressedStyle,
      ]}
      {...(role !== 'button' && { onKeyDown: clickOnSpace })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // React Native's types lack the CSS properties that react-native-web accepts.
  transition: { transitionProperty: 'transform', transitionDuration: '150ms' } as ViewStyle,
  scaled: { transform: [{ scale: PRESSED_SCALE }] },
  faded: { opacity: PRESSED_OPACITY },
});
