import { describe, expect, it } from 'vitest';
import { groupBy, indexById, MINUTE_MS } from '../../common';
import { getMatchEntryIds } from '../../draw';
import { proposeCalls } from '../plan';
import { DEFAULT_REST_MINUTES } from '../types';
import { simulateDay, type SimulatedDay } from './simulate-day';

/** The minutes from each match's result to the next match's call. */
function listGaps(matches: SimulatedDay['matches']) {
  const sortedMatches = [...matches].sort((first, second) => +first.calledAt - +second.calledAt);
  return sortedMatches
    .slice(1)
    .map((match, index) => (+match.calledAt - +sortedMatches[index]!.finishedAt) / MINUTE_MS);
}

describe.each([1, 2, 3])('the simulated day of seed %i', (seed) => {
  const { entries, matches } = simulateDay(seed, proposeCalls);
  const entriesById = indexById(entries);

  it('has 140 players, 48 of them in two categories', () => {
    const entryCounts = [
      ...groupBy(
        entries.flatMap((entry) => entry.playerIds),
        String,
      ).values(),
    ].map((ids) => ids.length);
    expect([entryCounts.length, entryCounts.filter((count) => count > 1).length]).toEqual([
      140, 48,
    ]);
  });

  it('never has a player on two courts or short of rest', () => {
    const appearances = matches.flatMap((match) =>
      getMatchEntryIds(match).flatMap((entryId) =>
        entriesById.get(entryId)!.playerIds.map((playerId) => ({ ...match, playerId })),
      ),
    );
    const gaps = [...groupBy(appearances, ({ playerId }) => playerId).values()].flatMap(listGaps);
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(DEFAULT_REST_MINUTES);
  });

  it('never has two matches on one court', () => {
    const gaps = [...groupBy(matches, ({ courtId }) => courtId).values()].flatMap(listGaps);
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(0);
  });
});
