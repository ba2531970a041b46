import type { GameScore, Side } from './types';

export const SIDES = ['A', 'B'] as const;

export function getOpposingSide(side: Side): Side {
  return side === 'A' ? 'B' : 'A';
}

export function getSidePoints(game: GameScore, side: Side): number {
  return side === 'A' ? game.a : game.b;
}
