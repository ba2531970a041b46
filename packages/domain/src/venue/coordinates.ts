export interface Coordinates {
  latitude: number;
  longitude: number;
}

const EARTH_RADIUS_KM = 6371;
const INDIA_BOUNDS = { latitude: { min: 6, max: 38 }, longitude: { min: 68, max: 98 } };
const DEGREES_PATTERN = /^\+?(-?\d+(?:\.\d+)?)\s*°?\s*[NE]?$/i;

/** The message for a venue's coordinate that lies outside India, or null. */
export function findCoordinateProblem(axis: keyof Coordinates, degrees: number): string | null {
  const { min, max } = INDIA_BOUNDS[axis];
  return degrees >= min && degrees <= max ? null : `In India, ${axis} is from ${min} to ${max}.`;
}

/** Parses `17.4483` or `17.4483° N`; null if `text` is not in decimal degrees. */
export function parseDegrees(text: string): number | null {
  const degrees = DEGREES_PATTERN.exec(text.trim())?.[1];
  return degrees === undefined ? null : Number(degrees);
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(toRadians(to.latitude - from.latitude) / 2) ** 2 +
    Math.cos(toRadians(from.latitude)) *
      Math.cos(toRadians(to.latitude)) *
      Math.sin(toRadians(to.longitude - from.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** `1.2 km` or `38 km`. */
export function formatDistance(distanceKm: number): string {
  return `${distanceKm < 9.95 ? Math.max(distanceKm, 0.1).toFixed(1) : Math.round(distanceKm)} km`;
}
