import sql, { type Sql } from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryOptionalRow, queryRows } from '../../database/query';
import type { Match } from './matches.schemas';

export type MatchScope = { tournamentId: string } | { categoryId: string } | { matchIds: string[] };

const STORED_COLUMNS = sql`
  id, tournament_id, category_id, round, pool_id, "order", entry_a, entry_b, status, scoring, games,
  winner, serving_side, retired_side, is_corrected, court_id, staff_id, called_at, started_at,
  finished_at, version`;
const MATCH_COLUMNS = sql`
  ${STORED_COLUMNS}, (SELECT name FROM pools WHERE pools.id = matches.pool_id) AS pool_name`;

// The fields that a save writes, as a row source over one JSON parameter.
function toRecordSet(matches: Match[]): Sql {
  return sql`jsonb_to_recordset(${JSON.stringify(matches)}) AS match (
    id uuid, "tournamentId" uuid, "categoryId" uuid, round text, "poolId" uuid, "order" integer,
    "entryA" uuid, "entryB" uuid, status text, scoring jsonb, games jsonb, winner uuid,
    "servingSide" text, "retiredSide" text, "isCorrected" boolean, "courtId" uuid, "staffId" uuid,
    "calledAt" timestamptz, "startedAt" timestamptz, "finishedAt" timestamptz, version integer)`;
}

function getScopeCondition(scope: MatchScope): Sql {
  if ('matchIds' in scope) return sql`id = ANY(${scope.matchIds})`;
  return 'categoryId' in scope
    ? sql`category_id = ${scope.categoryId}`
    : sql`tournament_id = ${scope.tournamentId}`;
}

function getLockClause(isLocking: boolean): Sql {
  return isLocking ? sql`FOR NO KEY UPDATE` : sql``;
}

export function findMatch(
  db: Database,
  matchId: string,
  isLocking: boolean,
): Promise<Match | null> {
  return queryOptionalRow(
    db,
    sql`SELECT ${MATCH_COLUMNS} FROM matches WHERE id = ${matchId} ${getLockClause(isLocking)}`,
  );
}

export function findMatches(db: Database, scope: MatchScope, isLocking: boolean): Promise<Match[]> {
  return queryRows(
    db,
    sql`SELECT ${MATCH_COLUMNS} FROM matches WHERE ${getScopeCondition(scope)} ORDER BY "order", id ${getLockClause(isLocking)}`,
  );
}

export function upsertMatches(db: Database, matches: Match[]): Promise<Match[]> {
  return queryRows(
    db,
    sql`INSERT INTO matches (${STORED_COLUMNS})
        SELECT * FROM ${toRecordSet(matches)}
        ON CONFLICT (id) DO UPDATE
        SET round = excluded.round, pool_id = excluded.pool_id, "order" = excluded."order",
            entry_a = excluded.entry_a, entry_b = excluded.entry_b, status = excluded.status,
            scoring = excluded.scoring, games = excluded.games, winner = excluded.winner,
            serving_side = excluded.serving_side, retired_side = excluded.retired_side,
            is_corrected = excluded.is_corrected, court_id = excluded.court_id,
            staff_id = excluded.staff_id, called_at = excluded.called_at,
            started_at = excluded.started_at, finished_at = excluded.finished_at,
            version = matches.version + 1
        RETURNING ${MATCH_COLUMNS}`,
  );
}

export async function deleteMatches(db: Database, matchIds: string[]): Promise<void> {
  await execute(db, sql`DELETE FROM matches WHERE id = ANY(${matchIds})`);
}
