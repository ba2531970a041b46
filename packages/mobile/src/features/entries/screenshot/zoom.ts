const MAX_SCALE = 5;

interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export interface ZoomChange {
  factor: number;
  dx: number;
  dy: number;
}

export interface TouchSample {
  touchCount: number;
  x: number;
  y: number;
  /** The distance between two touches; 1 for a single touch. */
  spread: number;
}

export function measureTouches(
  touches: readonly { pageX: number; pageY: number }[],
): TouchSample | null {
  const [first, second = first] = touches;
  if (!first || !second) return null;
  return {
    touchCount: touches.length,
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.max(1, Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY)),
  };
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Zooms about the centre of `frame`, and keeps the content covering it. */
export function applyZoomChange(
  zoom: Zoom,
  { factor, dx, dy }: ZoomChange,
  frame: { width: number; height: number },
): Zoom {
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const moveAxis = (offset: number, delta: number, size: number): number => {
    const maxOffset = (size * (scale - 1)) / 2;
    return clampValue((offset * scale) / zoom.scale + delta, -maxOffset, maxOffset);
  };
  return { scale, x: moveAxis(zoom.x, dx, frame.width), y: moveAxis(zoom.y, dy, frame.height) };
}
