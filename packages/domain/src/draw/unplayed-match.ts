import { getWalkoverGames } from '../scoring';
import { resolveRoundScoring, type RoundScoring } from '../tournament';
import { indexByMatchKey, type MatchIdentity } from './matches';
import type { Draw, DrawMatch } from './types';

export interface DerivationContext {
  roundScoring: RoundScoring[];
  absentEntryIds: Set<string>;
  existingMatches: Map<string, DrawMatch>;
}

export function createDerivationContext(draw: Draw): DerivationContext {
  const absentEntries = draw.entries.filter((entry) => entry.absence !== null);
  return {
    roundScoring: draw.roundScoring,
    absentEntryIds: new Set(absentEntries.map((entry) => entry.id)),
    existingMatches: indexByMatchKey(draw.matches),
  };
}

export function createScheduledMatch(identity: MatchIdentity): DrawMatch {
  const { round, poolIndex, position, entryA, entryB } = identity;
  return {
    round,
    poolIndex,
    position,
    entryA,
    entryB,
    status: 'scheduled',
    games: [],
    winner: null,
  };
}

/** The match between two decided sides: a walkover if a side is absent or has no entry. */
export function createUnplayedMatch(
  identity: MatchIdentity,
  context: DerivationContext,
): DrawMatch {
  const isPresent = (entryId: string | null): boolean =>
    entryId !== null && !context.absentEntryIds.has(entryId);
  const isAPresent = isPresent(identity.entryA);
  const isBPresent = isPresent(identity.entryB);

  const match = createScheduledMatch(identity);
  if (isAPresent && isBPresent) return match;
  if (!isAPresent && !isBPresent) return { ...match, status: 'walkover' };
  const scoring = resolveRoundScoring(context.roundScoring, identity.round);
  return {
    ...match,
    status: 'walkover',
    games: getWalkoverGames(scoring, isAPresent ? 'A' : 'B'),
    winner: isAPresent ? identity.entryA : identity.entryB,
  };
}
