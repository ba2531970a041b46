import {
  formatRound,
  formatScoring,
  KNOCKOUT_ROUNDS,
  resolveRoundScoring,
  type CategoryFormat,
  type Round,
  type RoundScoring,
} from '@shuttle-adda/domain';

interface CategoryShape {
  format: CategoryFormat;
  cap: number;
  roundScoring: RoundScoring[];
}

/** The rounds that a full category can have, in order of play. */
export function listPossibleRounds({ format, cap }: Omit<CategoryShape, 'roundScoring'>): Round[] {
  const hasGroups = format === 'groupsKnockout';
  // Two of every three entries go through at most.
  const maxKnockoutEntries = hasGroups ? Math.max(2, 2 * Math.floor(cap / 3)) : cap;
  const knockoutRounds = KNOCKOUT_ROUNDS.slice(
    0,
    Math.ceil(Math.log2(maxKnockoutEntries)),
  ).reverse();
  return hasGroups ? ['groups', ...knockoutRounds] : knockoutRounds;
}

/** `One game to 21; from the quarterfinal, best of 3 to 21` */
export function describeRoundScoring(category: CategoryShape): string {
  const rounds = listPossibleRounds(category).map((round) => ({
    round,
    text: formatScoring(resolveRoundScoring(category.roundScoring, round)),
  }));
  return rounds
    .filter(({ text }, index) => text !== rounds[index - 1]?.text)
    .map(({ round, text }, index) =>
      index === 0
        ? text
        : `${round === 'final' ? 'in' : 'from'} the ${formatRound(round)}, ${text}`.toLowerCase(),
    )
    .join('; ');
}
