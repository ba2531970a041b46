import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getRetirementGames, getWalkoverGames } from './awarded-games';
import { formatGames, formatScoring, formatScoringCap } from './format';
import { findScoreProblem } from './reachable-scores';
import { deriveScore, getCurrentGame, getDecidingPoint, getGameWinner } from './score';
import { getOpposingSide } from './sides';
import type { GameScore, Scoring, Side } from './types';

const ONE_GAME: Scoring = { bestOf: 1, points: 21 };
const BEST_OF_3: Scoring = { bestOf: 3, points: 21 };
const BWF_3X15: Scoring = { bestOf: 3, points: 15, cap: 21 };
const SCORINGS: Scoring[] = [ONE_GAME, BEST_OF_3, BWF_3X15, { bestOf: 1, points: 11, cap: 11 }];

const toRallies = (text: string) => [...text] as Side[];
const parseGames = (text: string): GameScore[] =>
  [...text.matchAll(/(\d+)–(\d+)/g)].map(([, a, b]) => ({ a: Number(a), b: Number(b) }));

const arbitraryScoring = fc.constantFrom(...SCORINGS);
const arbitrarySide = fc.constantFrom<Side>('A', 'B');
const arbitraryRallies = fc.array(arbitrarySide, { maxLength: 180, size: 'max' });

describe('deriveScore', () => {
  it('has no game before the first rally', () => {
    expect(deriveScore(ONE_GAME, [])).toEqual({ games: [], winner: null });
  });

  it('ends a game 30–29 after 29–29', () => {
    expect(deriveScore(ONE_GAME, toRallies('AB'.repeat(29) + 'A'))).toEqual({
      games: [{ a: 30, b: 29 }],
      winner: 'A',
    });
  });

  it('adds the next game with its first rally', () => {
    const { games } = deriveScore(BEST_OF_3, toRallies('A'.repeat(21) + 'B'));
    expect(formatGames(games)).toBe('21–0, 0–1');
  });

  it('ignores rallies after two games are won', () => {
    const score = deriveScore(BEST_OF_3, toRallies('A'.repeat(42) + 'BB'));
    expect(score).toEqual({ games: parseGames('21–0, 21–0'), winner: 'A' });
  });

  it('is symmetric in the two sides', () => {
    fc.assert(
      fc.property(arbitraryScoring, arbitraryRallies, (scoring, rallies) => {
        const mirrored = deriveScore(scoring, rallies.map(getOpposingSide));
        expect(formatGames(mirrored.games, 'B')).toBe(
          formatGames(deriveScore(scoring, rallies).games),
        );
      }),
    );
  });
});

describe('getGameWinner', () => {
  it.each([
    [15, 14, null],
    [18, 17, null],
    [16, 14, 'A'],
    [21, 20, 'A'],
  ])('with cap 21, %i–%i has winner %s', (a, b, expected) => {
    expect(getGameWinner(BWF_3X15, { a, b })).toBe(expected);
  });

  it('caps a game at the target plus 9 by default', () => {
    expect(getGameWinner({ bestOf: 1, points: 15 }, { a: 23, b: 24 })).toBe('B');
  });
});

describe('getCurrentGame', () => {
  it('is 0–0 between games', () => {
    expect(getCurrentGame(BEST_OF_3, parseGames('21–5'))).toEqual({ a: 0, b: 0, index: 1 });
  });

  it('stays on the last game of a decided match', () => {
    expect(getCurrentGame(ONE_GAME, parseGames('21–5'))).toEqual({ a: 21, b: 5, index: 0 });
  });
});

