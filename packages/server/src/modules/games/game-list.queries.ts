import { addDays, createIndiaInstant, type Coordinates } from '@shuttle-adda/domain';
import sql, { join, type Sql } from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { queryRows, queryRowsUnprepared } from '../../database/query';
import { GAME_COLUMNS, type GameRow } from './games.queries';
import type { GameFilter, GamePageQuery, JoinedGamesQuery } from './games.schemas';

export interface GameListRow extends GameRow {
  /** The first sort key: the chord on the unit sphere in a list by distance, otherwise 0. */
  sortDistance: number;
}

function getFilterConditions(filter: GameFilter, now: Date): Sql[] {
  const conditions = [sql`games.status = 'scheduled'`, sql`starts_at > ${now}`];
  if (filter.date) {
    const dayStart = createIndiaInstant(filter.date);
    const dayEnd = createIndiaInstant(addDays(filter.date, 1));
    conditions.push(sql`starts_at >= ${dayStart} AND starts_at < ${dayEnd}`);
  }
  if (filter.level) conditions.push(sql`level = ${filter.level}`);
  if (filter.city) conditions.push(sql`games.city = ${filter.city}`);
  if (filter.state) conditions.push(sql`games.state = ${filter.state}`);
  if (filter.area) conditions.push(sql`lower(games.area) = lower(${filter.area})`);
  if (filter.venueId) conditions.push(sql`venue_id = ${filter.venueId}`);
  return conditions;
}

function queryPageByDate(
  db: Database,
  conditions: Sql[],
  { cursor, limit }: GamePageQuery,
  isLatestFirst: boolean,
): Promise<GameListRow[]> {
  const [comparison, direction] = isLatestFirst ? [sql`<`, sql`DESC`] : [sql`>`, sql`ASC`];
  const afterCursor = cursor
    ? [sql`(starts_at, games.id) ${comparison} (${cursor[1]}, ${cursor[2]})`]
    : [];
  // A generic plan suits an average city, and sorts every game of a large one.
  return queryRowsUnprepared(
    db,
    sql`SELECT ${GAME_COLUMNS}, 0 AS sort_distance
        FROM (SELECT * FROM games WHERE ${join([...conditions, ...afterCursor], ' AND ')}
              ORDER BY starts_at ${direction}, id ${direction} LIMIT ${limit + 1}) games
        JOIN venues ON venues.id = venue_id
        ORDER BY starts_at ${direction}, games.id ${direction}`,
  );
}

export function findGamesByDate(
  db: Database,
  filter: GameFilter,
  now: Date,
): Promise<GameListRow[]> {
  return queryPageByDate(db, getFilterConditions(filter, now), filter, false);
}

export function findNearestGames(
  db: Database,
  near: Coordinates,
  filter: GameFilter,
  now: Date,
): Promise<GameListRow[]> {
  const { cursor, limit } = filter;
  const chord = sql`position <-> to_unit_sphere(${near.latitude}, ${near.longitude})`;
  const conditions = [...getFilterConditions(filter, now), sql`position IS NOT NULL`];
  if (cursor) {
    conditions.push(sql`(${chord}, starts_at, id) > (${cursor[0]}, ${cursor[1]}, ${cursor[2]})`);
  }
  // A second sort key would disable the KNN index scan, so the innermost query keeps all ties.
  return queryRows(
    db,
    sql`SELECT ${GAME_COLUMNS}, sort_distance
        FROM (SELECT * FROM (
                SELECT *, ${chord} AS sort_distance FROM games WHERE ${join(conditions, ' AND ')}
                ORDER BY sort_distance FETCH FIRST ${limit + 1} ROWS WITH TIES) nearest
              ORDER BY sort_distance, starts_at, id LIMIT ${limit + 1}) games
        JOIN venues ON venues.id = venue_id
        ORDER BY sort_distance, starts_at, games.id`,
  );
}

export function findJoinedGames(
  db: Database,
  userId: string,
  query: JoinedGamesQuery,
  now: Date,
): Promise<GameListRow[]> {
  const isPast = query.period === 'past';
  const conditions = [
    sql`id = ANY(ARRAY(SELECT game_id FROM game_players WHERE user_id = ${userId}))`,
    isPast ? sql`starts_at <= ${now}` : sql`starts_at > ${now}`,
  ];
  return queryPageByDate(db, conditions, query, isPast);
}
