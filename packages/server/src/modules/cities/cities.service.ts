import { normaliseSearchText, sumBy, type IndianState } from '@shuttle-adda/domain';
import type { City } from './cities.schemas';
import { getCityList } from './city-list';

export { CITY_ALIASES } from './city-names';

const MAX_RESULT_COUNT = 20;

/** Cities whose name or former name matches `text`: exactly, then by prefix, then anywhere. */
export function searchCities(text: string): City[] {
  const query = normaliseSearchText(text);
  const matches = getCityList().filter((city) =>
    city.searchNames.some((name) => name.includes(query)),
  );
  const ranked = new Set([
    ...matches.filter((city) => city.searchNames.includes(query)),
    ...matches.filter((city) => city.searchNames.some((name) => name.startsWith(query))),
    ...matches,
  ]);
  return [...ranked].slice(0, MAX_RESULT_COUNT);
}

/** The listed spelling and position of `name`. An unlisted town gets the centre of its state. */
export function resolveCity(name: string, state: IndianState): City {
  const searchName = normaliseSearchText(name);
  const stateCities = getCityList().filter((city) => city.state === state);
  const listedCity = stateCities.find((city) => city.searchNames.includes(searchName));
  return {
    city: listedCity?.city ?? name,
    state,
    latitude:
      listedCity?.latitude ?? sumBy(stateCities, (city) => city.latitude) / stateCities.length,
    longitude:
      listedCity?.longitude ?? sumBy(stateCities, (city) => city.longitude) / stateCities.length,
  };
}
