import { SLOT_MINUTES, type MinuteRange } from '@shuttle-adda/domain';
import { layout } from '@/theme';

export const SLOT_HEIGHT = layout.touchTarget;
export const TIME_COLUMN_WIDTH = 60;
export const MIN_COURT_WIDTH = 98;
// The cells have a fixed size, so their text grows less than the system setting asks.
export const MAX_CELL_FONT_SCALE = 1.3;

/** The distance of `minute` from the top of a sheet that shows `sheetRange`. */
export function getMinuteOffset(sheetRange: MinuteRange, minute: number): number {
  return ((minute - sheetRange.startMinute) / SLOT_MINUTES) * SLOT_HEIGHT;
}
