import type { PlainDate, TournamentStatus } from '@shuttle-adda/domain';
import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryColumn, queryOptionalRow, queryRow, queryRows } from '../../database/query';
import type { TournamentCourt, TournamentInput } from './tournaments.schemas';

export interface TournamentRow {
  id: string;
  organiserId: string;
  venueId: string;
  name: string;
  startDate: PlainDate;
  endDate: PlainDate;
  upiId: string | null;
  status: TournamentStatus;
  version: number;
}

type TournamentFields = TournamentInput & { venueId: string };

export function findTournament(
  db: Database,
  tournamentId: string,
  isLocking: boolean,
): Promise<TournamentRow | null> {
  return queryOptionalRow(
    db,
    sql`SELECT id, organiser_id, venue_id, name, start_date, end_date, upi_id, status, version
        FROM tournaments WHERE id = ${tournamentId} ${isLocking ? sql`FOR NO KEY UPDATE` : sql``}`,
  );
}

export function insertTournament(
  db: Database,
  fields: TournamentFields & { organiserId: string; createdAt: Date },
): Promise<{ id: string }> {
  return queryRow(
    db,
    sql`INSERT INTO tournaments
          (organiser_id, venue_id, name, start_date, end_date, upi_id, prize_text, prize_paise, created_at)
        VALUES (${fields.organiserId}, ${fields.venueId}, ${fields.name}, ${fields.startDate}, ${fields.endDate},
                ${fields.upiId}, ${fields.prizeText}, ${fields.prizePaise}, ${fields.createdAt})
        RETURNING id`,
  );
}

export async function updateTournament(
  db: Database,
  tournamentId: string,
  fields: TournamentFields,
): Promise<void> {
  await execute(
    db,
    sql`UPDATE tournaments
        SET venue_id = ${fields.venueId}, name = ${fields.name}, start_date = ${fields.startDate},
            end_date = ${fields.endDate}, upi_id = ${fields.upiId}, prize_text = ${fields.prizeText},
            prize_paise = ${fields.prizePaise}
        WHERE id = ${tournamentId}`,
  );
}

export async function updateStatus(
  db: Database,
  tournamentId: string,
  status: TournamentStatus,
): Promise<void> {
  await execute(db, sql`UPDATE tournaments SET status = ${status} WHERE id = ${tournamentId}`);
}

export async function incrementVersion(db: Database, tournamentId: string): Promise<void> {
  await execute(db, sql`UPDATE tournaments SET version = version + 1 WHERE id = ${tournamentId}`);
}

export async function deleteTournament(db: Database, tournamentId: string): Promise<void> {
  await execute(db, sql`DELETE FROM tournaments WHERE id = ${tournamentId}`);
}

export function findCourts(db: Database, tournamentId: string): Promise<TournamentCourt[]> {
  return queryRows(
    db,
    sql`SELECT id, name, staff_id, is_closed FROM tournament_courts
        WHERE tournament_id = ${tournamentId} ORDER BY position`,
  );
}

/** The names of the courts past `courtCount` that have a match in progress. */
export function findBusyCourtNames(
  db: Database,
  tournamentId: string,
  courtCount: number,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`SELECT court.name FROM tournament_courts court JOIN matches ON matches.court_id = court.id
        WHERE court.tournament_id = ${tournamentId} AND court.position > ${courtCount}
          AND (matches.status IN ('live', 'pendingConfirm')
               OR (matches.status = 'scheduled' AND matches.called_at IS NOT NULL))`,
  );
}

/** Courts keep their ids by position, so renaming one leaves its matches on it. */
export async function replaceCourts(
  db: Database,
  tournamentId: string,
  courtNames: string[],
): Promise<void> {
  await execute(
    db,
    sql`WITH removed AS (
          DELETE FROM tournament_courts
          WHERE tournament_id = ${tournamentId} AND position > ${courtNames.length})
        INSERT INTO tournament_courts (tournament_id, position, name)
        SELECT ${tournamentId}, position, name
        FROM unnest(${courtNames}::text[]) WITH ORDINALITY AS court (name, position)
        ON CONFLICT (tournament_id, position) DO UPDATE SET name = excluded.name`,
  );
}

/** The players of entries that are not withdrawn, and the scorers. */
export function findInvolvedUserIds(db: Database, tournamentId: string): Promise<string[]> {
  return queryColumn(
    db,
    sql`SELECT user_id FROM entry_players JOIN entries ON entries.id = entry_id
        WHERE tournament_id = ${tournamentId} AND is_active AND user_id IS NOT NULL
        UNION
        SELECT user_id FROM tournament_staff WHERE tournament_id = ${tournamentId}`,
  );
}
