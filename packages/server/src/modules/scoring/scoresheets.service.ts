import { formatMatchRound, getItemAt, getMatchEntryIds, indexById } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { createPage, type Page } from '../../http/pagination';
import { loadEntryNames } from '../entries/entry-names.service';
import { listEntryRecords } from '../entries/entry-records.service';
import type { Match } from '../matches/matches.schemas';
import { getMatch, listMatches } from '../matches/matches.service';
import { requireScorer } from './match-log.service';
import * as queries from './scoresheets.queries';
import type { Scoresheet, ScoresheetQuery } from './scoring.schemas';

async function loadScoresheets(
  context: Context,
  userId: string,
  deviceId: string,
  matches: Match[],
): Promise<Scoresheet[]> {
  const entryIds = matches.flatMap(getMatchEntryIds);
  const entries = await listEntryRecords(context, { entryIds });
  const namedEntries = indexById(entries.map(await loadEntryNames(context, userId, entries)));
  const getPlayerNames = (entryId: string | null): string[] =>
    namedEntries.get(entryId ?? '')?.players.map((player) => player.name) ?? [];

  const matchIds = matches.map((match) => match.id);
  const rows = indexById(await queries.findScoresheetRows(context.db, matchIds));
  return matches.flatMap((match) => {
    const row = rows.get(match.id);
    if (!row) return [];
    return {
      ...row,
      match,
      roundName: formatMatchRound(match),
      playerNames: { A: getPlayerNames(match.entryA), B: getPlayerNames(match.entryB) },
      isScoredElsewhere: row.scoringDeviceId !== null && row.scoringDeviceId !== deviceId,
    };
  });
}

export async function getScoresheet(
  context: Context,
  userId: string,
  matchId: string,
  deviceId: string,
): Promise<Scoresheet> {
  const match = await getMatch(context, matchId);
  await requireScorer(context, userId, matchId);
  return getItemAt(await loadScoresheets(context, userId, deviceId, [match]), 0);
}

export async function listScoresheets(
  context: Context,
  userId: string,
  query: ScoresheetQuery,
): Promise<Page<Scoresheet>> {
  const keys = await queries.findScorableMatchKeys(context.db, userId, query);
  const { items, nextCursor } = createPage(keys, query.limit, (key) => key);
  const matchIds = items.map((key) => key.id);
  const matchesById = indexById(await listMatches(context, { matchIds }));
  const matches = matchIds.flatMap((matchId) => matchesById.get(matchId) ?? []);
  return { items: await loadScoresheets(context, userId, query.deviceId, matches), nextCursor };
}
