import type { GameScore, MatchStatus, Scoring } from '../scoring';
import type { Round } from '../tournament';

export const DEFAULT_REST_MINUTES = 10;
export const MAX_REST_MINUTES = 60;

export interface QueueMatch {
  id: string;
  categoryId: string;
  round: Round;
  /** The index within the pool's playing order, or within the knockout round from the top. */
  order: number;
  entryA: string | null;
  entryB: string | null;
  status: MatchStatus;
  scoring: Scoring;
  games: GameScore[];
  /** On a waiting match, the court that the organiser has assigned. */
  courtId: string | null;
  calledAt: Date | null;
  startedAt: Date | null;
  finishedAt: Date | null;
}

export interface QueueEntry {
  id: string;
  /** A player has the same id in all of their entries. */
  playerIds: string[];
  isCheckedIn: boolean;
}

export interface QueueState {
  now: Date;
  minRestMinutes: number;
  courts: { id: string; isClosed: boolean }[];
  entries: QueueEntry[];
  /** Every match of every category, resolved ones included. */
  matches: QueueMatch[];
  heldMatchIds: string[];
  /** The organiser's own order, which precedes the automatic one. */
  pinnedMatchIds: string[];
}

export const CALL_BLOCKERS = ['undecided', 'playing', 'notCheckedIn', 'resting'] as const;

/** Why a match cannot be called now. The organiser may override only `resting`. */
export type CallBlocker =
  | { type: 'undecided' }
  | { type: 'playing'; entryId: string; match: QueueMatch }
  | { type: 'notCheckedIn'; entryId: string }
  | { type: 'resting'; entryId: string; restEndsAt: Date };

export interface QueueItem {
  matchId: string;
  /** The court that the match is expected on. Null while no court is open. */
  courtId: string | null;
  /** Null for a held match, and while no court is open. */
  startsAt: Date | null;
  /** Whether it is the next match for `courtId`. */
  isUpNext: boolean;
  isHeld: boolean;
  blocker: CallBlocker | null;
}

export interface QueuePlan {
  /** Every waiting match, in the expected order of play. */
  items: QueueItem[];
  /** Null if no match is left, or no court is open. */
  endsAt: Date | null;
}
