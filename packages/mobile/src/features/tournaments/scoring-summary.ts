import {
  countPools,
  QUALIFIERS_PER_POOL,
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
  poolSize: number;
  roundScoring: RoundScoring[];
}

/** The rounds that a full category has, in order of play. */
export function listPossibleRounds({
  format,
  cap,
  poolSize,
}: Omit<CategoryShape, 'roundScoring'>): Round[] {
  const hasGroups = format === 'groupsKnockout';
  const maxKnockoutEntries = hasGroups ? QUALIFIERS_PER_POOL * countPools(cap, poolSize) : cap;
  const knockoutRounds = KNOCKOUT_ROUNDS.slice(
    0,
    Math.ceil(Math.log2(maxKnockoutEntries)),
  ).reverse();
  return hasGroups ? ['groups', ...knockoutRounds] : knockoutRounds;
}

/** A line for each change: `One game to 21`, then `From the quarterfinal, best of 3 to 21`. */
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
        : `${round === 'final' ? 'In' : 'From'} the ${formatRound(round).toLowerCase()}, ${text.toLowerCase()}`,
    )
    .join('\n');
}
