import type { ScoringEvent } from '@shuttle-adda/domain';
import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { queryRows } from '../../database/query';
import type { ScoresheetKey } from './scoring.schemas';

export interface ScoresheetRow {
  id: string;
  tournamentName: string;
  categoryName: string;
  courtName: string | null;
  scoringDeviceId: string | null;
  events: ScoringEvent[];
}

export function findScoresheetRows(db: Database, matchIds: string[]): Promise<ScoresheetRow[]> {
  return queryRows(
    db,
    sql`SELECT matches.id, tournaments.name AS tournament_name, categories.name AS category_name,
               court.name AS court_name, scoring_device_id,
               (SELECT coalesce(jsonb_agg(event ORDER BY sequence), '[]')
                FROM match_events WHERE match_id = matches.id) AS events
        FROM matches
        JOIN tournaments ON tournaments.id = matches.tournament_id
        JOIN categories ON categories.id = matches.category_id
        LEFT JOIN tournament_courts court ON court.id = matches.court_id
        WHERE matches.id = ANY(${matchIds})`,
  );
}

/** The playable matches that `userId` may score: in progress, then called, then in playing order. */
export function findScorableMatchKeys(
  db: Database,
  userId: string,
  page: { cursor?: ScoresheetKey; limit: number },
): Promise<ScoresheetKey[]> {
  const { cursor } = page;
  const cursorCondition = cursor
    ? sql`(priority, start_date, "order", id)
          > (${cursor.priority}, ${cursor.startDate}, ${cursor.order}, ${cursor.id})`
    : sql`true`;
  return queryRows(
    db,
    sql`SELECT * FROM (
          SELECT CASE WHEN matches.status <> 'scheduled' THEN 0
                      WHEN matches.called_at IS NOT NULL THEN 1
                      ELSE 2 END AS priority,
                 tournaments.start_date, matches."order", matches.id
          FROM tournaments
          JOIN matches ON matches.tournament_id = tournaments.id
          LEFT JOIN tournament_courts court ON court.id = matches.court_id
          LEFT JOIN tournament_staff staff ON staff.id = coalesce(matches.staff_id, court.staff_id)
          WHERE tournaments.id IN (SELECT id FROM tournaments WHERE organiser_id = ${userId}
                                   UNION
                                   SELECT tournament_id FROM tournament_staff WHERE user_id = ${userId})
            AND tournaments.status IN ('open', 'closed', 'live')
            AND ${userId} IN (tournaments.organiser_id, staff.user_id)
            AND matches.status IN ('scheduled', 'live', 'pendingConfirm')
            AND matches.entry_a IS NOT NULL AND matches.entry_b IS NOT NULL
        ) AS scorable
        WHERE ${cursorCondition}
        ORDER BY priority, start_date, "order", id
        LIMIT ${page.limit + 1}`,
  );
}
