import { spacing } from '@/theme';

const SINGLES_CARD_WIDTH = 220;
const DOUBLES_CARD_WIDTH = 288;
const CARD_HEIGHT = 86;
const ROW_GAP = spacing.lg;
export const COLUMN_GAP = spacing.xxxl;

interface BracketGeometry {
  cardWidth: number;
  cardHeight: number;
  rowHeight: number;
  getCardLeft: (columnIndex: number) => number;
  getCentreY: (columnIndex: number, position: number) => number;
}

/** `scale` is the factor by which cards grow with the user's text size. */
export function createBracketGeometry(isDoubles: boolean, scale: number): BracketGeometry {
  const cardWidth = (isDoubles ? DOUBLES_CARD_WIDTH : SINGLES_CARD_WIDTH) * scale;
  const cardHeight = CARD_HEIGHT * scale;
  const rowHeight = cardHeight + ROW_GAP;
  return {
    cardWidth,
    cardHeight,
    rowHeight,
    getCardLeft: (columnIndex) => spacing.lg + columnIndex * (cardWidth + COLUMN_GAP),
    getCentreY: (columnIndex, position) => (position + 0.5) * 2 ** columnIndex * rowHeight,
  };
}
