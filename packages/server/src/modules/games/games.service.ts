import { getDistanceKm, getGameStatus } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { NotFoundError } from '../../http/errors';
import { createPage, type Page } from '../../http/pagination';
import { resolveCity } from '../cities/cities.service';
import { loadPlayers } from '../players/players.service';
import * as listQueries from './game-list.queries';
import * as queries from './games.queries';
import type { Game, GameFilter, GameSummary, JoinedGamesQuery } from './games.schemas';

const SUMMARY_PLAYER_COUNT = 4;

function getViewerRole(game: queries.GameRow, viewerId: string | null): Game['viewerRole'] {
  if (viewerId === game.hostId) return 'host';
  return viewerId && game.playerIds.includes(viewerId) ? 'player' : 'viewer';
}

async function createSummaryPage(
  context: Context,
  viewerId: string | null,
  rows: listQueries.GameListRow[],
  { limit, near }: Pick<GameFilter, 'limit' | 'near'>,
): Promise<Page<GameSummary>> {
  const page = createPage(rows, limit, (row) => [row.sortDistance, row.startsAt, row.id]);
  const getFirstPlayerIds = (row: queries.GameRow): string[] =>
    row.playerIds.slice(0, SUMMARY_PLAYER_COUNT);
  const getPlayer = await loadPlayers(context, viewerId, page.items.flatMap(getFirstPlayerIds));
  const now = context.clock.now();
  const items = page.items.map((row) => ({
    ...row,
    status: getGameStatus(row, now),
    players: getFirstPlayerIds(row).map(getPlayer),
    viewerRole: getViewerRole(row, viewerId),
    distanceKm: near && row.position ? getDistanceKm(near, row.position) : null,
  }));
  return { items, nextCursor: page.nextCursor };
}

/** Upcoming games: nearest first with `near`, but by date within a chosen city or venue. */
export async function listGames(
  context: Context,
  viewerId: string | null,
  filter: GameFilter,
): Promise<Page<GameSummary>> {
  const now = context.clock.now();
  const { near, state, venueId } = filter;
  const city = filter.city && state ? resolveCity(filter.city, state).city : filter.city;
  const rows =
    near && !city && !venueId
      ? await listQueries.findNearestGames(context.db, near, filter, now)
      : await listQueries.findGamesByDate(context.db, { ...filter, city }, now);
  return createSummaryPage(context, viewerId, rows, filter);
}

export async function listJoinedGames(
  context: Context,
  userId: string,
  query: JoinedGamesQuery,
): Promise<Page<GameSummary>> {
  const rows = await listQueries.findJoinedGames(context.db, userId, query, context.clock.now());
  return createSummaryPage(context, userId, rows, query);
}

export async function getGameRow(context: Context, gameId: string): Promise<queries.GameDetailRow> {
  const row = await queries.findGame(context.db, gameId);
  if (!row) throw new NotFoundError('game');
  return row;
}

export async function getGame(
  context: Context,
  viewerId: string | null,
  gameId: string,
): Promise<Game> {
  const row = await getGameRow(context, gameId);
  const getPlayer = await loadPlayers(context, viewerId, row.playerIds);
  return {
    ...row,
    status: getGameStatus(row, context.clock.now()),
    players: row.playerIds.map(getPlayer),
    viewerRole: getViewerRole(row, viewerId),
  };
}

export function markStartedGamesDone(context: Context): Promise<void> {
  return queries.markStartedGamesDone(context.db, context.clock.now());
}
