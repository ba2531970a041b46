import { Appearance, StyleSheet, useWindowDimensions } from 'react-native';
import { create } from 'zustand';
import { darkColors, lightColors, type Colors } from './colors';
import { layout } from './tokens';

// `useColorScheme` would add a system listener for each text and view that has a colour.
export const useIsDark = create<boolean>(() => Appearance.getColorScheme() === 'dark');
Appearance.addChangeListener(({ colorScheme }) => useIsDark.setState(colorScheme === 'dark'));

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}

/** Whether the window is wide enough for the side rail and for columns. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= layout.railBreakpoint;
}

/** Builds a style sheet for each colour scheme, and returns a hook that picks the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(build(lightColors));
  const darkStyles = StyleSheet.create(build(darkColors));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}

/** Whether a row has little room for text, on a small phone or with large text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < layout.narrowBreakpoint;
}
