import { getOpposingSide, getSidePoints, SIDES } from './sides';
import type { GameScore, Scoring, Side } from './types';

const DEFAULT_CAP_MARGIN = 9;

export interface Score {
  /** Includes the game in progress once it has a rally. */
  games: GameScore[];
  winner: Side | null;
}

export function getScoringCap(scoring: Scoring): number {
  return scoring.cap ?? scoring.points + DEFAULT_CAP_MARGIN;
}

export function isSameScoring(first: Scoring, second: Scoring): boolean {
  return (
    first.bestOf === second.bestOf &&
    first.points === second.points &&
    getScoringCap(first) === getScoringCap(second)
  );
}

export function getGamesToWin(scoring: Scoring): number {
  return Math.ceil(scoring.bestOf / 2);
}

/** Null while `game` is in progress. */
export function getGameWinner(scoring: Scoring, game: GameScore): Side | null {
  const leadingSide = game.a > game.b ? 'A' : 'B';
  const points = getSidePoints(game, leadingSide);
  const lead = points - getSidePoints(game, getOpposingSide(leadingSide));
  const isWon = (points >= scoring.points && lead >= 2) || points >= getScoringCap(scoring);
  return isWon ? leadingSide : null;
}

export function countGamesWon(scoring: Scoring, games: readonly GameScore[], side: Side): number {
  return games.filter((game) => getGameWinner(scoring, game) === side).length;
}

export function getMatchWinner(scoring: Scoring, games: readonly GameScore[]): Side | null {
  const gamesToWin = getGamesToWin(scoring);
  return SIDES.find((side) => countGamesWon(scoring, games, side) >= gamesToWin) ?? null;
}

/** The game in progress (0–0 between games), or the last game of a decided match. */
export function getCurrentGame(
  scoring: Scoring,
  games: readonly GameScore[],
): GameScore & { index: number } {
  const lastGame = games.at(-1);
  const isLastGameCurrent =
    lastGame && (!getGameWinner(scoring, lastGame) || getMatchWinner(scoring, games));
  return isLastGameCurrent
    ? { ...lastGame, index: games.length - 1 }
    : { a: 0, b: 0, index: games.length };
}

/** The score after `side` wins a rally. A rally after the match is decided has no effect. */
export function addRally(scoring: Scoring, score: Score, side: Side): Score {
  if (score.winner) return score;
  const { a, b, index } = getCurrentGame(scoring, score.games);
  const game = side === 'A' ? { a: a + 1, b } : { a, b: b + 1 };
  const games = [...score.games.slice(0, index), game];
  return { games, winner: getMatchWinner(scoring, games) };
}

export function deriveScore(scoring: Scoring, rallies: readonly Side[]): Score {
  return rallies.reduce<Score>((score, side) => addRally(scoring, score, side), {
    games: [],
    winner: null,
  });
}

export type DecidingPoint = 'gamePoint' | 'matchPoint';

/** What `side` would win with the next rally. At 29–29 both sides have a deciding point. */
export function getDecidingPoint(
  scoring: Scoring,
  games: readonly GameScore[],
  side: Side,
): DecidingPoint | null {
  if (getMatchWinner(scoring, games)) return null;
  const next = addRally(scoring, { games: [...games], winner: null }, side);
  if (next.winner) return 'matchPoint';
  const winsGame = countGamesWon(scoring, next.games, side) > countGamesWon(scoring, games, side);
  return winsGame ? 'gamePoint' : null;
}
