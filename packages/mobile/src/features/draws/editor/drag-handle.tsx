import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '@/components/icon';
import { layout } from '@/theme';
import type { BoardRow } from './board-model';
import type { DragControls } from './use-board-drag';

interface DragHandleProps {
  row: BoardRow;
  centreY: number;
  controls: DragControls;
}

/** The grip of a row, or a padlock if the row cannot move. The row's menu is the alternative. */
export function DragHandle({ row, centreY, controls }: DragHandleProps): ReactElement {
  const { translation, startDrag, endDrag } = controls;
  // Window coordinates, because the handle itself moves while the board scrolls.
  const origin = useSharedValue({ x: 0, y: 0 });
  const testId = `drag-handle-${row.entry?.number}`;
  const pickUpRow = (): void => startDrag(row, centreY);

  const pan = Gesture.Pan()
    .withTestId(testId)
    .enabled(row.isMovable)
    .minDistance(1)
    .onBegin((event) => {
      origin.set({ x: event.absoluteX, y: event.absoluteY });
    })
    .onStart(() => {
      translation.set({ x: 0, y: 0 });
      scheduleOnRN(pickUpRow);
    })
    .onUpdate((event) => {
      translation.set({ x: event.absoluteX - origin.get().x, y: event.absoluteY - origin.get().y });
    })
    .onEnd((event, isCompleted) => {
      scheduleOnRN(endDrag, isCompleted ? event.absoluteY - origin.get().y : null);
    });

  return (
    <GestureDetector gesture={pan} touchAction={row.isMovable ? 'none' : 'auto'}>
      <View testID={testId} collapsable={false} style={styles.handle}>
        {row.entry && row.isDrawn && !row.isMovable && (
          <Icon name="lock" size={20} color="textSecondary" />
        )}
        {row.isMovable && <Icon name="drag" size={22} color="textSecondary" />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: layout.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
