import { describe, expect, it } from 'vitest';
import {
  findCoordinateProblem,
  formatDistance,
  getDistanceKm,
  parseDegrees,
  parsePosition,
} from './coordinates';

describe('coordinates', () => {
  it('measures one degree of latitude as 111 km', () => {
    const distanceKm = getDistanceKm(
      { latitude: 17, longitude: 78 },
      { latitude: 18, longitude: 78 },
    );
    expect(distanceKm).toBeCloseTo(111.2, 1);
  });

  it.each([
    [0.02, '0.1 km'],
    [1.24, '1.2 km'],
    [9.96, '10 km'],
  ])('formats %d as %s', (distanceKm, expected) => {
    expect(formatDistance(distanceKm)).toBe(expected);
  });

  it.each([
    [' 17.4483 ', 17.4483],
    ['78.39° E', 78.39],
    ['17°26\'53.9"N', 17.448306],
    ['17°61\'00"N', null],
    ['17,44', null],
    ['', null],
  ])('parses "%s" as %s', (text, expected) => {
    expect(parseDegrees(text)).toBe(expected);
  });

  it.each([
    '17.5, 78.25',
    ' (17.5,78.25) ',
    '17.5° N, 78.25° E',
    '17°30\'00.0"N 78°15\'00.0"E',
    '17° 30′ 0″ N, 78° 15′ 0″ E',
  ])('parses the position "%s"', (text) => {
    expect(parsePosition(text)).toEqual({ latitude: 17.5, longitude: 78.25 });
  });

  it.each(['17.5', '17,44', '17.5, 78.', 'Road 36, Madhapur'])(
    'finds no position in "%s"',
    (text) => {
      expect(parsePosition(text)).toBeNull();
    },
  );

  it('catches a longitude typed as the latitude', () => {
    expect(findCoordinateProblem('latitude', 78.39)).toBe('In India, latitude is from 6 to 38.');
  });
});
