import { formatRound, isMatchResolved, type Round } from '@shuttle-adda/domain';
import type { CategoryDraw, Match, NamedEntry } from '@/api/schema';
import type { TagProps } from '@/components/tag';

/** `Quarterfinals`, `Final`, `Round of 16`. */
export function formatRoundHeading(round: Round): string {
  return round === 'semifinal' || round === 'quarterfinal'
    ? `${formatRound(round)}s`
    : formatRound(round);
}

/** Why the entry's unplayed matches are walkovers, or null if they are not. */
export function getAbsenceTag(
  entry: NamedEntry | undefined,
  draw: Pick<CategoryDraw, 'retiredEntryIds'>,
): TagProps | null {
  if (entry?.isWithdrawn) return { text: 'Withdrawn', tone: 'danger' };
  if (entry?.noShow) return { text: 'No-show', tone: 'danger' };
  return entry && draw.retiredEntryIds.includes(entry.id)
    ? { text: 'Retired', tone: 'warning' }
    : null;
}

export function formatPlayedCount(matches: readonly Match[]): string {
  return `${matches.filter(isMatchResolved).length} of ${matches.length} played`;
}
