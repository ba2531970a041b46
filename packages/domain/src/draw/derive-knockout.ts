import { getKnockoutRound } from '../tournament';
import {
  getKnockoutMatchKey,
  isMatchResolved,
  isMatchStarted,
  type MatchIdentity,
} from './matches';
import type { Draw, DrawMatch } from './types';
import {
  createScheduledMatch,
  createUnplayedMatch,
  type DerivationContext,
} from './unplayed-match';

/** Who advances from a bracket node. A decided node has no entry if both of its sides lost. */
type Outcome = 'bye' | { isDecided: boolean; entryId: string | null };

/** The knockout matches for `slots`. A node with a bye on one side has no match. */
export function deriveKnockoutMatches(
  slots: Draw['slots'],
  context: DerivationContext,
): DrawMatch[] {
  const roundCount = Math.log2(slots.length);
  const matches: DrawMatch[] = [];

  function resolveNode(distance: number, position: number, hasStartedDependent: boolean): Outcome {
    if (distance === roundCount) {
      const slot = slots[position];
      return slot ? { isDecided: slot.entryId !== null, entryId: slot.entryId } : 'bye';
    }

    const round = getKnockoutRound(distance);
    const existing = context.existingMatches.get(getKnockoutMatchKey(round, position));
    const isFixed = hasStartedDependent || (existing !== undefined && isMatchStarted(existing));
    const sideA = resolveNode(distance + 1, 2 * position, isFixed);
    const sideB = resolveNode(distance + 1, 2 * position + 1, isFixed);
    if (sideA === 'bye') return sideB;
    if (sideB === 'bye') return sideA;

    const identity: MatchIdentity = {
      round,
      poolIndex: null,
      position,
      entryA: sideA.entryId,
      entryB: sideB.entryId,
    };
    let match = createScheduledMatch(identity);
    if (sideA.isDecided && sideB.isDecided) {
      const hasSameEntries =
        existing?.entryA === sideA.entryId && existing.entryB === sideB.entryId;
      match = isFixed && hasSameEntries ? existing : createUnplayedMatch(identity, context);
    }
    matches.push(match);
    const isDecided = isMatchResolved(match);
    return { isDecided, entryId: isDecided ? match.winner : null };
  }

  resolveNode(0, 0, false);
  return matches;
}
