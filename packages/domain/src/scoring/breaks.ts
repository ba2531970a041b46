import { getCurrentGame, getMatchWinner } from './score';
import { getOpposingSide, getSidePoints } from './sides';
import type { GameScore, Scoring, Side } from './types';

export interface PlayBreak {
  type: 'interval' | 'betweenGames';
  isChangeOfEnds: boolean;
}

/** The break that is due after `rallyWinner` took the score to `games`. */
export function getBreakAfterRally(
  scoring: Scoring,
  games: readonly GameScore[],
  rallyWinner: Side,
): PlayBreak | null {
  if (getMatchWinner(scoring, games)) return null;
  const game = getCurrentGame(scoring, games);
  if (game.index === games.length) return { type: 'betweenGames', isChangeOfEnds: true };

  const intervalPoints = Math.ceil(scoring.points / 2);
  const isInterval =
    getSidePoints(game, rallyWinner) === intervalPoints &&
    getSidePoints(game, getOpposingSide(rallyWinner)) < intervalPoints;
  if (!isInterval) return null;
  return { type: 'interval', isChangeOfEnds: game.index === scoring.bestOf - 1 };
}
