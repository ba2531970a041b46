import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

// Content is rendered again only after scrolling this far, and this much of it is kept off screen.
const WINDOW_STEP = 400;
const MAX_FONT_SCALE = 2;

interface ScrollWindow {
  setOffset: (offset: number) => void;
  isInWindow: (top: number, height: number) => boolean;
}

/** Limits rendering to what is near the viewport, for content whose positions are computed. */
export function useScrollWindow(): ScrollWindow {
  const { height: viewportHeight } = useWindowDimensions();
  const [windowTop, setWindowTop] = useState(0);
  return {
    setOffset: (offset) => setWindowTop(Math.floor(offset / WINDOW_STEP) * WINDOW_STEP),
    isInWindow: (top, height) =>
      top + height > windowTop - WINDOW_STEP && top < windowTop + viewportHeight + 2 * WINDOW_STEP,
  };
}

/** The factor by which computed heights grow with the user's text size. */
export function useLayoutScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}
