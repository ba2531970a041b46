import { getIndiaDate, groupBy } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { createPage, type Page } from '../../http/pagination';
import { loadPlayers } from '../players/players.service';
import { listCategories } from './categories.service';
import { findStaffId } from './staff.service';
import { getVisibleTournament } from './tournament-access.service';
import * as listQueries from './tournament-list.queries';
import { findCourts } from './tournaments.queries';
import type {
  Tournament,
  TournamentCourt,
  TournamentFilter,
  TournamentPageQuery,
  TournamentSummary,
} from './tournaments.schemas';

async function createSummaryPage(
  context: Context,
  rows: listQueries.SummaryRow[],
  limit: number,
): Promise<Page<TournamentSummary>> {
  const { items, nextCursor } = createPage(rows, limit, (row) => [row.startDate, row.id]);
  const categories = await listCategories(
    context,
    items.map((row) => row.id),
  );
  const categoriesByTournament = groupBy(categories, (category) => category.tournamentId);
  return {
    items: items.map((row) => ({ ...row, categories: categoriesByTournament.get(row.id) ?? [] })),
    nextCursor,
  };
}

export async function listTournaments(
  context: Context,
  filter: TournamentFilter,
): Promise<Page<TournamentSummary>> {
  const rows = await listQueries.findSummaries(
    context.db,
    filter,
    getIndiaDate(context.clock.now()),
  );
  return createSummaryPage(context, rows, filter.limit);
}

export async function listOrganisedTournaments(
  context: Context,
  userId: string,
  query: TournamentPageQuery,
): Promise<Page<TournamentSummary>> {
  const rows = await listQueries.findOrganisedSummaries(context.db, userId, query);
  return createSummaryPage(context, rows, query.limit);
}

export function listCourts(context: Context, tournamentId: string): Promise<TournamentCourt[]> {
  return findCourts(context.db, tournamentId);
}

export async function getTournament(
  context: Context,
  viewerId: string | null,
  tournamentId: string,
): Promise<Tournament> {
  const { organiserId, upiId } = await getVisibleTournament(context, viewerId, tournamentId);
  const getPlayer = await loadPlayers(context, viewerId, [organiserId]);
  const viewerStaffId = viewerId && (await findStaffId(context, tournamentId, viewerId));
  const isOrganiser = viewerId === organiserId;
  const otherRole = viewerStaffId ? 'scorer' : 'viewer';
  return {
    ...(await listQueries.getSummary(context.db, tournamentId)),
    categories: await listCategories(context, [tournamentId]),
    courts: await listCourts(context, tournamentId),
    organiser: getPlayer(organiserId),
    viewerRole: isOrganiser ? 'organiser' : otherRole,
    viewerStaffId,
    upiId: isOrganiser ? upiId : null,
  };
}
