import { findClosedPoolIndexes } from './bracket';
import { findPlayedEntryIds, requireActiveEntry } from './entries';
import { formatPoolName } from './labels';
import { MAX_POOL_ENTRIES, MAX_POOLS } from './pools';
import { DrawRefusalError } from './refusal';
import type { Draw, Pool } from './types';

function requirePool(draw: Draw, poolIndex: number): Pool {
  const pool = draw.pools.find(({ index }) => index === poolIndex);
  if (!pool) throw new DrawRefusalError('unknownPool', 'That pool is not in this draw.');
  return pool;
}

function assertEntryCanMove(draw: Draw, entryId: string): void {
  requireActiveEntry(draw, entryId);
  if (findPlayedEntryIds(draw.matches).has(entryId)) {
    throw new DrawRefusalError(
      'entryHasPlayed',
      'This entry has already started a match, so it stays in its pool.',
    );
  }
  const qualifier = draw.slots.find((slot) => slot?.entryId === entryId)?.qualifier;
  if (qualifier && findClosedPoolIndexes(draw).has(qualifier.poolIndex)) {
    throw new DrawRefusalError(
      'poolClosed',
      `This entry went through from ${formatPoolName(qualifier.poolIndex)}, and the knockout has started.`,
    );
  }
}

function assertPoolHasRoom(draw: Draw, pool: Pool): void {
  const poolName = formatPoolName(pool.index);
  if (findClosedPoolIndexes(draw).has(pool.index)) {
    throw new DrawRefusalError(
      'poolClosed',
      `${poolName} is closed, because its qualifiers have started the knockout. Add a new pool instead.`,
    );
  }
  if (pool.entryIds.length >= MAX_POOL_ENTRIES) {
    throw new DrawRefusalError('poolFull', `${poolName} is full with ${MAX_POOL_ENTRIES} entries.`);
  }
}

export function moveEntry(draw: Draw, entryId: string, poolIndex: number): Draw {
  const targetPool = requirePool(draw, poolIndex);
  if (targetPool.entryIds.includes(entryId)) {
    throw new DrawRefusalError(
      'entryAlreadyDrawn',
      `This entry is already in ${formatPoolName(poolIndex)}.`,
    );
  }
  assertEntryCanMove(draw, entryId);
  assertPoolHasRoom(draw, targetPool);
  const pools = draw.pools.map((pool) => ({
    ...pool,
    entryIds:
      pool === targetPool
        ? [...pool.entryIds, entryId]
        : pool.entryIds.filter((id) => id !== entryId),
  }));
  return { ...draw, pools };
}

/** The lowest index that no pool has. `pools` is sorted by index. */
export function getNextPoolIndex(pools: readonly Pool[]): number {
  const gapIndex = pools.findIndex((pool, arrayIndex) => pool.index !== arrayIndex);
  return gapIndex === -1 ? pools.length : gapIndex;
}

export function addPool(draw: Draw, entryIds: readonly string[]): Draw {
  if (draw.pools.length >= MAX_POOLS) {
    throw new DrawRefusalError('bracketFull', `A draw holds at most ${MAX_POOLS} pools.`);
  }
  const index = getNextPoolIndex(draw.pools);
  const pools = [
    ...draw.pools.slice(0, index),
    { index, entryIds: [] },
    ...draw.pools.slice(index),
  ];
  return entryIds.reduce<Draw>((current, entryId) => moveEntry(current, entryId, index), {
    ...draw,
    pools,
  });
}

export function removePool(draw: Draw, poolIndex: number): Draw {
  if (requirePool(draw, poolIndex).entryIds.length > 0) {
    throw new DrawRefusalError(
      'poolNotEmpty',
      `Move the entries out of ${formatPoolName(poolIndex)} before you remove it.`,
    );
  }
  return { ...draw, pools: draw.pools.filter((pool) => pool.index !== poolIndex) };
}
