import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { CategoryDraw } from '@/api/schema';
import { DashedTile } from '@/components/form/dashed-tile';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { createStyles, layout as layoutTokens, radius, shadows, spacing } from '@/theme';
import type { PreviewedEdit } from '../edit-labels';
import { useLayoutScale, useScrollWindow } from '../use-scroll-window';
import { BoardCard, type BoardActions } from './board-card';
import { computeBoardLayout, type SectionFrame } from './board-layout';
import type { BoardSection } from './board-model';
import { useBoardDrag, type Drag, type DragControls } from './use-board-drag';

interface BoardProps extends BoardActions {
  sections: BoardSection[];
  draw: CategoryDraw;
  header: ReactNode;
  footer: ReactNode;
  onAddPool: () => void;
  onDrop: (edit: PreviewedEdit) => void;
}

/** The copy of the row that follows the finger, on the UI thread. */
function DraggedRow({
  drag,
  translation,
}: { drag: Drag } & Pick<DragControls, 'translation'>): ReactElement {
  const styles = useStyles();
  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translation.get().x },
      { translateY: translation.get().y },
      { rotate: '-2deg' },
    ],
  }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.draggedRow, { top: drag.startY - layoutTokens.touchTarget / 2 }, motionStyle]}
    >
      <Icon name="drag" size={22} />
      <Text variant="caption" color="textSecondary" isTabular>
        #{drag.row.entry?.number}
      </Text>
      <Text variant="bodyStrong" numberOfLines={1}>
        {drag.row.entry?.name}
      </Text>
    </Animated.View>
  );
}

/** The editor's scrolling cards. Only those near the viewport, and the one dragged from, are mounted. */
export function Board({
  sections,
  header,
  footer,
  onAddPool,
  onDrop,
  ...cardProps
}: BoardProps): ReactElement {
  const styles = useStyles();
  const scale = useLayoutScale();
  const layout = useMemo(() => computeBoardLayout(sections, scale), [sections, scale]);
  const { setOffset, isInWindow } = useScrollWindow();
  const { drag, targetKey, scrollView, updateMetrics, ...controls } = useBoardDrag(layout, onDrop);
  const draggedKey = drag?.row.key;
  const isMounted = ({ section, top, height }: SectionFrame): boolean =>
    isInWindow(top, height) || section.rows.some((row) => row.key === draggedKey);

  return (
    <View
      style={styles.viewport}
      onLayout={({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height })}
    >
      <ScrollView
        ref={scrollView}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          // During a drag the hook sets the offset, and these events lag behind it.
          if (!drag) updateMetrics({ offset: contentOffset.y });
          setOffset(contentOffset.y);
        }}
        onContentSizeChange={(_width, contentHeight) => updateMetrics({ contentHeight })}
        contentContainerStyle={styles.content}
      >
        <View
          style={styles.header}
          onLayout={({ nativeEvent }) => updateMetrics({ boardTop: nativeEvent.layout.height })}
        >
          {header}
        </View>
        <View style={[styles.board, { height: layout.height }]}>
          {layout.frames.filter(isMounted).map((frame) => (
            <View key={frame.section.key} style={[styles.frame, { top: frame.top }]}>
              {frame.section.kind === 'newPool' ? (
                <View style={targetKey === frame.section.key && styles.targetTile}>
                  <DashedTile icon="add" title={frame.section.title} onPress={onAddPool} />
                </View>
              ) : (
                <BoardCard
                  frame={frame}
                  layout={layout}
                  controls={controls}
                  draggedKey={draggedKey}
                  targetKey={targetKey}
                  {...cardProps}
                />
              )}
            </View>
          ))}
        </View>
        {footer}
      </ScrollView>
      {drag && <DraggedRow drag={drag} translation={controls.translation} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  board: { marginBottom: spacing.sm },
  frame: { position: 'absolute', left: 0, right: 0 },
  targetTile: { borderRadius: radius.card, backgroundColor: colors.primaryContainer },
  draggedRow: {
    position: 'absolute',
    left: spacing.lg,
    maxWidth: '75%',
    minHeight: layoutTokens.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xl,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
