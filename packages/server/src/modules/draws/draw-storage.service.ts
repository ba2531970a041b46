import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  createMatchConverter,
  diffMatches,
  formatPoolName,
  getMatchKey,
  resolveRoundScoring,
  type Draw,
  type DrawMatch,
} from '@shuttle-adda/domain';
import type { Context } from '../../context';
import type { LiveEventType } from '../live/live.schemas';
import { publishChange } from '../live/live.service';
import type { Match } from '../matches/matches.schemas';
import { buildMatch, deleteMatches, saveMatches } from '../matches/matches.service';
import type { DrawState } from './draw-state.service';
import * as queries from './draws.queries';
import type { PoolRecord } from './draws.schemas';

/** Applies a derived match to its stored record. A call to court lapses if the sides change. */
function updateMatchRecord(stored: Match, match: DrawMatch, now: Date): Match {
  const { position, entryA, entryB, status, games, winner } = match;
  const isWalkover = status === 'walkover';
  const hasOtherEntries = stored.entryA !== entryA || stored.entryB !== entryB;
  const isReleased = isWalkover || (hasOtherEntries && stored.calledAt !== null);
  return {
    ...stored,
    entryA,
    entryB,
    status,
    games,
    winner,
    order: position,
    courtId: isReleased ? null : stored.courtId,
    calledAt: isReleased ? null : stored.calledAt,
    finishedAt: isWalkover ? (stored.finishedAt ?? now) : null,
  };
}

/** Writes the matches of `draw` that differ from the stored ones, and returns them. */
async function saveMatchDifference(
  context: Context,
  state: DrawState,
  draw: Draw,
  pools: PoolRecord[],
): Promise<Match[]> {
  const { category } = state;
  const toDrawMatch = createMatchConverter(state.row.pools);
  const storedByKey = new Map(
    state.matches.map((match) => [getMatchKey(toDrawMatch(match)), match]),
  );
  const poolIds = new Map<number | null, string>(pools.map((pool) => [pool.index, pool.id]));
  const { added, updated, removed } = diffMatches(state.matches.map(toDrawMatch), draw.matches);

  const removedIds = removed.flatMap((match) => storedByKey.get(getMatchKey(match))?.id ?? []);
  if (removedIds.length > 0) await deleteMatches(context, removedIds);

  const records = [...added, ...updated].map((match) => {
    const scoring = resolveRoundScoring(category.roundScoring, match.round);
    const stored =
      storedByKey.get(getMatchKey(match)) ??
      buildMatch({
        tournamentId: category.tournamentId,
        categoryId: category.id,
        round: match.round,
        poolId: poolIds.get(match.poolIndex) ?? null,
        order: match.position,
        scoring,
      });
    return { ...updateMatchRecord(stored, match, context.clock.now()), scoring };
  });
  return saveMatches(context, records);
}

export function publishDrawEvent(
  context: Context,
  { category }: DrawState,
  type: LiveEventType,
  recordId = category.id,
): Promise<void> {
  return publishChange(context, { type, tournamentId: category.tournamentId, recordId });
}

/**
 * Saves how `draw` differs from `state` and publishes the records that changed, except for the
 * matches, which it returns. An edit always increments the draw's version.
 */
export async function saveDraw(
  context: Context,
  state: DrawState,
  draw: Draw,
  cause: 'edit' | 'result',
): Promise<Match[]> {
  const { row } = state;
  const storedPools = new Map(row.pools.map((pool) => [pool.index, pool]));
  const pools = draw.pools.map(({ index, entryIds }) => {
    const id = storedPools.get(index)?.id ?? randomUUID();
    return { id, index, name: formatPoolName(index), entryIds };
  });
  const changedPools = pools.filter(
    (pool) => !isDeepStrictEqual(pool, storedPools.get(pool.index)),
  );
  const keptPoolIds = new Set(pools.map(({ id }) => id));
  const removedPoolIds = row.pools.map(({ id }) => id).filter((id) => !keptPoolIds.has(id));

  if (changedPools.length > 0) await queries.upsertPools(context.db, row.categoryId, changedPools);
  const savedMatches = await saveMatchDifference(context, state, draw, pools);
  if (removedPoolIds.length > 0) await queries.deletePools(context.db, removedPoolIds);

  const { slots, isLocked } = draw;
  const retiredEntryIds = draw.entries
    .filter(({ absence }) => absence === 'retired')
    .map(({ id }) => id);
  const isDrawChanged =
    cause === 'edit' ||
    !isDeepStrictEqual([slots, retiredEntryIds], [row.slots, row.retiredEntryIds]);
  await queries.upsertDraw(context.db, {
    ...row,
    slots,
    isLocked,
    retiredEntryIds,
    version: row.version + Number(isDrawChanged),
    resultsVersion: row.resultsVersion + 1,
  });

  if (isDrawChanged) await publishDrawEvent(context, state, 'draw.updated');
  if (pools.length > 0) await publishDrawEvent(context, state, 'standings.updated');
  await publishDrawEvent(context, state, 'podium.updated');
  return savedMatches;
}
