import type { TournamentStatus } from '@shuttle-adda/domain';
import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryColumn, queryRows } from '../../database/query';

/** Locks in id order, so that two deletions cannot deadlock. */
export async function lockInvolvedTournaments(db: Database, userId: string): Promise<void> {
  await execute(
    db,
    sql`SELECT FROM tournaments
        WHERE id IN (
          SELECT id FROM tournaments WHERE organiser_id = ${userId}
          UNION SELECT tournament_id FROM tournament_staff WHERE user_id = ${userId}
          UNION SELECT tournament_id FROM entries JOIN entry_players ON entry_id = entries.id
                WHERE user_id = ${userId})
        ORDER BY id FOR NO KEY UPDATE`,
  );
}

export function findUnfinishedTournaments(
  db: Database,
  organiserId: string,
): Promise<{ id: string; status: TournamentStatus }[]> {
  return queryRows(
    db,
    sql`SELECT id, status FROM tournaments
        WHERE organiser_id = ${organiserId} AND status NOT IN ('finished', 'cancelled')`,
  );
}

export async function clearUpiIds(db: Database, organiserId: string): Promise<void> {
  await execute(db, sql`UPDATE tournaments SET upi_id = NULL WHERE organiser_id = ${organiserId}`);
}

/** Returns the ids of the tournaments that lost a scorer. */
export function deleteStaffRecords(db: Database, userId: string): Promise<string[]> {
  return queryColumn(
    db,
    sql`DELETE FROM tournament_staff WHERE user_id = ${userId} RETURNING tournament_id`,
  );
}
