import type { ScoringEvent } from '@shuttle-adda/domain';
import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryRow, queryRows } from '../../database/query';

export interface EventAuthor {
  userId: string;
  deviceId: string | null;
}

export interface LoggedEvent extends EventAuthor {
  event: ScoringEvent;
}

export interface ScoringAccess {
  canScore: boolean;
  scoringDeviceId: string | null;
}

export function findLoggedEvents(db: Database, matchId: string): Promise<LoggedEvent[]> {
  return queryRows(
    db,
    sql`SELECT event, user_id, device_id FROM match_events
        WHERE match_id = ${matchId} ORDER BY sequence`,
  );
}

export async function insertEvents(
  db: Database,
  matchId: string,
  batch: EventAuthor & { previousSequence: number; events: ScoringEvent[]; receivedAt: Date },
): Promise<void> {
  await execute(
    db,
    sql`INSERT INTO match_events (match_id, sequence, event, user_id, device_id, received_at)
        SELECT ${matchId}, ${batch.previousSequence} + number, event, ${batch.userId},
               ${batch.deviceId}, ${batch.receivedAt}
        FROM jsonb_array_elements(${JSON.stringify(batch.events)})
             WITH ORDINALITY AS batch (event, number)`,
  );
}

/** A match's own scorer replaces the scorer of its court. */
export function findScoringAccess(
  db: Database,
  matchId: string,
  userId: string,
): Promise<ScoringAccess> {
  return queryRow(
    db,
    sql`SELECT coalesce(${userId} IN (tournaments.organiser_id, staff.user_id), false) AS can_score,
               scoring_device_id
        FROM matches
        JOIN tournaments ON tournaments.id = matches.tournament_id
        LEFT JOIN tournament_courts court ON court.id = matches.court_id
        LEFT JOIN tournament_staff staff ON staff.id = coalesce(matches.staff_id, court.staff_id)
        WHERE matches.id = ${matchId}`,
  );
}

export async function updateScoringDevice(
  db: Database,
  matchId: string,
  deviceId: string | null,
): Promise<void> {
  await execute(db, sql`UPDATE matches SET scoring_device_id = ${deviceId} WHERE id = ${matchId}`);
}
