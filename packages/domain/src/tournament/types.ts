export const TOURNAMENT_STATUSES = [
  'draft',
  'open',
  'closed',
  'live',
  'finished',
  'cancelled',
] as const;
export type TournamentStatus = (typeof TOURNAMENT_STATUSES)[number];

export const CATEGORY_TYPES = ['singles', 'doubles'] as const;
export type CategoryType = (typeof CATEGORY_TYPES)[number];

export const CATEGORY_FORMATS = ['groupsKnockout', 'knockout'] as const;
export type CategoryFormat = (typeof CATEGORY_FORMATS)[number];

export const TIE_BREAKS = ['standard', 'bwf'] as const;
export type TieBreak = (typeof TIE_BREAKS)[number];

export const MIN_CATEGORY_ENTRIES = 2;
export const MAX_CATEGORY_ENTRIES = 256;
export const MAX_CATEGORY_COUNT = 30;
export const MAX_TOURNAMENT_COURTS = 30;
export const MAX_TOURNAMENT_DAYS = 31;
export const MAX_TITLE_LENGTH = 80;
export const MAX_PRIZE_TEXT_LENGTH = 300;
export const MIN_POOL_SIZE = 3;
export const MAX_POOL_SIZE = 8;

/** A finished or cancelled tournament accepts no more entries, edits or scores. */
export function hasTournamentEnded(status: TournamentStatus): boolean {
  return status === 'finished' || status === 'cancelled';
}
