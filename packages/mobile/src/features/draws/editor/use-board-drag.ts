import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { playLightHaptic } from '@/platform/haptics';
import type { PreviewedEdit } from '../edit-labels';
import { findDropTarget, type BoardLayout, type DropTarget } from './board-layout';
import type { BoardRow } from './board-model';

const AUTO_SCROLL_EDGE = 72;
const MAX_AUTO_SCROLL_STEP = 16;
// A row that starts near an edge must not scroll the board merely by being picked up.
const MIN_AUTO_SCROLL_TRAVEL = 12;

export interface Drag {
  row: BoardRow;
  /** The centre of the row when it was picked up, from the top of the viewport. */
  startY: number;
}

export interface DragControls {
  /** How far the finger has moved since the row was picked up. */
  translation: SharedValue<{ x: number; y: number }>;
  /** `centreY` is measured from the top of the board. */
  startDrag: (row: BoardRow, centreY: number) => void;
  /** `translationY` is null if the system cancelled the gesture. */
  endDrag: (translationY: number | null) => void;
}

interface ScrollMetrics {
  offset: number;
  viewportHeight: number;
  contentHeight: number;
  boardTop: number;
}

interface BoardDrag extends DragControls {
  drag: Drag | null;
  targetKey: string | null;
  scrollView: RefObject<ScrollView | null>;
  updateMetrics: (changes: Partial<ScrollMetrics>) => void;
}

/** Negative near the top edge and positive near the bottom; faster closer to the edge. */
function getAutoScrollStep(y: number, viewportHeight: number): number {
  const depth =
    Math.max(0, y - viewportHeight + AUTO_SCROLL_EDGE) - Math.max(0, AUTO_SCROLL_EDGE - y);
  return MAX_AUTO_SCROLL_STEP * Math.max(-1, Math.min(1, depth / AUTO_SCROLL_EDGE));
}

/** Tracks the dragged row and the target under it, and scrolls the board at its edges. */
export function useBoardDrag(
  layout: BoardLayout,
  onDrop: (edit: PreviewedEdit) => void,
): BoardDrag {
  const translation = useSharedValue({ x: 0, y: 0 });
  const scrollView = useRef<ScrollView>(null);
  const metrics = useRef<ScrollMetrics>({
    offset: 0,
    viewportHeight: 0,
    contentHeight: 0,
    boardTop: 0,
  });
  // A quick gesture can end before `drag` has rendered, so the handlers read this copy.
  const activeDrag = useRef<Drag | null>(null);
  const [drag, setDrag] = useState<Drag | null>(null);
  const [targetKey, setTargetKey] = useState<string | null>(null);

  function findTarget({ row, startY }: Drag, translationY: number): DropTarget | null {
    const { offset, boardTop } = metrics.current;
    return findDropTarget(layout, row, startY + translationY + offset - boardTop);
  }

  const updateDrag = useEffectEvent((currentDrag: Drag): void => {
    const translationY = translation.get().y;
    const { offset, viewportHeight, contentHeight } = metrics.current;
    const step = getAutoScrollStep(currentDrag.startY + translationY, viewportHeight);
    if (step !== 0 && Math.abs(translationY) > MIN_AUTO_SCROLL_TRAVEL) {
      metrics.current.offset = Math.max(0, Math.min(offset + step, contentHeight - viewportHeight));
      scrollView.current?.scrollTo({ y: metrics.current.offset, animated: false });
    }
    const key = findTarget(currentDrag, translationY)?.key ?? null;
    if (key !== null && key !== targetKey) playLightHaptic();
    setTargetKey(key);
  });

  useEffect(() => {
    if (!drag) return;
    let frameId = requestAnimationFrame(function runFrame() {
      updateDrag(drag);
      frameId = requestAnimationFrame(runFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [drag]);

  return {
    drag,
    targetKey: drag && targetKey,
    translation,
    scrollView,
    updateMetrics: (changes) => Object.assign(metrics.current, changes),
    startDrag(row, centreY) {
      playLightHaptic();
      activeDrag.current = {
        row,
        startY: metrics.current.boardTop + centreY - metrics.current.offset,
      };
      setDrag(activeDrag.current);
      setTargetKey(null);
    },
    endDrag(translationY) {
      const target =
        activeDrag.current && translationY !== null && findTarget(activeDrag.current, translationY);
      activeDrag.current = null;
      setDrag(null);
      if (target) onDrop(target.edit);
    },
  };
}
