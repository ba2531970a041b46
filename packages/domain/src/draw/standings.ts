import { groupBy } from '../common';
import type { GameScore } from '../scoring';
import type { TieBreak } from '../tournament';

export const TIE_CRITERIA = ['gameDifference', 'pointDifference', 'headToHead', 'lot'] as const;
export type TieCriterion = (typeof TIE_CRITERIA)[number];

interface MatchResult {
  entryA: string | null;
  entryB: string | null;
  games: GameScore[];
  /** Null if both sides lost by walkover. */
  winner: string | null;
}

export interface PoolResults {
  /** In lot order. */
  entryIds: string[];
  tieBreak: TieBreak;
  /** Resolved matches only. */
  matches: MatchResult[];
}

export interface StandingsRow {
  entryId: string;
  wins: number;
  losses: number;
  gameDifference: number;
  pointDifference: number;
  /** The criterion that fixed this rank; null if the number of wins did. */
  decidedBy: TieCriterion | null;
}

function createRow(entryId: string, matches: readonly MatchResult[]): StandingsRow {
  const row = {
    entryId,
    wins: 0,
    losses: 0,
    gameDifference: 0,
    pointDifference: 0,
    decidedBy: null,
  };
  for (const { entryA, entryB, games, winner } of matches) {
    if (entryA !== entryId && entryB !== entryId) continue;
    row[winner === entryId ? 'wins' : 'losses'] += 1;
    if (winner === null) continue;
    for (const { a, b } of games) {
      const margin = entryA === entryId ? a - b : b - a;
      row.gameDifference += Math.sign(margin);
      row.pointDifference += margin;
    }
  }
  return row;
}

/** Groups `rows` by value, highest first, and keeps the lot order within a group. */
function splitByValue(
  rows: readonly StandingsRow[],
  getValue: (row: StandingsRow) => number,
): StandingsRow[][] {
  return [...groupBy(rows, getValue)]
    .sort(([firstValue], [secondValue]) => secondValue - firstValue)
    .map(([, group]) => group);
}

function countWinsAmong(entryId: string, rows: StandingsRow[], matches: MatchResult[]): number {
  const isTied = (id: string | null): boolean => rows.some((row) => row.entryId === id);
  return matches.filter(
    (match) => match.winner === entryId && isTied(match.entryA) && isTied(match.entryB),
  ).length;
}

function listCriteria(tieBreak: TieBreak, tiedCount: number): Exclude<TieCriterion, 'lot'>[] {
  if (tieBreak === 'standard') return ['gameDifference', 'pointDifference', 'headToHead'];
  return tiedCount === 2
    ? ['headToHead', 'gameDifference', 'pointDifference']
    : ['gameDifference', 'pointDifference'];
}

/** Orders rows with equal wins. A subset that stays tied restarts from the first criterion. */
function breakTie(tiedRows: StandingsRow[], pool: PoolResults): StandingsRow[] {
  if (tiedRows.length === 1) return tiedRows;
  for (const criterion of listCriteria(pool.tieBreak, tiedRows.length)) {
    const groups = splitByValue(
      tiedRows.map((row) => ({ ...row, decidedBy: criterion })),
      (row) =>
        criterion === 'headToHead'
          ? countWinsAmong(row.entryId, tiedRows, pool.matches)
          : row[criterion],
    );
    if (groups.length > 1) return groups.flatMap((group) => breakTie(group, pool));
  }
  return tiedRows.map((row) => ({ ...row, decidedBy: 'lot' }));
}

/** A pool's table, best first. */
export function computeStandings(pool: PoolResults): StandingsRow[] {
  const rows = pool.entryIds.map((entryId) => createRow(entryId, pool.matches));
  return splitByValue(rows, (row) => row.wins).flatMap((tiedRows) => breakTie(tiedRows, pool));
}
