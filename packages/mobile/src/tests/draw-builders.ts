import {
  applyDrawEdit,
  computePodium,
  computePoolTables,
  deriveDraw,
  formatPoolName,
  listDrawChanges,
  type CategoryFormat,
  type Draw,
} from '@shuttle-adda/domain';
import type { DrawEditInput, NamedEntry, Tournament } from '@/api/schema';
import { buildCategory, buildMatch, buildNamedEntry, buildTournament } from './builders';
import { mockApi } from './mock-api';

const NAMES = ['Sameer', 'Rohit', 'Imran', 'Jai', 'Anil', 'Yash', 'Omkar', 'Dev'];

export function buildNamedEntries(entryCount: number): NamedEntry[] {
  return Array.from({ length: entryCount }, (_, index) =>
    buildNamedEntry(index + 1, NAMES[index] ?? `Entrant ${index + 1}`, { checkedIn: false }),
  );
}

/** A generated draw in which entry N is seed N, with pools of three. */
export function buildDraw(entryCount: number, format: CategoryFormat = 'groupsKnockout'): Draw {
  const entries = buildNamedEntries(entryCount).map(({ id, number }) => ({
    id,
    seed: null,
    rankingPoints: 0,
    lot: number,
    isCheckedIn: false,
    absence: null,
  }));
  const { tieBreak, roundScoring } = buildCategory();
  const settings = { format, poolSize: 3, tieBreak, roundScoring, isLocked: false };
  return applyDrawEdit(
    { ...settings, entries, pools: [], slots: [], matches: [] },
    { type: 'generate' },
  );
}

export function buildUngeneratedDraw(entryCount: number): Draw {
  return { ...buildDraw(entryCount), pools: [], slots: [], matches: [] };
}

/** Confirms one game for each `[winner, loser, losingScore]`, by entry number. */
export function playMatches(initialDraw: Draw, results: number[][]): Draw {
  return results.reduce((draw, [winnerNumber, loserNumber, losingScore = 15]) => {
    const entryIds = [winnerNumber, loserNumber].map((number) => `entry-${number}`);
    const match = draw.matches.find(
      ({ entryA, entryB }) => entryIds.includes(entryA!) && entryIds.includes(entryB!),
    )!;
    const game =
      match.entryA === entryIds[0] ? { a: 21, b: losingScore } : { a: losingScore, b: 21 };
    const result = { ...match, status: 'done' as const, winner: entryIds[0]!, games: [game] };
    return deriveDraw({
      ...draw,
      matches: draw.matches.map((other) => (other === match ? result : other)),
    });
  }, initialDraw);
}

export function buildDrawRecord({ pools, slots, isLocked }: Draw, version = 1) {
  return {
    categoryId: 'category-1',
    tournamentId: 'tournament-1',
    version,
    isLocked,
    slots,
    retiredEntryIds: [],
    pools: pools.map((pool) => ({
      ...pool,
      id: `pool-${pool.index}`,
      name: formatPoolName(pool.index),
    })),
  };
}

export function buildMatchRecords({ matches }: Draw) {
  return matches.map(({ poolIndex, position, ...match }) =>
    buildMatch({
      ...match,
      id: `${match.round}-${poolIndex ?? 'k'}-${position}`,
      poolId: poolIndex === null ? null : `pool-${poolIndex}`,
      order: position,
    }),
  );
}

/** Serves `draw` on every route that the draw screens read, and returns its tournament. */
export function mockDrawApi(
  draw: Draw,
  entries = buildNamedEntries(draw.entries.length),
  overrides: Partial<Tournament> = {},
): Tournament {
  const category = buildCategory({
    format: draw.format,
    poolSize: draw.poolSize,
    isDrawn: draw.slots.length > 0,
  });
  const tournament = buildTournament({ categories: [category], ...overrides });
  const header = { categoryId: category.id, version: 1 };
  mockApi({
    'GET /tournaments/tournament-1': tournament,
    'GET /tournaments/tournament-1/entries': entries,
    'GET /tournaments/tournament-1/matches': buildMatchRecords(draw),
    'GET /categories/category-1/draw': buildDrawRecord(draw),
    'GET /categories/category-1/standings': { ...header, pools: computePoolTables(draw) },
    'GET /categories/category-1/podium': { ...header, ...computePodium(draw) },
    'PUT /categories/category-1/draw': buildDrawRecord(draw, 2),
    'POST /categories/category-1/draw/preview': ({ body }) => {
      const editedDraw = applyDrawEdit(draw, (body as DrawEditInput).edit);
      return { ...editedDraw, version: 1, ...listDrawChanges(draw, editedDraw) };
    },
  });
  return tournament;
}
