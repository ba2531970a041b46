import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout, spacing, useIsWide } from '@/theme';

const MIN_CARD_WIDTH = 340;

/** One column on a phone, and as many as fit beside the side rail in a wide window. */
export function CardGrid({ children }: { children: ReactNode }): ReactElement {
  const contentWidth = Math.min(
    useWindowDimensions().width - layout.railWidth,
    layout.wideContentWidth,
  );
  const columnCount = useIsWide() ? Math.floor(contentWidth / MIN_CARD_WIDTH) : 1;
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
