import { createIndiaInstant, getIndiaDate, RANKED_LEVELS, type RankedLevel } from '../common';

/** How far an entry went in its category, best first. */
export const FINISHES = [
  'champion',
  'final',
  'semifinal',
  'quarterfinal',
  'participation',
] as const;
export type Finish = (typeof FINISHES)[number];

export const POINTS_BY_FINISH: Record<Finish, number> = {
  champion: 100,
  final: 70,
  semifinal: 45,
  quarterfinal: 25,
  participation: 10,
};

export function isRankedLevel(level: string | null | undefined): level is RankedLevel {
  return RANKED_LEVELS.some((rankedLevel) => rankedLevel === level);
}

/** The same time in India 12 calendar months after `awardedAt`; 29 February gives 28 February. */
export function getAwardExpiry(awardedAt: Date): Date {
  const date = getIndiaDate(awardedAt);
  const timeOfDayMs = awardedAt.getTime() - createIndiaInstant(date).getTime();
  const monthAndDay = date.endsWith('-02-29') ? '-02-28' : date.slice(4);
  const expiryDate = `${Number(date.slice(0, 4)) + 1}${monthAndDay}`;
  return new Date(createIndiaInstant(expiryDate).getTime() + timeOfDayMs);
}
