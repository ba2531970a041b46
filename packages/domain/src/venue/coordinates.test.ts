import { describe, expect, it } from 'vitest';
import { findCoordinateProblem, formatDistance, getDistanceKm, parseDegrees } from './coordinates';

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
    ['17,44', null],
    ['', null],
  ])('parses "%s" as %s', (text, expected) => {
    expect(parseDegrees(text)).toBe(expected);
  });

  it('catches a longitude typed as the latitude', () => {
    expect(findCoordinateProblem('latitude', 78.39)).toBe('In India, latitude is from 6 to 38.');
  });
});
