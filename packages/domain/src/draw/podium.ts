import { FINISHES, type Finish } from '../ranking';
import type { KnockoutRound, Round } from '../tournament';
import { findPlayedEntryIds } from './entries';
import { getMatchEntryIds, isMatchResolved, sortByMatchOrder } from './matches';
import type { Draw, DrawMatch } from './types';

export interface Podium {
  /** Whether the final is resolved. */
  isComplete: boolean;
  /** Null until the final is resolved, and if both finalists were absent. */
  championEntryId: string | null;
  runnerUpEntryIds: string[];
  thirdEntryIds: string[];
}

export interface EntryFinish {
  entryId: string;
  finish: Finish;
}

function findResolvedFinal(matches: readonly DrawMatch[]): DrawMatch | undefined {
  return matches.find((match) => match.round === 'final' && isMatchResolved(match));
}

/** The places decided so far. An entry that lost without ever playing takes no place. */
export function computePodium({ matches }: Pick<Draw, 'matches'>): Podium {
  const playedEntryIds = findPlayedEntryIds(matches);
  const listLosers = (round: KnockoutRound): string[] =>
    matches
      .filter((match) => match.round === round && isMatchResolved(match))
      .flatMap((match) => getMatchEntryIds(match).filter((entryId) => entryId !== match.winner))
      .filter((entryId) => playedEntryIds.has(entryId));
  const final = findResolvedFinal(matches);
  return {
    isComplete: final !== undefined,
    championEntryId: final?.winner ?? null,
    runnerUpEntryIds: listLosers('final'),
    thirdEntryIds: listLosers('semifinal'),
  };
}

function toFinish(round: Round): Finish {
  return FINISHES.find((finish) => finish === round) ?? 'participation';
}

/** The best round of each entry that played a match. Byes and walkovers are not play. */
export function computeEntryFinishes({ matches }: Pick<Draw, 'matches'>): EntryFinish[] {
  const finishes = new Map<string, Finish>();
  for (const match of sortByMatchOrder(matches)) {
    for (const entryId of getMatchEntryIds(match)) finishes.set(entryId, toFinish(match.round));
  }
  const championEntryId = findResolvedFinal(matches)?.winner;
  if (championEntryId) finishes.set(championEntryId, 'champion');

  const playedEntryIds = findPlayedEntryIds(matches);
  return [...finishes]
    .filter(([entryId]) => playedEntryIds.has(entryId))
    .map(([entryId, finish]) => ({ entryId, finish }));
}
