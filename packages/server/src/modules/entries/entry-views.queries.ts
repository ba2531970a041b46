import type { PlainDate } from '@shuttle-adda/domain';
import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { queryRows } from '../../database/query';
import type { EntryTournament, OwnEntriesQuery } from './entries.schemas';

export interface EntryTournamentRow extends EntryTournament {
  organiserId: string;
  upiId: string | null;
}

export function findEntryTournaments(
  db: Database,
  tournamentIds: string[],
): Promise<EntryTournamentRow[]> {
  return queryRows(
    db,
    sql`SELECT tournaments.id, tournaments.name, tournaments.status, start_date, end_date,
               organiser_id, upi_id, venues.name AS venue_name
        FROM tournaments JOIN venues ON venues.id = venue_id
        WHERE tournaments.id = ANY(${tournamentIds})`,
  );
}

/** Up to `limit + 1` sort keys: upcoming entries soonest first, past ones latest first. */
export function findOwnEntryKeys(
  db: Database,
  userId: string,
  { period, tournamentId, cursor, limit }: OwnEntriesQuery,
  today: PlainDate,
): Promise<{ id: string; startDate: PlainDate }[]> {
  const isUpcoming = period === 'upcoming';
  const comparison = isUpcoming ? sql`>` : sql`<`;
  const direction = isUpcoming ? sql`ASC` : sql`DESC`;
  return queryRows(
    db,
    sql`SELECT entries.id, start_date
        FROM entry_players
        JOIN entries ON entries.id = entry_id
        JOIN tournaments ON tournaments.id = tournament_id
        WHERE user_id = ${userId}
          AND (is_active AND end_date >= ${today}
               AND tournaments.status NOT IN ('finished', 'cancelled')) = ${isUpcoming}
          ${tournamentId ? sql`AND tournament_id = ${tournamentId}` : sql``}
          ${cursor ? sql`AND (start_date, entries.id) ${comparison} (${cursor[0]}, ${cursor[1]})` : sql``}
        ORDER BY start_date ${direction}, entries.id ${direction}
        LIMIT ${limit + 1}`,
  );
}
