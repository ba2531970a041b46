import type { GameScore, MatchStatus } from '../scoring';
import type { CategoryFormat, Round, RoundScoring, TieBreak } from '../tournament';

/** The reason why an entry's unplayed matches are walkovers. */
export type Absence = 'noShow' | 'withdrawn' | 'retired';

export interface DrawEntry {
  id: string;
  seed: number | null;
  rankingPoints: number;
  /** A stored random number. The lower lot wins a tie that no other criterion decides. */
  lot: number;
  isCheckedIn: boolean;
  absence: Absence | null;
}

export interface Pool {
  /** 0 is Pool A. Removing a pool leaves a gap, so that the other pools keep their names. */
  index: number;
  entryIds: string[];
}

export interface Qualifier {
  poolIndex: number;
  rank: 1 | 2;
}

/** A first-round line of the bracket. */
export interface Slot {
  /** Null in a knockout-only draw. */
  qualifier: Qualifier | null;
  /** Null until the qualifier's pool is complete. */
  entryId: string | null;
}

export interface DrawMatch {
  round: Round;
  /** Null in the knockout. */
  poolIndex: number | null;
  /** The index within the pool's playing order, or within the knockout round from the top. */
  position: number;
  entryA: string | null;
  entryB: string | null;
  status: MatchStatus;
  games: GameScore[];
  /** The winning entry's id. Null in a walkover that both sides lose. */
  winner: string | null;
}

export interface Draw {
  format: CategoryFormat;
  poolSize: number;
  tieBreak: TieBreak;
  roundScoring: RoundScoring[];
  isLocked: boolean;
  /** The entries in the draw, and those that may be added to it. */
  entries: DrawEntry[];
  pools: Pool[];
  /** From top to bottom; null is a bye. Empty until the draw is generated. */
  slots: (Slot | null)[];
  matches: DrawMatch[];
}

export type DrawEdit =
  /** `seededEntryIds` replaces the manual seeds, best first. */
  | { type: 'generate'; seededEntryIds?: string[] }
  /** Moves an entry from another pool, or adds a late entry. */
  | { type: 'moveEntry'; entryId: string; poolIndex: number }
  | { type: 'addPool'; entryIds: string[] }
  | { type: 'removePool'; poolIndex: number }
  /** Adds a late entry to a knockout-only draw. */
  | { type: 'addToBracket'; entryId: string }
  | { type: 'swapSlots'; firstSlotIndex: number; secondSlotIndex: number }
  | { type: 'markNoShow'; entryId: string }
  | { type: 'withdraw'; entryId: string }
  /** Clears a no-show, or keeps a retired entry in. */
  | { type: 'reinstate'; entryId: string }
  | { type: 'lock' }
  | { type: 'unlock' };
