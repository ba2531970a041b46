import { getDistanceFromFinal, KNOCKOUT_ROUNDS } from '../tournament';
import { isMatchStarted } from './matches';
import { DrawRefusalError } from './refusal';
import { getBracketSize, listSlotIndexesBySeed } from './seeding';
import type { Draw, DrawMatch, Slot } from './types';

const MAX_BRACKET_SIZE = 2 ** KNOCKOUT_ROUNDS.length;

export interface BracketState {
  slots: readonly (Slot | null)[];
  matches: readonly Pick<DrawMatch, 'round' | 'position' | 'status'>[];
}

/** The indexes of the slots that feed a started match. No edit may change them. */
export function findFixedSlotIndexes({ slots, matches }: BracketState): Set<number> {
  const fixedIndexes = new Set<number>();
  for (const match of matches) {
    if (match.round === 'groups' || !isMatchStarted(match)) continue;
    const slotCount = slots.length / 2 ** getDistanceFromFinal(match.round);
    for (let offset = 0; offset < slotCount; offset += 1) {
      fixedIndexes.add(match.position * slotCount + offset);
    }
  }
  return fixedIndexes;
}

/** The pools on whose result a started knockout match depends. They accept no newcomers. */
export function findClosedPoolIndexes(bracket: BracketState): Set<number> {
  const fixedSlots = [...findFixedSlotIndexes(bracket)].map((index) => bracket.slots[index]);
  return new Set(fixedSlots.flatMap((slot) => slot?.qualifier?.poolIndex ?? []));
}

/** The indexes of the byes that may still be filled, best seed first. */
export function listFreeSlotIndexes(bracket: BracketState): number[] {
  const fixedIndexes = findFixedSlotIndexes(bracket);
  return listSlotIndexesBySeed(bracket.slots.length).filter(
    (index) => bracket.slots[index] === null && !fixedIndexes.has(index),
  );
}

/**
 * Prepends rounds of byes until `newcomerCount` slots are free, so that every match keeps its
 * distance from the final. The result has at most one round more than a fresh draw would have.
 */
export function growBracket(draw: Draw, newcomerCount: number): Draw['slots'] {
  const participantCount = draw.slots.filter((slot) => slot !== null).length + newcomerCount;
  const maxSize = Math.min(2 * getBracketSize(participantCount), MAX_BRACKET_SIZE);
  let { slots } = draw;
  while (listFreeSlotIndexes({ slots, matches: draw.matches }).length < newcomerCount) {
    if (slots.length >= maxSize) {
      throw new DrawRefusalError(
        'bracketFull',
        'The knockout has no room for this. Too many of its matches have started, and it can grow by only one round.',
      );
    }
    slots = slots.flatMap((slot) => [slot, null]);
  }
  return slots;
}

/** Removes leading rounds that hold only byes. */
export function shrinkBracket(slots: Draw['slots']): Draw['slots'] {
  const hasFirstRoundMatch = slots.some(
    (slot, index) => index % 2 === 0 && slot && slots[index + 1],
  );
  if (hasFirstRoundMatch || slots.length <= 2) return slots;
  return shrinkBracket(
    Array.from(
      { length: slots.length / 2 },
      (_, index) => slots[2 * index] ?? slots[2 * index + 1] ?? null,
    ),
  );
}
