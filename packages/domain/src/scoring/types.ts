export type Side = 'A' | 'B';

export interface GameScore {
  a: number;
  b: number;
}

export interface Scoring {
  bestOf: 1 | 3;
  points: 11 | 15 | 21;
  /** The score at which a game ends without a two-point lead. Defaults to `points + 9`. */
  cap?: number;
}

export const MATCH_STATUSES = ['scheduled', 'live', 'pendingConfirm', 'done', 'walkover'] as const;
export type MatchStatus = (typeof MATCH_STATUSES)[number];
