import { groupBy } from '../common';
import { isMatchResolved } from './matches';
import { computeStandings, type StandingsRow, type TieCriterion } from './standings';
import type { Draw, DrawEntry } from './types';

export interface PoolTable {
  poolIndex: number;
  unresolvedMatchCount: number;
  rows: StandingsRow[];
}

export interface DecidedTie {
  firstRank: number;
  lastRank: number;
  criterion: TieCriterion;
}

type PoolStage = Pick<Draw, 'pools' | 'matches' | 'tieBreak'> & {
  entries: Pick<DrawEntry, 'id' | 'lot'>[];
};

export function computePoolTables(draw: PoolStage): PoolTable[] {
  const lots = new Map(draw.entries.map((entry) => [entry.id, entry.lot]));
  const getLot = (entryId: string): number => lots.get(entryId) ?? 0;
  const matchesByPool = groupBy(draw.matches, (match) => match.poolIndex);

  return draw.pools.map((pool) => {
    const matches = matchesByPool.get(pool.index) ?? [];
    const resolvedMatches = matches.filter(isMatchResolved);
    return {
      poolIndex: pool.index,
      unresolvedMatchCount: matches.length - resolvedMatches.length,
      rows: computeStandings({
        entryIds: [...pool.entryIds].sort((first, second) => getLot(first) - getLot(second)),
        tieBreak: draw.tieBreak,
        matches: resolvedMatches,
      }),
    };
  });
}

/** The runs of ranks with equal wins that one criterion decided. Ranks start at 1. */
export function listDecidedTies(rows: readonly StandingsRow[]): DecidedTie[] {
  const ties: DecidedTie[] = [];
  rows.forEach((row, index) => {
    if (row.decidedBy === null) return;
    const previousRow = rows[index - 1];
    const lastTie = ties.at(-1);
    if (lastTie && previousRow?.wins === row.wins && previousRow.decidedBy === row.decidedBy) {
      lastTie.lastRank = index + 1;
    } else {
      ties.push({ firstRank: index + 1, lastRank: index + 1, criterion: row.decidedBy });
    }
  });
  return ties;
}
