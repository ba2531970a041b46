import type { RankingBoard } from '@shuttle-adda/domain';
import sql, { empty, type Sql } from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { queryOptionalRow, queryRows } from '../../database/query';
import type { PlayerRank, Rank, RankingQuery } from './rankings.schemas';

interface TotalRow {
  userId: string;
  sortKey: string;
  rank: number;
  points: number;
  tournamentCount: number;
}

function getBoardCondition({ level, state, city }: RankingBoard): Sql {
  return sql`level = ${level} AND state = ${state ?? ''} AND city = lower(${city ?? ''})`;
}

export function findTotals(db: Database, query: RankingQuery): Promise<TotalRow[]> {
  const { cursor, limit } = query;
  const isOnBoard = getBoardCondition(query);
  return queryRows(
    db,
    sql`WITH page AS (
          SELECT user_id, sort_key, points, tournament_count FROM ranking_totals
          WHERE ${isOnBoard}
            ${cursor ? sql`AND (points, sort_key) < (${cursor[0]}, ${cursor[1]})` : empty}
          ORDER BY points DESC, sort_key DESC
          LIMIT ${limit + 1}
        ), ranks AS MATERIALIZED (
          SELECT points, sum(player_count) OVER (ORDER BY points DESC) - player_count + 1 AS rank
          FROM ranking_histogram
          WHERE ${isOnBoard} AND points >= (SELECT min(points) FROM page))
        SELECT user_id, sort_key, rank, points, tournament_count
        FROM page JOIN ranks USING (points)
        ORDER BY points DESC, sort_key DESC`,
  );
}

const RANK_COLUMNS = sql`rank, player_count, total.points, tournament_count, points_behind`;

const RANKED_TOTALS = sql`
  ranking_totals total CROSS JOIN LATERAL (
    SELECT 1 + coalesce(sum(player_count) FILTER (WHERE points > total.points), 0) AS rank,
           sum(player_count) AS player_count,
           min(points) FILTER (WHERE points > total.points) - total.points AS points_behind
    FROM ranking_histogram
    WHERE (level, state, city) = (total.level, total.state, total.city) AND player_count > 0
  ) histogram`;

export function findRank(db: Database, userId: string, board: RankingBoard): Promise<Rank | null> {
  return queryOptionalRow(
    db,
    sql`SELECT ${RANK_COLUMNS} FROM ${RANKED_TOTALS}
        WHERE user_id = ${userId} AND ${getBoardCondition(board)}`,
  );
}

/** The user's ranks at every level, in India and in their current state and city. */
export function findPlayerRanks(db: Database, userId: string): Promise<PlayerRank[]> {
  return queryRows(
    db,
    sql`SELECT total.level, ${RANK_COLUMNS},
               CASE WHEN total.state = '' THEN 'country' WHEN total.city = '' THEN 'state'
                    ELSE 'city' END AS scope
        FROM ${RANKED_TOTALS} JOIN users ON users.id = user_id
        WHERE user_id = ${userId}
          AND total.state IN ('', users.state) AND total.city IN ('', lower(users.city))
        ORDER BY total.level, total.city DESC, total.state DESC`,
  );
}
