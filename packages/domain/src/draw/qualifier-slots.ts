import { getItemAt } from '../common';
import { findFixedSlotIndexes, growBracket, listFreeSlotIndexes, shrinkBracket } from './bracket';
import { formatQualifier } from './labels';
import { getBracketSize, listSlotIndexesBySeed } from './seeding';
import type { Draw, Qualifier } from './types';

type QualifierSlots = (Qualifier | null)[];

const QUALIFYING_RANKS = [1, 2] as const;
export const QUALIFIERS_PER_POOL = QUALIFYING_RANKS.length;

/** The pool winners in pool order, then the runners-up. */
function listQualifiers(poolIndexes: readonly number[]): Qualifier[] {
  return QUALIFYING_RANKS.flatMap((rank) => poolIndexes.map((poolIndex) => ({ poolIndex, rank })));
}

/**
 * Gives each of `newcomers` the best free seed, in the half opposite the other qualifier of its
 * pool where one is free. Only the best seeds are used, which gives the byes to the top seeds.
 */
function assignSlots(
  initialSlots: QualifierSlots,
  freeIndexesBySeed: readonly number[],
  newcomers: readonly Qualifier[],
): QualifierSlots {
  const slots = [...initialSlots];
  const freeIndexes = freeIndexesBySeed.slice(0, newcomers.length);
  const getHalf = (slotIndex: number): number => Math.floor((2 * slotIndex) / slots.length);
  const halfByPool = new Map(
    slots.flatMap((slot, index) => (slot ? [[slot.poolIndex, getHalf(index)] as const] : [])),
  );

  for (const qualifier of newcomers) {
    const occupiedHalf = halfByPool.get(qualifier.poolIndex);
    const slotIndex =
      freeIndexes.find((index) => getHalf(index) !== occupiedHalf) ?? getItemAt(freeIndexes, 0);
    freeIndexes.splice(freeIndexes.indexOf(slotIndex), 1);
    slots[slotIndex] = qualifier;
    halfByPool.set(qualifier.poolIndex, getHalf(slotIndex));
  }
  return slots;
}

/** The first-round slots for `poolCount` pools, from top to bottom; null is a bye. */
export function buildKnockoutSlots(poolCount: number): QualifierSlots {
  const qualifiers = listQualifiers(Array.from({ length: poolCount }, (_, index) => index));
  const size = getBracketSize(qualifiers.length);
  return assignSlots(new Array<null>(size).fill(null), listSlotIndexesBySeed(size), qualifiers);
}

function toQualifierSlots(slots: Draw['slots']): QualifierSlots {
  return slots.map((slot) => slot?.qualifier ?? null);
}

function collectLabels(slots: QualifierSlots): Set<string> {
  return new Set(slots.filter((slot) => slot !== null).map(formatQualifier));
}

/** Keeps the slots that feed a started match, and seeds the other `qualifiers` around them. */
function assignAroundFixedSlots(draw: Draw, qualifiers: Qualifier[]): QualifierSlots {
  const fixedIndexes = findFixedSlotIndexes(draw);
  const fixedSlots = draw.slots.map((slot, index) => (fixedIndexes.has(index) ? slot : null));
  const fixedLabels = collectLabels(toQualifierSlots(fixedSlots));
  const newcomers = qualifiers.filter((qualifier) => !fixedLabels.has(formatQualifier(qualifier)));
  const slots = growBracket({ ...draw, slots: fixedSlots }, newcomers.length);
  return assignSlots(toQualifierSlots(slots), listFreeSlotIndexes({ ...draw, slots }), newcomers);
}

/** The bracket for the draw's pools. It changes only when the set of qualifiers does. */
export function arrangeQualifierSlots(draw: Draw): Draw['slots'] {
  const entryCounts = new Map(draw.pools.map((pool) => [pool.index, pool.entryIds.length]));
  const hasEntry = ({ poolIndex, rank }: Qualifier): boolean =>
    rank <= (entryCounts.get(poolIndex) ?? 0);
  const poolIndexes = draw.pools
    .filter((pool) => pool.entryIds.length > 0)
    .map((pool) => pool.index);
  const qualifiers = listQualifiers(poolIndexes).filter(hasEntry);

  const currentLabels = collectLabels(toQualifierSlots(draw.slots));
  const isUnchanged =
    currentLabels.size === qualifiers.length &&
    qualifiers.every((qualifier) => currentLabels.has(formatQualifier(qualifier)));
  if (isUnchanged) return draw.slots;

  const qualifierSlots =
    findFixedSlotIndexes(draw).size > 0
      ? assignAroundFixedSlots(draw, qualifiers)
      : buildKnockoutSlots(poolIndexes.length).map(
          (slot) => slot && { ...slot, poolIndex: getItemAt(poolIndexes, slot.poolIndex) },
        );
  return shrinkBracket(
    qualifierSlots.map((qualifier) =>
      qualifier && hasEntry(qualifier) ? { qualifier, entryId: null } : null,
    ),
  );
}
