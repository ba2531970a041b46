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

export const MAX_CATEGORY_ENTRIES = 256;
