import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryOptionalRow } from '../../database/query';
import type { TournamentCourt } from '../tournaments/tournaments.schemas';

export async function updateCourt(db: Database, court: TournamentCourt): Promise<void> {
  await execute(
    db,
    sql`UPDATE tournament_courts SET staff_id = ${court.staffId}, is_closed = ${court.isClosed} WHERE id = ${court.id}`,
  );
}

export function findStaffMember(
  db: Database,
  tournamentId: string,
  staffId: string,
): Promise<{ id: string } | null> {
  return queryOptionalRow(
    db,
    sql`SELECT id FROM tournament_staff WHERE tournament_id = ${tournamentId} AND id = ${staffId}`,
  );
}
