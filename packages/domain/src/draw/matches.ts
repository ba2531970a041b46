import { ROUNDS, type Round } from '../tournament';
import type { DrawMatch } from './types';

type MatchState = Pick<DrawMatch, 'status'>;
type MatchSides = Pick<DrawMatch, 'entryA' | 'entryB'>;
export type MatchIdentity = Pick<DrawMatch, 'round' | 'poolIndex' | 'position'> & MatchSides;

// Larger than any `position`, so that a round's matches sort before the next round's.
const ROUND_ORDER_STEP = 1000;

/** Live, awaiting confirmation or done. No draw edit changes such a match. */
export function isMatchStarted({ status }: MatchState): boolean {
  return status === 'live' || status === 'pendingConfirm' || status === 'done';
}

export function isMatchResolved({ status }: MatchState): boolean {
  return status === 'done' || status === 'walkover';
}

export function getMatchEntryIds({ entryA, entryB }: MatchSides): string[] {
  return [entryA, entryB].filter((entryId) => entryId !== null);
}

export function getKnockoutMatchKey(round: Round, position: number): string {
  return `${round}:${position}`;
}

/** Identifies a match across edits: a pool match by its pairing, any other by its bracket node. */
export function getMatchKey(match: MatchIdentity): string {
  const { round, poolIndex, position, entryA, entryB } = match;
  if (poolIndex === null || entryA === null || entryB === null)
    return getKnockoutMatchKey(round, position);
  return entryA < entryB ? `${poolIndex}:${entryA}:${entryB}` : `${poolIndex}:${entryB}:${entryA}`;
}

export function indexByMatchKey<Match extends MatchIdentity>(
  matches: readonly Match[],
): Map<string, Match> {
  return new Map(matches.map((match) => [getMatchKey(match), match]));
}

/** The playing order within a category. Pools share values, so they advance in parallel. */
export function getMatchOrder({ round, position }: Pick<DrawMatch, 'round' | 'position'>): number {
  return (ROUNDS.length - 1 - ROUNDS.indexOf(round)) * ROUND_ORDER_STEP + position;
}

export function sortByMatchOrder<Match extends MatchIdentity>(matches: readonly Match[]): Match[] {
  return matches
    .map((match) => ({ match, order: getMatchOrder(match) }))
    .sort((first, second) => first.order - second.order)
    .map(({ match }) => match);
}
