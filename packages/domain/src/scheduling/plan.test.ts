import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../common';
import { planQueue, proposeCalls } from './plan';
import { findPlayStart, isPlayDue } from './play-start';
import { pinMatchAt } from './priority';
import { createMatch, createResult, createState, NOW } from './test-queues';
import { estimateTournamentMinutes } from './tournament-length';
import type { QueueState } from './types';

const semifinals = [
  createMatch('a-b', { categoryId: 'open', round: 'semifinal', order: 0 }),
  createMatch('c-d', { categoryId: 'open', round: 'semifinal', order: 1 }),
  createMatch('?-?', { categoryId: 'open' }),
];

function listProposedIds(state: QueueState) {
  return proposeCalls(state).map((call) => call.matchId);
}

function getWaitMinutes(state: QueueState, matchId: string) {
  const { startsAt } = planQueue(state).items.find((item) => item.matchId === matchId)!;
  return startsAt && Math.round((startsAt.getTime() - NOW.getTime()) / MINUTE_MS);
}

describe('proposeCalls', () => {
  it('proposes only matches whose sides are known', () => {
    expect(listProposedIds(createState(semifinals, 3))).toEqual(['a-b', 'c-d']);
  });

  it('prefers the match that holds up later rounds', () => {
    expect(listProposedIds(createState([createMatch('x-y'), ...semifinals], 1))).toEqual(['a-b']);
  });

  it('runs one of two categories that share a player ahead', () => {
    const matches = [createMatch('x-y'), createMatch('a-b'), createMatch('ac-de')];
    expect(listProposedIds(createState(matches, 1))).toEqual(['ac-de']);
  });

  it('never proposes one player twice', () => {
    expect(listProposedIds(createState([createMatch('a-b'), createMatch('ac-de')]))).toHaveLength(
      1,
    );
  });

  it('skips a player who is on another court', () => {
    const matches = [
      createMatch('a-b', { courtId: 'court1', calledAt: NOW }),
      createMatch('ac-de'),
    ];
    expect(listProposedIds(createState(matches))).toEqual([]);
  });

  it.each([
    [9, []],
    [10, ['a-c']],
  ])('after %i minutes of rest proposes %j', (minutesAgo, expectedIds) => {
    expect(
      listProposedIds(createState([createResult('a-b', minutesAgo), createMatch('a-c')])),
    ).toEqual(expectedIds);
  });

  it('gives no rest after a walkover', () => {
    const walkover = createMatch('a-b', { status: 'walkover', finishedAt: NOW });
    expect(listProposedIds(createState([walkover, createMatch('a-c')]))).toEqual(['a-c']);
  });

  it('skips an entry that has not checked in', () => {
    const entries = ['a', 'b'].map((id) => ({ id, playerIds: [id], isCheckedIn: id === 'a' }));
    expect(listProposedIds(createState([createMatch('a-b')], 1, { entries }))).toEqual([]);
  });

  it('skips a held match', () => {
    expect(listProposedIds(createState(semifinals, 2, { heldMatchIds: ['a-b'] }))).toEqual(['c-d']);
  });

  it('puts a pinned match first', () => {
    expect(listProposedIds(createState(semifinals, 1, { pinnedMatchIds: ['c-d'] }))).toEqual([
      'c-d',
    ]);
  });

  it('keeps a match for its assigned court', () => {
    const matches = [
      createMatch('a-b', { courtId: 'court1', calledAt: NOW }),
      createMatch('c-d', { courtId: 'court1' }),
    ];
    expect(listProposedIds(createState(matches))).toEqual([]);
  });

  it('moves a match that is assigned to a closed court', () => {
    const courts = [
      { id: 'court1', isClosed: true },
      { id: 'court2', isClosed: false },
    ];
    expect(
      proposeCalls(createState([createMatch('a-b', { courtId: 'court1' })], 2, { courts })),
    ).toEqual([{ matchId: 'a-b', courtId: 'court2' }]);
  });

  it('counts a match that started without a court against the free courts', () => {
    expect(
      listProposedIds(createState([createMatch('x-y', { status: 'live' }), ...semifinals])),
    ).toEqual(['a-b']);
  });
});

describe('planQueue', () => {
  it('starts a final after its semifinals and the rest', () => {
    expect(getWaitMinutes(createState(semifinals), '?-?')).toBe(27);
  });

  it('starts the knockout after the pools', () => {
    const matches = [
      createMatch('a-b', { categoryId: 'open', round: 'groups' }),
      createMatch('?-?', { categoryId: 'open' }),
    ];
    expect(getWaitMinutes(createState(matches), '?-?')).toBe(27);
  });

  it('uses the score of the match on court', () => {
    const liveMatch = createMatch('a-b', {
      status: 'live',
      courtId: 'court1',
      games: [{ a: 18, b: 9 }],
    });
    expect(getWaitMinutes(createState([liveMatch, createMatch('c-d')], 1), 'c-d')).toBe(2);
  });

  it("follows the day's real durations", () => {
    const slowResults = Array.from({ length: 30 }, () => createResult('x-y', 20, 30));
    expect(getWaitMinutes(createState([...slowResults, ...semifinals], 1), 'c-d')).toBe(30);
  });

  it('ignores the duration of a typed-in result', () => {
    const typedResults = Array.from({ length: 30 }, () => createResult('x-y', 20, 0));
    expect(getWaitMinutes(createState([...typedResults, ...semifinals], 1), 'c-d')).toBe(17);
  });

  it('has no estimates while every court is closed', () => {
    expect(planQueue(createState([createMatch('a-b')], 0))).toMatchObject({
      items: [{ startsAt: null }],
      endsAt: null,
    });
  });
});

describe('pinMatchAt', () => {
  it('pins the matches that stay ahead', () => {
    expect(
      pinMatchAt({ queuedMatchIds: ['a', 'b', 'c', 'd'], pinnedMatchIds: [] }, 'a', 1),
    ).toEqual(['b', 'a']);
  });
});

describe('the start of play', () => {
  const idleState = createState([createMatch('a-b')]);

  it('is the announced time on the first day', () => {
    expect(findPlayStart(idleState, { startDate: '2027-01-16', dailyStartTime: '09:00' })).toEqual(
      new Date('2027-01-16T03:30:00Z'),
    );
  });

  it('is now when the start is late', () => {
    expect(findPlayStart(idleState, { startDate: '2027-01-10', dailyStartTime: '09:00' })).toEqual(
      NOW,
    );
  });

  it('is unknown in a break of over an hour', () => {
    expect(
      findPlayStart(createState([createResult('a-b', 61)]), {
        startDate: '2027-01-10',
        dailyStartTime: '08:00',
      }),
    ).toBeNull();
  });

  it('is not due before the first day', () => {
    expect(isPlayDue(idleState, { startDate: '2027-01-11', dailyStartTime: null })).toBe(false);
  });
});

describe('estimateTournamentMinutes', () => {
  const category = {
    cap: 4,
    format: 'knockout' as const,
    poolSize: 4,
    roundScoring: [{ round: 'final', bestOf: 1, points: 21 } as const],
  };

  it.each([
    [1, 61],
    [2, 44],
    [8, 44],
  ])('on %i courts gives a knockout of four %i minutes', (courtCount, expectedMinutes) => {
    expect(estimateTournamentMinutes([category], courtCount)).toBe(expectedMinutes);
  });

  it('is 0 without categories', () => {
    expect(estimateTournamentMinutes([], 4)).toBe(0);
  });
});
