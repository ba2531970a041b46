import { addMinutes } from '../common';
import { getMatchEntryIds } from '../draw';
import type { QueueMatch, QueueState } from './types';

/** Sunday 10 January 2027, 10:00 am in India. */
export const NOW = new Date('2027-01-10T04:30:00Z');

/** A waiting match whose id is its pairing, such as `a-b`. `?` is an undecided side. By default it is a category's final. */
export function createMatch(pairing: string, overrides: Partial<QueueMatch> = {}): QueueMatch {
  const [entryA = null, entryB = null] = pairing
    .split('-')
    .map((side) => (side === '?' ? null : side));
  return {
    id: pairing,
    categoryId: pairing,
    round: 'final',
    order: 0,
    entryA,
    entryB,
    status: 'scheduled',
    scoring: { bestOf: 1, points: 21 },
    games: [],
    courtId: null,
    calledAt: null,
    startedAt: null,
    finishedAt: null,
    ...overrides,
  };
}

export function createResult(
  pairing: string,
  minutesAgo: number,
  durationMinutes = 17,
): QueueMatch {
  const finishedAt = addMinutes(NOW, -minutesAgo);
  const calledAt = addMinutes(finishedAt, -durationMinutes);
  return createMatch(pairing, { status: 'done', calledAt, startedAt: calledAt, finishedAt });
}

/** Each letter of an entry's id is a player, so `ab` is a pair that shares a player with `a`. */
export function createState(
  matches: QueueMatch[],
  courtCount = 2,
  overrides: Partial<QueueState> = {},
): QueueState {
  return {
    now: NOW,
    minRestMinutes: 10,
    courts: Array.from({ length: courtCount }, (_, index) => ({
      id: `court${index + 1}`,
      isClosed: false,
    })),
    entries: matches
      .flatMap(getMatchEntryIds)
      .map((id) => ({ id, playerIds: [...id], isCheckedIn: true })),
    matches,
    heldMatchIds: [],
    pinnedMatchIds: [],
    ...overrides,
  };
}
