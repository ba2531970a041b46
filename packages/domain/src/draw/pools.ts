import { getItemAt } from '../common';
import type { Pool } from './types';

const MIN_GENERATED_POOL_SIZE = 3;
export const MAX_POOL_ENTRIES = 16;
export const MAX_POOLS = 128;

export function countPools(entryCount: number, poolSize: number): number {
  const maxPoolCount = Math.floor(entryCount / MIN_GENERATED_POOL_SIZE);
  return Math.max(1, Math.min(Math.ceil(entryCount / poolSize), maxPoolCount));
}

/** Distributes `seededEntryIds` (best first) in serpentine order: A, B, C, C, B, A, A and so on. */
export function buildPools(seededEntryIds: readonly string[], poolSize: number): Pool[] {
  const poolCount = countPools(seededEntryIds.length, poolSize);
  const pools = Array.from({ length: poolCount }, (_, index): Pool => ({ index, entryIds: [] }));
  seededEntryIds.forEach((entryId, seedIndex) => {
    const offset = seedIndex % (2 * poolCount);
    getItemAt(pools, Math.min(offset, 2 * poolCount - 1 - offset)).entryIds.push(entryId);
  });
  return pools;
}

/**
 * Every pairing of `entryIds` in playing order, by the circle method: an entry plays once per
 * round, and the first two entries meet in the last round.
 */
export function listRoundRobinPairs(entryIds: readonly string[]): [string, string][] {
  const circle: (string | null)[] = entryIds.length % 2 === 0 ? [...entryIds] : [...entryIds, null];
  const pairs: [string, string][] = [];
  for (let roundIndex = 0; roundIndex < circle.length - 1; roundIndex += 1) {
    for (let index = 0; index < circle.length / 2; index += 1) {
      const first = circle[index];
      const second = circle[circle.length - 1 - index];
      if (first && second) pairs.push([first, second]);
    }
    circle.splice(1, 0, ...circle.splice(-1));
  }
  return pairs;
}
