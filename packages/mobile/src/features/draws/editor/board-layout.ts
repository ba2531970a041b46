import { spacing } from '@/theme';
import type { PreviewedEdit } from '../edit-labels';
import type { BoardRow, BoardSection } from './board-model';

const HEADER_HEIGHT = 44;
const ROW_HEIGHT = 48;
const TILE_HEIGHT = 56;

export interface SectionFrame {
  section: BoardSection;
  top: number;
  height: number;
}

/** Positions are computed instead of measured, so that a card need not be mounted to be a target. */
export interface BoardLayout {
  frames: SectionFrame[];
  height: number;
  headerHeight: number;
  rowHeight: number;
}

export interface DropTarget {
  /** The key of a section, or of a row for a swap. */
  key: string;
  edit: PreviewedEdit;
}

export function computeBoardLayout(sections: BoardSection[], scale: number): BoardLayout {
  const headerHeight = HEADER_HEIGHT * scale;
  const rowHeight = ROW_HEIGHT * scale;
  let top = 0;
  const frames = sections.map((section) => {
    const height =
      section.kind === 'newPool'
        ? TILE_HEIGHT * scale
        : headerHeight + Math.max(1, section.rows.length) * rowHeight;
    const frame = { section, top, height };
    top += height + spacing.md;
    return frame;
  });
  return { frames, height: top - spacing.md, headerHeight, rowHeight };
}

/** The edit that dropping `row` at `y` would make, or null if it would make none. */
export function findDropTarget(layout: BoardLayout, row: BoardRow, y: number): DropTarget | null {
  const frame = layout.frames.find(({ top, height }) => y >= top && y < top + height + spacing.md);
  if (!frame || !row.entry) return null;
  const { key, kind, poolIndex, rows } = frame.section;
  const entryId = row.entry.id;

  if (kind === 'newPool') return { key, edit: { type: 'addPool', entryIds: [entryId] } };
  if (poolIndex !== null) {
    return poolIndex === row.poolIndex
      ? null
      : { key, edit: { type: 'moveEntry', entryId, poolIndex } };
  }
  const targetRow = rows[y < frame.top + layout.headerHeight + layout.rowHeight ? 0 : 1];
  if (
    !targetRow ||
    targetRow.slotIndex === null ||
    row.slotIndex === null ||
    targetRow.key === row.key
  )
    return null;
  return {
    key: targetRow.key,
    edit: {
      type: 'swapSlots',
      firstSlotIndex: row.slotIndex,
      secondSlotIndex: targetRow.slotIndex,
    },
  };
}