describe('getDecidingPoint', () => {
  it.each([
    ['20–18', 'gamePoint', null],
    ['20–20', null, null],
    ['21–18', null, null],
    ['21–18, 29–29', 'matchPoint', 'gamePoint'],
    ['21–18, 21–20', 'matchPoint', null],
    ['21–18, 21–18', null, null],
  ])('at %s is %s for A and %s for B', (score, expectedA, expectedB) => {
    expect(getDecidingPoint(BEST_OF_3, parseGames(score), 'A')).toBe(expectedA);
    expect(getDecidingPoint(BEST_OF_3, parseGames(score), 'B')).toBe(expectedB);
  });
});

describe('findScoreProblem', () => {
  it.each([
    ['22–19', 0, '22–19 is not a possible score.'],
    ['31–29', 0, '31–29 is not a possible score.'],
    ['21–5, 30–30', 1, '30–30 is not a possible score.'],
    ['15–10, 3–2', 0, 'Game 1 is not finished at 15–10.'],
    ['21–5, 21–5, 1–0', 2, 'The match was already won before game 3.'],
  ])('refuses %s', (score, gameIndex, message) => {
    expect(findScoreProblem(BEST_OF_3, parseGames(score))).toEqual({
      gameIndex,
      message: expect.stringContaining(message),
    });
  });

  it('ignores trailing games without a rally', () => {
    expect(findScoreProblem(BEST_OF_3, parseGames('21–5, 21–5, 0–0'))).toBeNull();
  });

  it.each(SCORINGS)('accepts exactly the game scores that rallies reach under %o', (scoring) => {
    const reachedScores = new Set<string>();
    const visitGame = (game: GameScore) => {
      if (reachedScores.has(formatGames([game]))) return;
      reachedScores.add(formatGames([game]));
      if (getGameWinner(scoring, game)) return;
      visitGame({ ...game, a: game.a + 1 });
      visitGame({ ...game, b: game.b + 1 });
    };
    visitGame({ a: 0, b: 0 });

    const allPoints = [...Array(33).keys()];
    const acceptedScores = allPoints
      .flatMap((a) => allPoints.map((b) => [{ a, b }]))
      .filter((games) => !findScoreProblem(scoring, games));
    expect(new Set(acceptedScores.map((games) => formatGames(games)))).toEqual(reachedScores);
  });

  it('accepts every derived score', () => {
    fc.assert(
      fc.property(arbitraryScoring, arbitraryRallies, (scoring, rallies) => {
        expect(findScoreProblem(scoring, deriveScore(scoring, rallies).games)).toBeNull();
      }),
    );
  });
});

describe('getWalkoverGames', () => {
  it('gives 21–0 for each game needed to win, whatever the target', () => {
    expect(formatGames(getWalkoverGames(BWF_3X15, 'B'))).toBe('0–21, 0–21');
  });

  it('gives one game in a one-game match', () => {
    expect(formatGames(getWalkoverGames(ONE_GAME, 'A'))).toBe('21–0');
  });
});

describe('getRetirementGames', () => {
  it.each([
    ['21–18, 5–9', '21–18, 5–21, 0–21'],
    ['20–20', '20–22, 0–21'],
    ['', '0–21, 0–21'],
  ])('completes "%s" to %s when A retires', (score, expected) => {
    expect(formatGames(getRetirementGames(BEST_OF_3, parseGames(score), 'A'))).toBe(expected);
  });
});

describe('formatScoring', () => {
  it.each([
    [BEST_OF_3, 'Best of 3 to 21'],
    [{ ...ONE_GAME, cap: 30 }, 'One game to 21'],
    [BWF_3X15, 'Best of 3 to 15, cap 21'],
  ])('formats %o as %s', (scoring, expected) => {
    expect(formatScoring(scoring)).toBe(expected);
  });
});

describe('formatScoringCap', () => {
  it.each([
    [BEST_OF_3, 'First to 21 with a 2-point lead. At 29–29, the next point wins.'],
    [{ ...ONE_GAME, cap: 21 }, 'First to 21. At 20–20, the next point wins.'],
  ])('states the cap of %o', (scoring, expected) => {
    expect(formatScoringCap(scoring)).toBe(expected);
  });
});
