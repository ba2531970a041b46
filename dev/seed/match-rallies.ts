import { createHash } from 'node:crypto';
import {
  addRally,
  getOpposingSide,
  type Score,
  type Scoring,
  type Side,
} from '@shuttle-adda/domain';

/** Three games of 30–29. */
const MAX_RALLY_COUNT = 177;
/** Out of 256: the stronger side wins about 54% of the rallies. */
const STRONGER_SIDE_THRESHOLD = 138;

/** The rallies of a whole match that `winner` wins. The same `key` gives the same rallies. */
export function generateRallies(scoring: Scoring, winner: Side, key: string): Side[] {
  const bytes = createHash('shake256', { outputLength: MAX_RALLY_COUNT }).update(key).digest();
  const rallies: Side[] = [];
  let score: Score = { games: [], winner: null };
  for (const byte of bytes) {
    if (score.winner) break;
    const side = byte < STRONGER_SIDE_THRESHOLD ? 'A' : 'B';
    rallies.push(side);
    score = addRally(scoring, score, side);
  }
  return score.winner === winner ? rallies : rallies.map(getOpposingSide);
}

/** Rallies that reach each of `games` in turn: the sides alternate, then the leader pulls ahead. */
export function buildRalliesForScore(...games: [a: number, b: number][]): Side[] {
  return games.flatMap(([a, b]) => [
    ...Array.from({ length: Math.min(a, b) }, (): Side[] => ['A', 'B']).flat(),
    ...Array<Side>(Math.abs(a - b)).fill(a > b ? 'A' : 'B'),
  ]);
}
