import type { Coordinates } from '@shuttle-adda/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { queryColumn, queryRows, queryRowsUnprepared } from '../../database/query';
import type { VenueCard, VenueListQuery } from './venue-list.schemas';

export type CardRow = Omit<VenueCard, 'photoUrl' | 'distanceKm'> & { photoId: string | null };

/** Keeps the rows that sort after the venue `cursor` by the columns of `sortKey`. */
function getCursorCondition(sortKey: Sql, cursor: string | undefined): Sql {
  return cursor
    ? sql`(${sortKey}) > (SELECT ${sortKey} FROM venues WHERE id = ${cursor})`
    : sql`true`;
}

function getCityCondition({ city, state }: VenueListQuery): Sql {
  return sql`city = ${city ?? ''} AND ${state ? sql`state = ${state}` : sql`true`}`;
}

function getDistance({ latitude, longitude }: Coordinates): Sql {
  return sql`position <-> to_unit_sphere(${latitude}, ${longitude})`;
}

function selectNearestIds(
  condition: Sql,
  near: Coordinates,
  { cursor, limit }: VenueListQuery,
): Sql {
  const distance = getDistance(near);
  // A second sort key would disable the index, so ties are fetched and then ordered by id.
  return sql`
    SELECT id FROM (
      SELECT id, ${distance} AS distance FROM venues
      WHERE ${condition} AND ${getCursorCondition(sql`${distance}, id`, cursor)}
      ORDER BY distance FETCH FIRST ${limit + 1} ROWS WITH TIES
    ) nearest ORDER BY distance, id LIMIT ${limit + 1}`;
}

/** The venues of one city, or of one area in it, by distance or else by name. */
export async function findIdsInCity(db: Database, query: VenueListQuery): Promise<string[]> {
  const { near, area, cursor, limit } = query;
  const condition = sql`status = 'published' AND ${getCityCondition(query)}
    AND ${area ? sql`lower(area) = lower(${area})` : sql`true`}`;
  // A generic plan suits an average city, and sorts every venue of a large one.
  const rows = await queryRowsUnprepared<{ id: string }>(
    db,
    near
      ? selectNearestIds(condition, near, query)
      : sql`SELECT id FROM venues WHERE ${condition} AND ${getCursorCondition(sql`name, id`, cursor)}
            ORDER BY name, id LIMIT ${limit + 1}`,
  );
  return rows.map((row) => row.id);
}

export function findNearestIds(
  db: Database,
  near: Coordinates,
  query: VenueListQuery,
): Promise<string[]> {
  return queryColumn(db, selectNearestIds(sql`status = 'published'`, near, query));
}

/** The venues of `city` by name, then those of the other cities. */
export function findIdsByCity(db: Database, query: VenueListQuery): Promise<string[]> {
  const { cursor, limit } = query;
  const isInCity = getCityCondition(query);
  const sortKey = sql`city, state, name, id`;
  const isAfterCursor = getCursorCondition(sortKey, cursor);
  const isCursorInCity = cursor
    ? sql`(SELECT ${isInCity} FROM venues WHERE id = ${cursor})`
    : sql`true`;
  const selectPart = (partIndex: Sql, condition: Sql): Sql =>
    sql`(SELECT ${partIndex} AS part_index, ${sortKey} FROM venues
         WHERE status = 'published' AND ${condition} ORDER BY ${sortKey} LIMIT ${limit + 1})`;
  return queryColumn(
    db,
    sql`SELECT id FROM (
          ${selectPart(sql`0`, sql`${isCursorInCity} AND ${isInCity} AND ${isAfterCursor}`)}
          UNION ALL
          ${selectPart(sql`1`, sql`${isCursorInCity} AND NOT (${isInCity})`)}
          UNION ALL
          ${selectPart(sql`1`, sql`NOT ${isCursorInCity} AND NOT (${isInCity}) AND ${isAfterCursor}`)}
        ) parts ORDER BY part_index, ${sortKey} LIMIT ${limit + 1}`,
  );
}

/** The published venues among `venueIds`, in that order. */
export function findCards(db: Database, venueIds: string[]): Promise<CardRow[]> {
  return queryRows(
    db,
    sql`SELECT id, name, address, area, city, state, latitude, longitude, photo_id, price_from_paise,
               court_count, surfaces
        FROM unnest(${venueIds}::uuid[]) WITH ORDINALITY AS requested (id, index)
        JOIN venues USING (id),
        LATERAL (SELECT count(*) AS court_count, coalesce(array_agg(DISTINCT surface), '{}') AS surfaces
                 FROM courts WHERE venue_id = venues.id AND active) active_courts
        WHERE status = 'published' ORDER BY index`,
  );
}
