import type { PlainDate } from '@shuttle-adda/domain';
import sql, { join, type Sql } from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { queryRow, queryRows } from '../../database/query';
import { VENUE_SUMMARY } from '../../database/venue-columns';
import type {
  TournamentFilter,
  TournamentPageQuery,
  TournamentSummary,
} from './tournaments.schemas';

export type SummaryRow = Omit<TournamentSummary, 'categories'>;

const SELECT_SUMMARIES = sql`
  SELECT tournaments.id, tournaments.name, tournaments.status, version, start_date, end_date,
         prize_text, prize_paise,
         ${VENUE_SUMMARY} AS venue,
         CASE WHEN tournaments.status = 'live' THEN (
           SELECT count(*) FROM matches WHERE tournament_id = tournaments.id AND matches.status = 'live'
         ) ELSE 0 END AS live_match_count
  FROM tournaments JOIN venues ON venues.id = venue_id`;

function getPhaseCondition(phase: TournamentFilter['phase'], today: PlainDate): Sql {
  const isUpcoming = sql`(tournaments.status IN ('open', 'closed') AND end_date >= ${today})`;
  const isLive = sql`tournaments.status = 'live'`;
  return {
    // Written so that the partial index on these three statuses applies.
    current: sql`tournaments.status IN ('open', 'closed', 'live') AND (${isLive} OR end_date >= ${today})`,
    upcoming: isUpcoming,
    live: isLive,
    finished: sql`tournaments.status = 'finished'`,
  }[phase];
}

/** Level, type and fee must all hold for the same category. */
function getCategoryConditions({ level, type, minFeePaise, maxFeePaise }: TournamentFilter): Sql[] {
  const conditions: Sql[] = [];
  if (level) conditions.push(sql`level = ${level}`);
  if (type) conditions.push(sql`type = ${type}`);
  if (minFeePaise !== undefined) conditions.push(sql`fee_paise >= ${minFeePaise}`);
  if (maxFeePaise !== undefined) conditions.push(sql`fee_paise <= ${maxFeePaise}`);
  if (conditions.length === 0) return [];
  return [
    sql`EXISTS (SELECT FROM categories WHERE tournament_id = tournaments.id AND ${join(conditions, ' AND ')})`,
  ];
}

function queryPage(
  db: Database,
  conditions: Sql[],
  { cursor, limit }: TournamentPageQuery,
  isLatestFirst: boolean,
): Promise<SummaryRow[]> {
  const [comparison, direction] = isLatestFirst ? [sql`<`, sql`DESC`] : [sql`>`, sql`ASC`];
  const afterCursor = cursor
    ? [sql`(start_date, tournaments.id) ${comparison} (${cursor[0]}, ${cursor[1]})`]
    : [];
  return queryRows(
    db,
    sql`${SELECT_SUMMARIES} WHERE ${join([...conditions, ...afterCursor], ' AND ')}
        ORDER BY start_date ${direction}, tournaments.id ${direction} LIMIT ${limit + 1}`,
  );
}

export function findSummaries(
  db: Database,
  filter: TournamentFilter,
  today: PlainDate,
): Promise<SummaryRow[]> {
  const conditions = [getPhaseCondition(filter.phase, today), ...getCategoryConditions(filter)];
  if (filter.from) conditions.push(sql`end_date >= ${filter.from}`);
  if (filter.to) conditions.push(sql`start_date <= ${filter.to}`);
  if (filter.city) conditions.push(sql`venue_city = ${filter.city}`);
  if (filter.minPrizePaise) conditions.push(sql`prize_paise >= ${filter.minPrizePaise}`);
  return queryPage(db, conditions, filter, filter.phase === 'finished');
}

export function findOrganisedSummaries(
  db: Database,
  organiserId: string,
  query: TournamentPageQuery,
): Promise<SummaryRow[]> {
  return queryPage(db, [sql`organiser_id = ${organiserId}`], query, true);
}

export function getSummary(db: Database, tournamentId: string): Promise<SummaryRow> {
  return queryRow(db, sql`${SELECT_SUMMARIES} WHERE tournaments.id = ${tournamentId}`);
}
