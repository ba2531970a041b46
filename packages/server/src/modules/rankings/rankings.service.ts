import { isVisibleInRankings, type RankingBoard } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { InvalidFieldsError } from '../../http/errors';
import { createPage, type Page } from '../../http/pagination';
import { resolveCity } from '../cities/cities.service';
import { getShownPlayer, loadPlayers } from '../players/players.service';
import * as queries from './rankings.queries';
import type { OwnRank, PlayerRank, RankingQuery, RankingRow } from './rankings.schemas';
import { expireAwards } from './totals.service';

/** Gives the city its listed spelling, so that Bangalore finds the board of Bengaluru. */
function resolveBoard({ level, state, city }: RankingBoard): RankingBoard {
  if (city === undefined) return { level, state };
  if (!state) throw new InvalidFieldsError({ state: `Choose the state that ${city} is in.` });
  return { level, state, city: resolveCity(city, state).city };
}

export async function listRankings(
  context: Context,
  viewerId: string | null,
  query: RankingQuery,
): Promise<Page<RankingRow>> {
  await expireAwards(context);
  const rows = await queries.findTotals(context.db, { ...query, ...resolveBoard(query) });
  const page = createPage(rows, query.limit, (row) => [row.points, row.sortKey]);
  const userIds = page.items.map((row) => row.userId);
  const getPlayer = await loadPlayers(context, viewerId, userIds, isVisibleInRankings);
  const items = page.items.map(({ userId, sortKey, rank, points, tournamentCount }) => {
    const player = getPlayer(userId);
    return {
      key: sortKey,
      rank,
      points,
      player,
      tournamentCount: player.kind === 'shown' ? tournamentCount : null,
    };
  });
  return { ...page, items };
}

export async function getOwnRank(
  context: Context,
  userId: string,
  board: RankingBoard,
): Promise<OwnRank> {
  await expireAwards(context);
  return {
    player: await getShownPlayer(context, userId, userId),
    standing: await queries.findRank(context.db, userId, resolveBoard(board)),
  };
}

/** The caller checks that the viewer may see the player. */
export async function listPlayerRanks(context: Context, userId: string): Promise<PlayerRank[]> {
  await expireAwards(context);
  return queries.findPlayerRanks(context.db, userId);
}
