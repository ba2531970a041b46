import sql, { type Sql } from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryRows } from '../../database/query';

interface UpcomingGame {
  id: string;
  isHost: boolean;
}

function selectUpcomingGames(userId: string, now: Date): Sql {
  return sql`SELECT id, host_id = ${userId} AS is_host
             FROM games JOIN game_players ON game_id = id
             WHERE user_id = ${userId} AND status = 'scheduled' AND starts_at > ${now} ORDER BY id`;
}

export function findUpcomingGames(
  db: Database,
  userId: string,
  now: Date,
): Promise<UpcomingGame[]> {
  return queryRows(db, selectUpcomingGames(userId, now));
}

export function lockUpcomingGames(
  db: Database,
  userId: string,
  now: Date,
): Promise<UpcomingGame[]> {
  return queryRows(db, sql`${selectUpcomingGames(userId, now)} FOR NO KEY UPDATE OF games`);
}

export async function clearHostNotes(db: Database, hostId: string): Promise<void> {
  await execute(db, sql`UPDATE games SET notes = '' WHERE host_id = ${hostId} AND notes <> ''`);
}
