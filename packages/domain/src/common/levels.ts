export const PLAYER_LEVELS = ['Beginner', 'Intermediate', 'Advanced', 'Open', 'Elite'] as const;
export type PlayerLevel = (typeof PLAYER_LEVELS)[number];

export const RANKED_LEVELS = ['Advanced', 'Open', 'Elite'] as const;
export type RankedLevel = (typeof RANKED_LEVELS)[number];

export const CATEGORY_LEVELS = [...RANKED_LEVELS, 'Other'] as const;
export type CategoryLevel = (typeof CATEGORY_LEVELS)[number];
