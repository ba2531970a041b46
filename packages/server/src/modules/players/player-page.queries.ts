import type { Side } from '@shuttle-adda/domain';
import sql, { empty, type Sql } from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { queryRow, queryRows } from '../../database/query';
import type { PlayerPage, PlayerResult, PlayerTitle, WinLoss } from './player-page.schemas';

export interface ResultRow extends Omit<PlayerResult, 'opponentName'> {
  side: Side;
  opponentEntryId: string;
}

/** The matches of the entries that the user has accepted, seen from the user's side. */
function getOwnMatches(userId: string): Sql {
  return sql`(
    SELECT matches.*, coalesce(winner = entry_id, false) AS is_win,
           CASE entry_id WHEN entry_a THEN 'A' ELSE 'B' END AS side,
           CASE entry_id WHEN entry_a THEN entry_b ELSE entry_a END AS opponent_entry_id
    FROM entry_players JOIN matches ON entry_a = entry_id OR entry_b = entry_id
    WHERE user_id = ${userId} AND is_accepted
  ) own_match`;
}

const EVENT_JOINS = sql`
  JOIN categories ON categories.id = own_match.category_id
  JOIN tournaments ON tournaments.id = own_match.tournament_id`;

export function getProfileDetails(
  db: Database,
  userId: string,
): Promise<Pick<PlayerPage, 'state' | 'level'>> {
  return queryRow(db, sql`SELECT state, level FROM users WHERE id = ${userId}`);
}

/** Counts the user's played matches: all of them, or those against `opponentId`. */
export function countResults(db: Database, userId: string, opponentId?: string): Promise<WinLoss> {
  const isAgainstOpponent = sql`
    AND opponent_entry_id IN (
      SELECT entry_id FROM entry_players WHERE user_id = ${opponentId} AND is_accepted)`;
  return queryRow(
    db,
    sql`SELECT count(*) FILTER (WHERE is_win) AS win_count,
               count(*) FILTER (WHERE NOT is_win) AS loss_count
        FROM ${getOwnMatches(userId)}
        WHERE status = 'done' ${opponentId ? isAgainstOpponent : empty}`,
  );
}

export function findTitles(
  db: Database,
  userId: string,
  limit: number,
): Promise<(PlayerTitle & { titleCount: number })[]> {
  return queryRows(
    db,
    sql`SELECT tournaments.id AS tournament_id, tournaments.name AS tournament_name, category_id,
               categories.name AS category_name, level, end_date AS date,
               count(*) OVER () AS title_count
        FROM ${getOwnMatches(userId)} ${EVENT_JOINS}
        WHERE round = 'final' AND is_win AND own_match.status IN ('done', 'walkover')
        ORDER BY end_date DESC, category_id
        LIMIT ${limit}`,
  );
}

export function findRecentResults(
  db: Database,
  userId: string,
  limit: number,
): Promise<ResultRow[]> {
  return queryRows(
    db,
    sql`SELECT own_match.id AS match_id, tournaments.name AS tournament_name,
               categories.name AS category_name, round, side, opponent_entry_id, is_win,
               retired_side IS NOT NULL AS is_retirement, games, finished_at
        FROM ${getOwnMatches(userId)} ${EVENT_JOINS}
        WHERE own_match.status = 'done'
        ORDER BY finished_at DESC NULLS LAST, own_match.id
        LIMIT ${limit}`,
  );
}
