import { INDIAN_STATES } from '@shuttle-adda/domain';
import { describe, expect, it } from 'vitest';
import { resolveCity, searchCities } from '../src/modules/cities/cities.service';
import { CITY_ALIASES } from '../src/modules/cities/city-names';

describe('searchCities', () => {
  it.each([
    ['Bangalore', 'Bengaluru', 'Karnataka'],
    ['gurgaon', 'Gurugram', 'Haryana'],
    ['Thane', 'Thāne', 'Maharashtra'],
    ['hyd', 'Hyderabad', 'Telangana'],
  ])('lists %s first as %s, %s', (text, city, state) => {
    expect(searchCities(text)[0]).toMatchObject({ city, state });
  });

  it('finds a city for every former name', () => {
    const aliases = Object.values(CITY_ALIASES).flat();
    expect(aliases.filter((alias) => searchCities(alias).length === 0)).toEqual([]);
  });
});

describe('resolveCity', () => {
  it('replaces a former name with the current one', () => {
    expect(resolveCity('bombay', 'Maharashtra').city).toBe('Mumbai');
  });

  it.each(INDIAN_STATES)('gives an unlisted town in %s a position', (state) => {
    expect(resolveCity('Unlisted Town', state).latitude).toBeGreaterThan(6);
  });
});
