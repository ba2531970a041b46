/** The sizes, in points, at which the theme's type and spacing fit without scaling. */
const BASE_LANDSCAPE = { width: 960, height: 540 };
const BASE_PORTRAIT = { width: 390, height: 800 };
const BASE_TILE = { width: 300, height: 155 };
const BASE_MARGIN_HEIGHT = 90;
const BASE_MARGIN_WIDTH = 40;
export const BASE_PANEL = { width: 240, height: 240 };
const TALL_TILE_HEIGHT = 185;
const MAX_LANDSCAPE_ROW_COUNT = 3;
const MAX_PAGE_SIZES = { landscape: 6, portrait: 4 };

export interface DisplayLayout {
  isLandscape: boolean;
  scale: number;
  tileScale: number;
  /** Whether a tile has room for larger scores and a second line of up next. */
  isTileTall: boolean;
  columnCount: number;
  rowCount: number;
  pageCount: number;
}

/** Fits the courts to a window that never scrolls. Those that do not fit go on further pages. */
export function computeDisplayLayout(
  { width, height }: { width: number; height: number },
  courtCount: number,
): DisplayLayout {
  const isLandscape = width > height;
  const base = isLandscape ? BASE_LANDSCAPE : BASE_PORTRAIT;
  const scale = Math.min(width / base.width, height / base.height);
  const pageCount = Math.max(
    1,
    Math.ceil(courtCount / MAX_PAGE_SIZES[isLandscape ? 'landscape' : 'portrait']),
  );
  const pageSize = Math.max(2, Math.ceil(courtCount / pageCount));
  const columnCount = isLandscape && pageSize > MAX_LANDSCAPE_ROW_COUNT ? 2 : 1;
  const rowCount = Math.ceil(pageSize / columnCount);

  const gridWidth = width - scale * (BASE_MARGIN_WIDTH + (isLandscape ? BASE_PANEL.width : 0));
  const gridHeight = height - scale * (BASE_MARGIN_HEIGHT + (isLandscape ? 0 : BASE_PANEL.height));
  const tileScale = Math.min(
    gridWidth / columnCount / BASE_TILE.width,
    gridHeight / rowCount / BASE_TILE.height,
  );
  const isTileTall = gridHeight / rowCount >= TALL_TILE_HEIGHT * tileScale;
  return { isLandscape, scale, tileScale, isTileTall, columnCount, rowCount, pageCount };
}
