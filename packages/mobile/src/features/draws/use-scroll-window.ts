import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

const OVERSCAN_HEIGHT = 250;
const MAX_FONT_SCALE = 2;

interface ScrollWindow {
  setOffset: (offset: number) => void;
  isInWindow: (top: number, height: number) => boolean;
}

/**
 * Limits rendering to what is near the viewport, for content whose positions are computed. The
 * window moves in multiples of `stepHeight`, and each move mounts that much content in one frame.
 */
export function useScrollWindow(stepHeight: number): ScrollWindow {
  const { height: viewportHeight } = useWindowDimensions();
  const [windowTop, setWindowTop] = useState(0);
  return {
    setOffset: (offset) => setWindowTop(Math.floor(offset / stepHeight) * stepHeight),
    isInWindow: (top, height) =>
      top + height > windowTop - OVERSCAN_HEIGHT &&
      top < windowTop + stepHeight + viewportHeight + OVERSCAN_HEIGHT,
  };
}

/** The factor by which computed heights grow with the user's text size. */
export function useLayoutScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}
