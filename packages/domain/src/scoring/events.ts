import type { PlayerIndex } from './service';
import type { GameScore, Side } from './types';

/** A best of 3 has at most 177 rallies; the rest is room for undo. */
export const MAX_MATCH_EVENTS = 2000;
export const MAX_BATCH_EVENTS = 200;
export const MAX_CORRECTION_REASON_LENGTH = 200;

/** What a scorer records while a match is being played. */
export type PlayEvent =
  | { type: 'rally'; side: Side }
  | { type: 'undo' }
  | { type: 'setScore'; games: GameScore[] }
  | { type: 'retire'; side: Side }
  | { type: 'service'; side: Side; serverIndex: PlayerIndex; receiverIndex: PlayerIndex };

export interface ConfirmEvent {
  type: 'confirm';
}

export interface CorrectionEvent {
  type: 'correction';
  /** The full result, or the score at which `retiredSide` retired. */
  games: GameScore[];
  retiredSide: Side | null;
  reason: string;
}

/** One entry of a match's append-only log. Its sequence number is its index plus one. */
export type ScoringEvent = PlayEvent | ConfirmEvent | CorrectionEvent;
