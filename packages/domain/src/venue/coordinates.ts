export interface Coordinates {
  latitude: number;
  longitude: number;
}

const EARTH_RADIUS_KM = 6371;
const INDIA_BOUNDS = { latitude: { min: 6, max: 38 }, longitude: { min: 68, max: 98 } };
const DEGREES_PATTERN = /^\+?(-?\d+(?:\.\d+)?)\s*°?\s*[NE]?$/i;
const SEXAGESIMAL_PATTERN = /^(\d+)°\s*([0-5]?\d)['′’]\s*([0-5]?\d(?:\.\d+)?)["″”]\s*[NE]?$/i;
const POSITION_PATTERN = /^\(?(\d+[.°][^,N]*)(?:N\s*,?|,)\s*(\d+[.°][^)]+)\)?$/;

/** The message for a venue's coordinate that lies outside India, or null. */
export function findCoordinateProblem(axis: keyof Coordinates, degrees: number): string | null {
  const { min, max } = INDIA_BOUNDS[axis];
  return degrees >= min && degrees <= max ? null : `In India, ${axis} is from ${min} to ${max}.`;
}

/** Parses `17.4483`, `17.4483° N` or `17°26'53.9"N` to decimal degrees; null for other text. */
export function parseDegrees(text: string): number | null {
  const decimalMatch = DEGREES_PATTERN.exec(text.trim());
  if (decimalMatch) return Number(decimalMatch[1]);
  const match = SEXAGESIMAL_PATTERN.exec(text.trim());
  if (!match) return null;
  return Number((Number(match[1]) + Number(match[2]) / 60 + Number(match[3]) / 3600).toFixed(6));
}

/** Parses a latitude and a longitude in one text, as map apps copy them; null for other text. */
export function parsePosition(text: string): Coordinates | null {
  const [, latitudeText = '', longitudeText = ''] = POSITION_PATTERN.exec(text.trim()) ?? [];
  const latitude = parseDegrees(latitudeText);
  const longitude = parseDegrees(longitudeText);
  return latitude === null || longitude === null ? null : { latitude, longitude };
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
