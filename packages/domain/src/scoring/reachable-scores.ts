import { formatGame, formatScoringCap } from './format';
import { getGameWinner, getMatchWinner, getScoringCap } from './score';
import type { GameScore, Scoring } from './types';

export interface ScoreProblem {
  gameIndex: number;
  /** Shown to users. */
  message: string;
}

function isReachableGame(scoring: Scoring, game: GameScore): boolean {
  const high = Math.max(game.a, game.b);
  const low = Math.min(game.a, game.b);
  const cap = getScoringCap(scoring);
  if (!Number.isInteger(high) || !Number.isInteger(low) || low < 0) return false;
  return high <= cap && low < cap && (high <= scoring.points || high - low <= 2);
}

/** A game has no entry in a score until its first rally. */
export function removeUnplayedGames(games: readonly GameScore[]): GameScore[] {
  const lastPlayedIndex = games.map((game) => game.a !== 0 || game.b !== 0).lastIndexOf(true);
  return games.slice(0, lastPlayedIndex + 1);
}

/** The first reason why no sequence of rallies gives `games`; null if one does. */
export function findScoreProblem(
  scoring: Scoring,
  games: readonly GameScore[],
): ScoreProblem | null {
  const playedGames = removeUnplayedGames(games);
  for (const [gameIndex, game] of playedGames.entries()) {
    const gameNumber = gameIndex + 1;
    if (getMatchWinner(scoring, playedGames.slice(0, gameIndex))) {
      return { gameIndex, message: `The match was already won before game ${gameNumber}.` };
    }
    if (!isReachableGame(scoring, game)) {
      const message = `${formatGame(game)} is not a possible score. ${formatScoringCap(scoring)}`;
      return { gameIndex, message };
    }
    if (gameNumber < playedGames.length && !getGameWinner(scoring, game)) {
      return { gameIndex, message: `Game ${gameNumber} is not finished at ${formatGame(game)}.` };
    }
  }
  return null;
}
