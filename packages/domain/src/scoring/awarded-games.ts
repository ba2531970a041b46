import { addRally, getGamesToWin, getMatchWinner, type Score } from './score';
import { getOpposingSide } from './sides';
import type { GameScore, Scoring, Side } from './types';

/** The same in every round, whatever its target score. */
const WALKOVER_POINTS = 21;

export function getWalkoverGames(scoring: Scoring, winner: Side): GameScore[] {
  return Array.from({ length: getGamesToWin(scoring) }, () =>
    winner === 'A' ? { a: WALKOVER_POINTS, b: 0 } : { a: 0, b: WALKOVER_POINTS },
  );
}

/** `games` completed by giving every remaining rally to the opponent of `retiredSide`. */
export function getRetirementGames(
  scoring: Scoring,
  games: readonly GameScore[],
  retiredSide: Side,
): GameScore[] {
  let score: Score = { games: [...games], winner: getMatchWinner(scoring, games) };
  while (!score.winner) score = addRally(scoring, score, getOpposingSide(retiredSide));
  return score.games;
}
