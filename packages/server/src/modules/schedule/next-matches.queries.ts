import type { MatchStatus, PlainDate, Round } from '@shuttle-adda/domain';
import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { queryRows } from '../../database/query';

const MAX_TOURNAMENT_COUNT = 5;

export interface PlayerMatchRow {
  id: string;
  tournamentId: string;
  categoryName: string;
  round: Round;
  poolName: string | null;
  status: MatchStatus;
  courtId: string | null;
  calledAt: Date | null;
  opponentId: string | null;
  isCheckedIn: boolean;
}

export interface PlayerTournamentRow {
  id: string;
  name: string;
  isRunning: boolean;
  courts: { id: string; name: string; currentMatchCount: number }[];
}

/** The nearest unfinished tournaments in which the user has an approved entry. */
export function findPlayerTournaments(
  db: Database,
  userId: string,
  today: PlainDate,
): Promise<PlayerTournamentRow[]> {
  return queryRows(
    db,
    sql`SELECT id, name, status = 'live' OR start_date <= ${today} AS is_running,
               (SELECT json_agg(json_build_object('id', id, 'name', name, 'currentMatchCount', (
                         SELECT count(*) FROM matches WHERE court_id = court.id
                           AND (status IN ('live', 'pendingConfirm') OR (status = 'scheduled' AND called_at IS NOT NULL)))))
                FROM tournament_courts court WHERE tournament_id = tournaments.id) AS courts
        FROM tournaments
        WHERE id IN (SELECT tournament_id FROM entry_players JOIN entries ON entries.id = entry_id
                     WHERE user_id = ${userId} AND entries.status = 'approved')
          AND status IN ('open', 'closed', 'live') AND end_date >= ${today}::date - 1
        ORDER BY start_date, id LIMIT ${MAX_TOURNAMENT_COUNT}`,
  );
}

export function findUnresolvedMatches(
  db: Database,
  userId: string,
  tournamentIds: string[],
): Promise<PlayerMatchRow[]> {
  return queryRows(
    db,
    sql`SELECT matches.id, matches.tournament_id, categories.name AS category_name, round,
               pools.name AS pool_name, matches.status, court_id, called_at,
               CASE WHEN entry_a = entries.id THEN entry_b ELSE entry_a END AS opponent_id,
               entries.checked_in AS is_checked_in
        FROM entry_players
        JOIN entries ON entries.id = entry_id
        JOIN matches ON entry_a = entries.id OR entry_b = entries.id
        JOIN categories ON categories.id = matches.category_id
        LEFT JOIN pools ON pools.id = pool_id
        WHERE user_id = ${userId} AND entries.tournament_id = ANY(${tournamentIds})
          AND entries.status = 'approved' AND matches.status NOT IN ('done', 'walkover')
        ORDER BY "order", matches.id`,
  );
}
