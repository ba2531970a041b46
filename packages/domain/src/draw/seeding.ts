import type { DrawEntry } from './types';

/** Best first: manual seed, then ranking points, then the lot. */
export function sortBySeed(entries: readonly DrawEntry[]): DrawEntry[] {
  const getSeed = (entry: DrawEntry): number => entry.seed ?? Number.MAX_SAFE_INTEGER;
  return [...entries].sort(
    (first, second) =>
      getSeed(first) - getSeed(second) ||
      second.rankingPoints - first.rankingPoints ||
      first.lot - second.lot,
  );
}

/** The smallest power of two that holds `participantCount` participants, and at least 2. */
export function getBracketSize(participantCount: number): number {
  return 2 ** Math.max(1, Math.ceil(Math.log2(participantCount)));
}

/** The seed of each slot from top to bottom: 1, 8, 4, 5, 2, 7, 3, 6 for size 8. */
export function listSlotSeeds(bracketSize: number): number[] {
  if (bracketSize === 1) return [1];
  return listSlotSeeds(bracketSize / 2).flatMap((seed) => [seed, bracketSize + 1 - seed]);
}

/** The slot indexes of a bracket, best seed first. */
export function listSlotIndexesBySeed(bracketSize: number): number[] {
  const slotIndexes = new Array<number>(bracketSize);
  listSlotSeeds(bracketSize).forEach((seed, slotIndex) => {
    slotIndexes[seed - 1] = slotIndex;
  });
  return slotIndexes;
}
