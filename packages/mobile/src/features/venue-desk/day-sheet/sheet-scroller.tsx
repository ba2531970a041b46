import { useMemo, useState, type ReactElement } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { useInitialScroll } from '@/components/use-initial-scroll';
import { createStyles } from '@/theme';
import { TIME_COLUMN_WIDTH } from './sheet-geometry';
import type { SheetScrollerProps } from './sheet-scroller-props';

/**
 * A native scroll view has one axis. The column headers sit above the vertical one, and the row
 * headers are moved against the horizontal one on the UI thread, so that both stay in view.
 */
export function SheetScroller(props: SheetScrollerProps): ReactElement {
  const { contentWidth, contentHeight, initialOffsetY, columnHeaders, rowHeaders, children } =
    props;
  const styles = useStyles();
  const verticalScroll = useInitialScroll({ y: initialOffsetY });
  const [scrollX] = useState(() => new Animated.Value(0));
  const pinnedStyle = [styles.pinned, { transform: [{ translateX: scrollX }] }];
  const handleScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
      }),
    [scrollX],
  );

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      onScroll={handleScroll}
      scrollEventThrottle={16}
    >
      <View style={{ width: TIME_COLUMN_WIDTH + contentWidth }}>
        <View style={styles.header}>
          {columnHeaders}
          <Animated.View style={pinnedStyle} />
        </View>
        <ScrollView {...verticalScroll} nestedScrollEnabled style={styles.rows}>
          <View style={[styles.content, { height: contentHeight }]}>{children}</View>
          <Animated.View style={pinnedStyle}>{rowHeaders}</Animated.View>
        </ScrollView>
      </View>
    </Animated.ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  header: { flexDirection: 'row', paddingLeft: TIME_COLUMN_WIDTH },
  rows: { flex: 1 },
  content: { marginLeft: TIME_COLUMN_WIDTH },
  pinned: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: TIME_COLUMN_WIDTH,
    backgroundColor: colors.background,
  },
}));
