import { getScoringCap, type DecidingPoint } from './score';
import type { GameScore, Scoring, Side } from './types';

/** `Best of 3 to 21`, `One game to 15`, `Best of 3 to 15, cap 21`. */
export function formatScoring(scoring: Scoring): string {
  const length = scoring.bestOf === 1 ? 'One game' : `Best of ${scoring.bestOf}`;
  const cap = getScoringCap(scoring);
  const hasDefaultCap = cap === getScoringCap({ ...scoring, cap: undefined });
  return `${length} to ${scoring.points}${hasDefaultCap ? '' : `, cap ${cap}`}`;
}

/** `First to 21 with a 2-point lead. At 29–29, the next point wins.` */
export function formatScoringCap(scoring: Scoring): string {
  const cap = getScoringCap(scoring);
  const lastTie = formatGame({ a: cap - 1, b: cap - 1 });
  const leadRule = cap > scoring.points ? ' with a 2-point lead' : '';
  return `First to ${scoring.points}${leadRule}. At ${lastTie}, the next point wins.`;
}

/** `21–18`, with the points of `firstSide` first. */
export function formatGame(game: GameScore, firstSide: Side = 'A'): string {
  return firstSide === 'A' ? `${game.a}–${game.b}` : `${game.b}–${game.a}`;
}

/** `21–18, 5–9`, with the points of `firstSide` first. */
export function formatGames(games: readonly GameScore[], firstSide: Side = 'A'): string {
  return games.map((game) => formatGame(game, firstSide)).join(', ');
}

export function formatDecidingPoint(decidingPoint: DecidingPoint): string {
  return decidingPoint === 'matchPoint' ? 'Match point' : 'Game point';
}
