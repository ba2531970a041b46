import { normaliseSearchText } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { CITY_ALIASES } from '../cities/cities.service';
import * as queries from './search.queries';
import type { SearchQuery, SearchResults } from './search.schemas';

const MAX_WORD_COUNT = 6;
/** A shorter word has too few trigrams to resemble anything. */
const MIN_CORRECTABLE_LENGTH = 3;

/** Each word of a former city name, with the current name. */
const CITY_ALIAS_WORDS = Object.entries(CITY_ALIASES).flatMap(([city, aliases]) =>
  aliases
    .flatMap((alias) => normaliseSearchText(alias).split(' '))
    .map((aliasWord) => ({ aliasWord, cityWord: normaliseSearchText(city) })),
);

/** Matches any of `spellings` as a prefix, or a city that one of them used to name. */
function buildWordQuery(spellings: string[]): string {
  const cityWords = CITY_ALIAS_WORDS.filter(({ aliasWord }) =>
    spellings.some((spelling) => aliasWord.startsWith(spelling)),
  ).map(({ cityWord }) => cityWord);
  // Words hold no quotes or backslashes, since `splitWords` removes ASCII punctuation.
  return `(${[...spellings, ...cityWords].map((word) => `'${word}':*`).join(' | ')})`;
}

async function findMatches(
  context: Context,
  spellingsByWord: string[][],
  preferredCity = '',
): Promise<Pick<SearchResults, 'places' | 'venues'>> {
  const tsquery = spellingsByWord.map(buildWordQuery).join(' & ');
  const criteria = { tsquery, preferredCity, now: context.clock.now() };
  const [places, venues] = await Promise.all([
    queries.findPlaces(context.db, criteria),
    queries.findVenues(context.db, criteria),
  ]);
  return { places, venues };
}

async function findSpellings(context: Context, word: string): Promise<string[]> {
  if (word.length < MIN_CORRECTABLE_LENGTH) return [word];
  const aliasWords = CITY_ALIAS_WORDS.map(({ aliasWord }) => aliasWord);
  return [word, ...(await queries.findSimilarWords(context.db, word, aliasWords))];
}

/** Finds the cities, areas and venues that match every word of `q`, in any order. */
export async function searchPlaces(
  context: Context,
  { q, city }: SearchQuery,
): Promise<SearchResults> {
  const words = (await queries.splitWords(context.db, q)).slice(0, MAX_WORD_COUNT);
  if (words.length === 0) return { places: [], venues: [], isApproximate: false };

  const typedSpellings = words.map((word) => [word]);
  const matches = await findMatches(context, typedSpellings, city);
  if (matches.venues.length > 0) return { ...matches, isApproximate: false };

  const similarSpellings = await Promise.all(words.map((word) => findSpellings(context, word)));
  return { ...(await findMatches(context, similarSpellings, city)), isApproximate: true };
}
