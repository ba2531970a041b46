import type { DrawMatch } from './types';

type StoredMatch = Omit<DrawMatch, 'poolIndex' | 'position'> & {
  poolId: string | null;
  order: number;
};

/** Returns a function that converts a match record of the API to the form that the rules use. */
export function createMatchConverter(
  pools: readonly { id: string; index: number }[],
): (match: StoredMatch) => DrawMatch {
  const poolIndexes = new Map<string | null, number>(pools.map((pool) => [pool.id, pool.index]));
  return ({ round, poolId, order, entryA, entryB, status, games, winner }) => {
    const poolIndex = poolIndexes.get(poolId) ?? null;
    return { round, poolIndex, position: order, entryA, entryB, status, games, winner };
  };
}
