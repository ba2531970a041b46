import type { PlainDate } from '@shuttle-adda/domain';
import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryColumn, queryRows } from '../../database/query';
import type { SchedulePlan, ScheduleSettings } from './schedule.schemas';

export interface ScheduleRow {
  tournamentId: string;
  settings: ScheduleSettings;
  heldMatchIds: string[];
  pinnedMatchIds: string[];
  plan: SchedulePlan;
  version: number;
}

export function findSchedules(db: Database, tournamentIds: string[]): Promise<ScheduleRow[]> {
  return queryRows(
    db,
    sql`SELECT tournament_id, settings, held_match_ids, pinned_match_ids, plan, version
        FROM schedules WHERE tournament_id = ANY(${tournamentIds})`,
  );
}

export async function upsertSchedule(db: Database, row: ScheduleRow): Promise<void> {
  await execute(
    db,
    sql`INSERT INTO schedules (tournament_id, settings, held_match_ids, pinned_match_ids, plan)
        VALUES (${row.tournamentId}, ${JSON.stringify(row.settings)}, ${row.heldMatchIds},
                ${row.pinnedMatchIds}, ${JSON.stringify(row.plan)})
        ON CONFLICT (tournament_id) DO UPDATE
        SET settings = excluded.settings, held_match_ids = excluded.held_match_ids,
            pinned_match_ids = excluded.pinned_match_ids, plan = excluded.plan,
            version = schedules.version + 1`,
  );
}

/** Tournaments with a schedule whose play may be on, up to a day past their last date. */
export function findRunningTournamentIds(db: Database, today: PlainDate): Promise<string[]> {
  return queryColumn(
    db,
    sql`SELECT id FROM tournaments JOIN schedules ON tournament_id = id
        WHERE status IN ('open', 'closed', 'live') AND (status = 'live' OR start_date <= ${today})
          AND end_date >= ${today}::date - 1`,
  );
}
