import { indexById } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { loadEntryNames } from '../entries/entry-names.service';
import { listEntryRecords } from '../entries/entry-records.service';
import { listPlayerRanks } from '../rankings/rankings.service';
import * as queries from './player-page.queries';
import type { PlayerPage, PlayerResult, WinLoss } from './player-page.schemas';
import { getShownPlayer } from './players.service';

const MAX_TITLE_COUNT = 20;
const MAX_RESULT_COUNT = 10;

async function listRecentResults(
  context: Context,
  viewerId: string | null,
  userId: string,
): Promise<PlayerResult[]> {
  const rows = await queries.findRecentResults(context.db, userId, MAX_RESULT_COUNT);
  const entryIds = rows.map((row) => row.opponentEntryId);
  const entries = await listEntryRecords(context, { entryIds });
  const opponentsById = indexById(entries.map(await loadEntryNames(context, viewerId, entries)));
  return rows.map(({ side, opponentEntryId, ...result }) => ({
    ...result,
    opponentName: opponentsById.get(opponentEntryId)?.name ?? '',
    games: side === 'A' ? result.games : result.games.map(({ a, b }) => ({ a: b, b: a })),
  }));
}

async function findRecordAgainstViewer(
  context: Context,
  viewerId: string | null,
  userId: string,
): Promise<WinLoss | null> {
  if (viewerId === null || viewerId === userId) return null;
  const record = await queries.countResults(context.db, userId, viewerId);
  return record.winCount + record.lossCount > 0 ? record : null;
}

export async function getPlayerPage(
  context: Context,
  viewerId: string | null,
  userId: string,
): Promise<PlayerPage> {
  const player = await getShownPlayer(context, viewerId, userId);
  const titles = await queries.findTitles(context.db, userId, MAX_TITLE_COUNT);
  return {
    player,
    ...(await queries.getProfileDetails(context.db, userId)),
    ranks: await listPlayerRanks(context, userId),
    record: await queries.countResults(context.db, userId),
    recordAgainstViewer: await findRecordAgainstViewer(context, viewerId, userId),
    titleCount: titles[0]?.titleCount ?? 0,
    titles,
    recentResults: await listRecentResults(context, viewerId, userId),
  };
}
