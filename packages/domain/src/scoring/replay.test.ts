import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findEventProblem } from './event-problems';
import type { ScoringEvent } from './events';
import { formatGames } from './format';
import { getMatchStatus, replayScoringEvents } from './replay';
import { deriveScore } from './score';
import { getServiceCourt } from './service';
import { getOpposingSide } from './sides';
import type { Scoring, Side } from './types';

const BEST_OF_3: Scoring = { bestOf: 3, points: 21 };
const UNDO: ScoringEvent = { type: 'undo' };
const CONFIRM: ScoringEvent = { type: 'confirm' };
const A1_SERVES: ScoringEvent = { type: 'service', side: 'A', serverIndex: 0, receiverIndex: 0 };

const toEvents = (rallies: string): ScoringEvent[] =>
  [...rallies].map((side) => ({ type: 'rally', side: side as Side }));
const replay = (...events: ScoringEvent[]) => replayScoringEvents(BEST_OF_3, events);

const GAME_FOR_A = toEvents('A'.repeat(21));
const GAME_FOR_B = toEvents('B'.repeat(21));
const MATCH_FOR_A = [...GAME_FOR_A, ...GAME_FOR_A];

describe('undo', () => {
  it('makes A, A, undo, B 1–1', () => {
    expect(replay(...toEvents('AA'), UNDO, ...toEvents('B')).games).toEqual([{ a: 1, b: 1 }]);
  });

  it('does not restore a score that was set to 0–0', () => {
    const resetEvent: ScoringEvent = { type: 'setScore', games: [{ a: 0, b: 0 }] };
    expect(replay(...toEvents('AAB'), resetEvent).undoState).toBeNull();
  });

  it('crosses a game boundary', () => {
    expect(replay(...GAME_FOR_A, ...toEvents('B'), UNDO, UNDO).games).toEqual([{ a: 20, b: 0 }]);
  });

  it.each<ScoringEvent>([
    { type: 'rally', side: 'B' },
    { type: 'retire', side: 'A' },
    { type: 'setScore', games: [{ a: 9, b: 9 }] },
  ])('restores the whole state before a $type event', (event) => {
    const events = [A1_SERVES, ...toEvents('AAB')];
    expect(replay(...events, event, UNDO)).toEqual(replay(...events));
  });

  it('leaves the score of the rallies that were not undone', () => {
    const arbitraryActions = fc.array(fc.constantFrom('A', 'B', 'A', 'B', 'undo'), {
      maxLength: 200,
      size: 'max',
    });
    fc.assert(
      fc.property(arbitraryActions, (actions) => {
        const events: ScoringEvent[] = [];
        const rallies: Side[] = [];
        for (const action of actions) {
          if (action === 'undo') {
            if (rallies.pop()) events.push(UNDO);
          } else if (!deriveScore(BEST_OF_3, rallies).winner) {
            rallies.push(action);
            events.push({ type: 'rally', side: action });
          }
        }
        expect(replay(...events)).toMatchObject(deriveScore(BEST_OF_3, rallies));
      }),
    );
  });
});

describe('set score, retirement and correction', () => {
  it('continues from a set score', () => {
    const state = replay({ type: 'setScore', games: [{ a: 29, b: 29 }] }, ...toEvents('AB'));
    expect(formatGames(state.games)).toBe('30–29, 0–1');
  });

  it('awards a retired match to the opponent', () => {
    expect(replay(...GAME_FOR_A, { type: 'retire', side: 'A' })).toMatchObject({
      winner: 'B',
      retiredSide: 'A',
    });
  });

  it('replaces a confirmed result with its correction', () => {
    const { games } = replay(...GAME_FOR_B, ...GAME_FOR_B);
    const correction = { type: 'correction', games, retiredSide: null, reason: 'Swapped' } as const;
    expect(replay(...MATCH_FOR_A, CONFIRM, correction)).toMatchObject({
      games,
      winner: 'B',
      isConfirmed: true,
      isCorrected: true,
    });
  });
});

