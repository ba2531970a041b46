import sql, { type Sql } from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { queryColumn, queryRows, queryRowsUnprepared } from '../../database/query';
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
function getTypedVenueGameCondition(now: Date): Sql {
  return sql`typed_venue_words IS NOT NULL AND starts_at > ${now}`;
}

/** Splits `text` exactly as the indexed names were split. */
export function splitWords(db: Database, text: string): Promise<string[]> {
  return queryColumn(db, sql`SELECT unnest(split_search_words(${text}))`);
}

export function findPlaces(db: Database, criteria: MatchCriteria): Promise<Place[]> {
  const { tsquery, preferredCity, now } = criteria;
  const isInCity = sql`(city, state) = (places.city, places.state)`;
  const isInArea = sql`${isInCity} AND lower(area) = lower(places.area)`;
  const hasVenue = (condition: Sql): Sql => sql`coalesce(
    (SELECT true FROM venues WHERE status = 'published' AND ${condition} LIMIT 1),
    (SELECT true FROM games WHERE ${getTypedVenueGameCondition(now)} AND ${condition} LIMIT 1))`;
  // OFFSET 0 keeps the sort below the venue check, which then stops at the limit.
  return queryRows(
    db,
    sql`SELECT city, state, area FROM (
          SELECT city, state, area FROM search_places WHERE search_words @@ ${tsquery}::tsquery
          ORDER BY area <> '', city <> ${preferredCity}, city, area OFFSET 0) places
        WHERE CASE WHEN area = '' THEN ${hasVenue(isInCity)} ELSE ${hasVenue(isInArea)} END
        LIMIT ${MAX_PLACE_COUNT}`,
  );
}

export function findVenues(db: Database, criteria: MatchCriteria): Promise<VenueSummary[]> {
  const { tsquery, preferredCity, now } = criteria;
  // MATERIALIZED hides the limit from the planner, which would otherwise scan the table in the
  // expectation of early matches. Rows are still read only up to the limit.
  const selectVenueIds = (cityCondition: Sql): Sql => sql`
    (WITH listed AS MATERIALIZED (
       SELECT id FROM venues
       WHERE status = 'published' AND search_words @@ ${tsquery}::tsquery AND ${cityCondition})
     SELECT id FROM listed)
    UNION ALL
    (SELECT DISTINCT venue_id FROM games
     WHERE ${getTypedVenueGameCondition(now)} AND typed_venue_words @@ ${tsquery}::tsquery AND ${cityCondition})`;
  // Not prepared: a generic plan reads every index entry of a common word, whereas a plan for this
  // word stops at the limit.
  return queryRowsUnprepared(
    db,
    sql`SELECT id, name, address, area, city, state, status = 'published' AS is_listed FROM venues
        WHERE id = ANY(ARRAY(
          ${selectVenueIds(sql`city = ${preferredCity}`)}
          UNION ALL ${selectVenueIds(sql`city <> ${preferredCity}`)}
          LIMIT ${MAX_VENUE_COUNT}))
        ORDER BY city <> ${preferredCity}, status <> 'published', name, id`,
  );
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
