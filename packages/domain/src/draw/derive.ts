import { findClosedPoolIndexes } from './bracket';
import { deriveKnockoutMatches } from './derive-knockout';
import { formatMatchName } from './labels';
import { getMatchKey, isMatchStarted, sortByMatchOrder, type MatchIdentity } from './matches';
import { computePoolTables } from './pool-tables';
import { listRoundRobinPairs } from './pools';
import { arrangeQualifierSlots } from './qualifier-slots';
import { DrawRefusalError } from './refusal';
import type { Draw, DrawMatch } from './types';
import {
  createDerivationContext,
  createUnplayedMatch,
  type DerivationContext,
} from './unplayed-match';

function derivePoolMatches(draw: Draw, context: DerivationContext): DrawMatch[] {
  const closedPoolIndexes = findClosedPoolIndexes(draw);
  return draw.pools.flatMap(({ index: poolIndex, entryIds }) =>
    listRoundRobinPairs(entryIds).map(([entryA, entryB], position) => {
      const identity: MatchIdentity = { round: 'groups', poolIndex, position, entryA, entryB };
      const existing = context.existingMatches.get(getMatchKey(identity));
      if (!existing) return createUnplayedMatch(identity, context);
      if (isMatchStarted(existing) || closedPoolIndexes.has(poolIndex)) return existing;
      // The sides keep their order, because an offline phone may already be scoring this match.
      const sides = { entryA: existing.entryA, entryB: existing.entryB };
      return createUnplayedMatch({ ...identity, ...sides }, context);
    }),
  );
}

function deriveQualifierSlots(draw: Draw, poolMatches: DrawMatch[]): Draw['slots'] {
  const finalRowsByPool = new Map(
    computePoolTables({ ...draw, matches: poolMatches })
      .filter((table) => table.unresolvedMatchCount === 0)
      .map((table) => [table.poolIndex, table.rows]),
  );
  return arrangeQualifierSlots(draw).map((slot) => {
    if (!slot?.qualifier) return null;
    const { poolIndex, rank } = slot.qualifier;
    return { ...slot, entryId: finalRowsByPool.get(poolIndex)?.[rank - 1]?.entryId ?? null };
  });
}

export function isDrawGenerated(draw: Pick<Draw, 'pools' | 'slots'>): boolean {
  return draw.pools.length > 0 || draw.slots.length > 0;
}

/**
 * Derives the bracket and every unplayed match from the pools, the results and the absences. Call
 * it after each edit, result and correction. Started matches are returned unchanged, as are the
 * walkovers on which one depends.
 *
 * @throws DrawRefusalError if a started match would get other entries, or the bracket has no room.
 */
export function deriveDraw(draw: Draw): Draw {
  if (!isDrawGenerated(draw)) return draw;
  const context = createDerivationContext(draw);
  const poolMatches = derivePoolMatches(draw, context);
  const slots = draw.format === 'knockout' ? draw.slots : deriveQualifierSlots(draw, poolMatches);
  const matches = sortByMatchOrder([...poolMatches, ...deriveKnockoutMatches(slots, context)]);

  const keptMatches = new Set(matches);
  const [changedMatch] = sortByMatchOrder(
    draw.matches.filter((match) => isMatchStarted(match) && !keptMatches.has(match)),
  );
  if (changedMatch) {
    throw new DrawRefusalError(
      'matchStarted',
      `This would change who plays in ${formatMatchName(changedMatch)}, which has already started.`,
    );
  }
  return { ...draw, slots, matches };
}
