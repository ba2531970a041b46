import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryOptionalRow } from '../../database/query';
import { LIVE_CHANNEL, type LiveChange } from './live.schemas';

export async function notifyChange(db: Database, change: LiveChange): Promise<void> {
  await execute(db, sql`SELECT pg_notify(${LIVE_CHANNEL}, ${JSON.stringify(change)})`);
}

export function findPublicTournament(
  db: Database,
  tournamentId: string,
): Promise<{ id: string } | null> {
  return queryOptionalRow(
    db,
    sql`SELECT id FROM tournaments WHERE id = ${tournamentId} AND status <> 'draft'`,
  );
}
