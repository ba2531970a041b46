import sql, { type Sql } from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { queryColumn, queryRows } from '../../database/query';
import type { VenueSummary } from '../venues/venue-choice.schemas';
import type { Place } from './search.schemas';

const MAX_PLACE_COUNT = 5;
const MAX_VENUE_COUNT = 10;
const MAX_CORRECTION_COUNT = 3;
const CORRECTION_DISTANCE_MARGIN = 0.1;

export interface MatchCriteria {
  tsquery: string;
  preferredCity: string;
  now: Date;
}

/** A typed venue can be found only while it has an upcoming game. */
function getFindableCondition(now: Date): Sql {
  return sql`venues.status <> 'draft' AND (venues.status = 'published' OR (
    SELECT true FROM games
    WHERE venue_id = venues.id AND games.status = 'scheduled' AND starts_at > ${now} LIMIT 1))`;
}

/** Splits `text` exactly as the indexed names were split. */
export function splitWords(db: Database, text: string): Promise<string[]> {
  return queryColumn(db, sql`SELECT unnest(split_search_words(${text}))`);
}

export function findPlaces(db: Database, criteria: MatchCriteria): Promise<Place[]> {
  const { tsquery, preferredCity, now } = criteria;
  // OFFSET 0 keeps the sort below the venue check, which then stops at the limit.
  // The `>=` is implied by the next condition, but starts the index scan at that area.
  return queryRows(
    db,
    sql`SELECT city, state, area FROM (
          SELECT city, state, area FROM search_places WHERE search_words @@ ${tsquery}::tsquery
          ORDER BY area <> '', city <> ${preferredCity}, city, area OFFSET 0) places
        WHERE (SELECT true FROM venues
               WHERE (city, state) = (places.city, places.state) AND lower(area) >= lower(places.area)
                 AND (places.area = '' OR lower(area) = lower(places.area)) AND ${getFindableCondition(now)} LIMIT 1)
        LIMIT ${MAX_PLACE_COUNT}`,
  );
}

export async function findVenues(db: Database, criteria: MatchCriteria): Promise<VenueSummary[]> {
  const { tsquery, preferredCity, now } = criteria;
  const selectVenues = (cityCondition: Sql): Sql => sql`
    SELECT id, name, address, area, city, state, status = 'published' AS "isListed" FROM venues
    WHERE search_words @@ ${tsquery}::tsquery AND ${cityCondition} AND ${getFindableCondition(now)}
    LIMIT ${MAX_VENUE_COUNT}`;
  // Not prepared: a generic plan reads every index entry of a common word, whereas a plan for this
  // word stops at the limit.
  const { rows } = await db.query<VenueSummary>(
    sql`SELECT * FROM (
          (${selectVenues(sql`city = ${preferredCity}`)})
          UNION ALL (${selectVenues(sql`city <> ${preferredCity}`)})
          LIMIT ${MAX_VENUE_COUNT}) matches
        ORDER BY city <> ${preferredCity}, NOT "isListed", name, id`,
  );
  return rows;
}

/** The known words that resemble or contain `word`, without those far behind the best. */
export function findSimilarWords(
  db: Database,
  word: string,
  extraWords: string[],
): Promise<string[]> {
  return queryColumn(
    db,
    sql`WITH similar_words AS (
          SELECT word, word <-> ${word} AS distance
          FROM (SELECT word FROM search_vocabulary UNION ALL SELECT unnest(${extraWords}::text[])) known
          WHERE word % ${word} OR word LIKE ${`%${word}%`}
          ORDER BY distance, word LIMIT ${MAX_CORRECTION_COUNT})
        SELECT word FROM similar_words
        WHERE distance <= (SELECT min(distance) FROM similar_words) + ${CORRECTION_DISTANCE_MARGIN}`,
  );
}
