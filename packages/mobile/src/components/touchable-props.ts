import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

export const PRESSED_SCALE = 0.97;
/** Replaces the scale when the system asks for reduced motion. */
export const PRESSED_OPACITY = 0.6;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}
