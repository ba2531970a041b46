import { MINUTE_MS } from '../common';
import { applyDrawEdit, MIN_DRAW_ENTRIES, type Draw, type DrawMatch } from '../draw';
import { resolveRoundScoring } from '../tournament';
import { planQueue } from './plan';
import { DEFAULT_REST_MINUTES, type QueueMatch } from './types';

type CategorySetup = Pick<Draw, 'format' | 'poolSize' | 'roundScoring'> & { cap: number };

/** A draw in which the first of `entryIds` is the top seed. */
export function createSeededDraw(
  { format, poolSize, roundScoring }: Omit<CategorySetup, 'cap'>,
  entryIds: readonly string[],
): Draw {
  const entries = entryIds.map((id, lot) => ({
    id,
    lot,
    seed: null,
    rankingPoints: 0,
    isCheckedIn: true,
    absence: null,
  }));
  return applyDrawEdit(
    {
      format,
      poolSize,
      roundScoring,
      entries,
      tieBreak: 'standard',
      isLocked: false,
      pools: [],
      slots: [],
      matches: [],
    },
    { type: 'generate' },
  );
}

export function toWaitingMatch(
  draw: Draw,
  match: DrawMatch,
  ids: Pick<QueueMatch, 'id' | 'categoryId'>,
): QueueMatch {
  const scoring = resolveRoundScoring(draw.roundScoring, match.round);
  const { round, position, entryA, entryB, status, games } = match;
  return {
    id: ids.id,
    categoryId: ids.categoryId,
    round,
    order: position,
    entryA,
    entryB,
    status,
    games,
    scoring,
    courtId: null,
    calledAt: null,
    startedAt: null,
    finishedAt: null,
  };
}

/** The expected length of play when every category is full, with the default rest. */
export function estimateTournamentMinutes(
  categories: readonly CategorySetup[],
  courtCount: number,
): number {
  const draws = categories
    .filter((category) => category.cap >= MIN_DRAW_ENTRIES)
    .map((category, categoryIndex) =>
      createSeededDraw(
        category,
        Array.from({ length: category.cap }, (_, index) => `${categoryIndex}-${index}`),
      ),
    );
  const { endsAt } = planQueue({
    now: new Date(0),
    minRestMinutes: DEFAULT_REST_MINUTES,
    courts: Array.from({ length: courtCount }, (_, index) => ({ id: `${index}`, isClosed: false })),
    entries: draws.flatMap((draw) =>
      draw.entries.map(({ id }) => ({ id, playerIds: [id], isCheckedIn: true })),
    ),
    matches: draws.flatMap((draw, categoryIndex) =>
      draw.matches.map((match, index) =>
        toWaitingMatch(draw, match, {
          id: `${categoryIndex}-${index}`,
          categoryId: `${categoryIndex}`,
        }),
      ),
    ),
    heldMatchIds: [],
    pinnedMatchIds: [],
  });
  return Math.round((endsAt?.getTime() ?? 0) / MINUTE_MS);
}
