import type { Coordinates } from '@shuttle-adda/domain';

export interface MapRegion extends Coordinates {
  latitudeDelta: number;
  longitudeDelta: number;
}

/** About a kilometre, which shows single streets. */
const MIN_SPAN_DEGREES = 0.01;
const SPAN_MARGIN_FACTOR = 1.5;

function getRange(values: number[]): { middle: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return {
    middle: (min + max) / 2,
    span: Math.max((max - min) * SPAN_MARGIN_FACTOR, MIN_SPAN_DEGREES),
  };
}

/** The region that shows all of `points`, of which there must be at least one. */
export function getEnclosingRegion(points: Coordinates[]): MapRegion {
  const latitudes = getRange(points.map((point) => point.latitude));
  const longitudes = getRange(points.map((point) => point.longitude));
  return {
    latitude: latitudes.middle,
    longitude: longitudes.middle,
    latitudeDelta: latitudes.span,
    longitudeDelta: longitudes.span,
  };
}

/** How far `point` is from the centre of `region`, as a fraction of the region's size. */
export function getCentreOffset(region: MapRegion, point: Coordinates): number {
  return Math.hypot(
    (point.latitude - region.latitude) / region.latitudeDelta,
    (point.longitude - region.longitude) / region.longitudeDelta,
  );
}

export function roundCoordinates(point: Coordinates, digitCount: number): Coordinates {
  return {
    latitude: Number(point.latitude.toFixed(digitCount)),
    longitude: Number(point.longitude.toFixed(digitCount)),
  };
}

/** The `near` parameter of the API. */
export function formatNearParameter({ latitude, longitude }: Coordinates): string {
  return `${latitude},${longitude}`;
}
