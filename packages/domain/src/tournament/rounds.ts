import { getItemAt } from '../common';
import type { Scoring } from '../scoring/types';

/** Knockout rounds, indexed by distance from the final. */
export const KNOCKOUT_ROUNDS = [
  'final',
  'semifinal',
  'quarterfinal',
  'roundOf16',
  'roundOf32',
  'roundOf64',
  'roundOf128',
  'roundOf256',
  'roundOf512',
] as const;
export type KnockoutRound = (typeof KNOCKOUT_ROUNDS)[number];

export const ROUNDS = [...KNOCKOUT_ROUNDS, 'groups'] as const;
export type Round = (typeof ROUNDS)[number];

export interface RoundScoring extends Scoring {
  round: Round;
}

export function getKnockoutRound(distanceFromFinal: number): KnockoutRound {
  return getItemAt(KNOCKOUT_ROUNDS, distanceFromFinal);
}

export function getDistanceFromFinal(round: KnockoutRound): number {
  return KNOCKOUT_ROUNDS.indexOf(round);
}

/** `Groups`, `Round of 16`, `Semifinal`. */
export function formatRound(round: Round): string {
  return round.charAt(0).toUpperCase() + round.slice(1).replace('Of', ' of ');
}

/** `Pool A` for a pool match, and otherwise its round. */
export function formatMatchRound(match: { round: Round; poolName: string | null }): string {
  return match.poolName ?? formatRound(match.round);
}

/**
 * The scoring of `round`, or of the nearest round that has a setting. The groups count as the
 * round before the first knockout round that has one, so "best of 3 from the quarterfinals"
 * leaves a round of 16 on the groups' scoring.
 */
export function resolveRoundScoring(settings: readonly RoundScoring[], round: Round): Scoring {
  const knockoutIndexes = settings
    .filter((setting) => setting.round !== 'groups')
    .map((setting) => ROUNDS.indexOf(setting.round));
  const groupsIndex = Math.max(-1, ...knockoutIndexes) + 1;
  const getIndex = (value: Round): number =>
    value === 'groups' ? groupsIndex : ROUNDS.indexOf(value);
  const getDistance = (setting: RoundScoring): number =>
    Math.abs(getIndex(setting.round) - getIndex(round));

  // Of two equally near rounds, the earlier one applies.
  const sortedSettings = [...settings].sort(
    (first, second) =>
      getDistance(first) - getDistance(second) || getIndex(second.round) - getIndex(first.round),
  );
  const { bestOf, points, cap } = getItemAt(sortedSettings, 0);
  return cap === undefined ? { bestOf, points } : { bestOf, points, cap };
}