describe('service', () => {
  it('rotates through a doubles game', () => {
    const rallies = toEvents('ABABBAA');
    const services = [...Array(8).keys()].map((rallyCount) => {
      const { side, players } = replay(A1_SERVES, ...rallies.slice(0, rallyCount)).service!;
      return `${side}${players!.serverIndex + 1}→${getOpposingSide(side)}${players!.receiverIndex + 1}`;
    });
    expect(services.join(' ')).toBe('A1→B1 A1→B2 B2→A1 A2→B1 B1→A2 B1→A1 A1→B1 A1→B2');
  });

  it('goes to the rally winner when no server was chosen', () => {
    expect(replay(...toEvents('AB')).service).toEqual({ side: 'B', players: null });
  });

  it('goes to the game winner, with the players to be chosen again', () => {
    expect(replay(A1_SERVES, ...GAME_FOR_B).service).toEqual({ side: 'B', players: null });
  });

  it("is from the right court on the server's even score", () => {
    expect(getServiceCourt({ a: 2, b: 3 }, 'A')).toBe('right');
    expect(getServiceCourt({ a: 2, b: 3 }, 'B')).toBe('left');
  });
});

describe('breaks', () => {
  it.each([
    [21, 11],
    [15, 8],
    [11, 6],
  ] as const)('has the interval of a game to %i at %i', (points, intervalPoints) => {
    const state = replayScoringEvents({ bestOf: 3, points }, toEvents('A'.repeat(intervalPoints)));
    expect(state.playBreak).toEqual({ type: 'interval', isChangeOfEnds: false });
  });

  it.each([1, 11])('has no second interval at 11–%i', (points) => {
    expect(replay(...toEvents('A'.repeat(11) + 'B'.repeat(points))).playBreak).toBeNull();
  });

  it('changes ends between games', () => {
    expect(replay(...GAME_FOR_A).playBreak).toEqual({ type: 'betweenGames', isChangeOfEnds: true });
  });

  it("changes ends at the deciding game's interval", () => {
    const state = replay(...GAME_FOR_A, ...GAME_FOR_B, ...toEvents('B'.repeat(11)));
    expect(state.playBreak).toEqual({ type: 'interval', isChangeOfEnds: true });
  });

  it('has no break after the match', () => {
    expect(replay(...MATCH_FOR_A).playBreak).toBeNull();
  });
});

describe('getMatchStatus', () => {
  it.each([
    ['live', toEvents('A')],
    ['scheduled', [...toEvents('A'), UNDO]],
    ['pendingConfirm', MATCH_FOR_A],
    ['done', [...MATCH_FOR_A, CONFIRM]],
  ])('is %s', (expected, events) => {
    expect(getMatchStatus(replay(...events))).toBe(expected);
  });
});

describe('findEventProblem', () => {
  const confirmed = [...MATCH_FOR_A, CONFIRM];
  const correction: ScoringEvent = { type: 'correction', games: [], retiredSide: null, reason: '' };

  it.each<[string, ScoringEvent[], ScoringEvent, RegExp]>([
    ['a rally in a decided match', MATCH_FOR_A, { type: 'rally', side: 'B' }, /decided/],
    ['undo before the first rally', [A1_SERVES], UNDO, /nothing to undo/],
    ['undo after confirmation', confirmed, UNDO, /already confirmed/],
    ['confirmation without a winner', GAME_FOR_A, CONFIRM, /no winner/],
    ['an unreachable score', [], { type: 'setScore', games: [{ a: 22, b: 19 }] }, /not a possible/],
    ['a correction before confirmation', MATCH_FOR_A, correction, /Only a confirmed/],
    ['a correction without a winner', confirmed, correction, /full result/],
    [
      'a correction in which the winner retired',
      confirmed,
      { ...correction, games: replay(...MATCH_FOR_A).games, retiredSide: 'A' },
      /cannot be the winner/,
    ],
  ])('refuses %s', (_title, events, event, expected) => {
    expect(findEventProblem(BEST_OF_3, replay(...events), event)).toMatch(expected);
  });

  it('accepts undo in a decided match', () => {
    expect(findEventProblem(BEST_OF_3, replay(...MATCH_FOR_A), UNDO)).toBeNull();
  });
});
