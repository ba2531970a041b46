import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryRows } from '../../database/query';

export function findStaff(
  db: Database,
  tournamentId: string,
): Promise<{ id: string; userId: string; number: number }[]> {
  return queryRows(
    db,
    sql`SELECT id, user_id, number FROM tournament_staff WHERE tournament_id = ${tournamentId} ORDER BY number`,
  );
}

export async function insertStaffMember(
  db: Database,
  tournamentId: string,
  userId: string,
): Promise<void> {
  await execute(
    db,
    sql`INSERT INTO tournament_staff (tournament_id, user_id, number)
        SELECT ${tournamentId}, ${userId}, coalesce(max(number), 0) + 1
        FROM tournament_staff WHERE tournament_id = ${tournamentId}`,
  );
}

export async function deleteStaffMember(
  db: Database,
  tournamentId: string,
  staffId: string,
): Promise<void> {
  await execute(
    db,
    sql`DELETE FROM tournament_staff WHERE tournament_id = ${tournamentId} AND id = ${staffId}`,
  );
}
