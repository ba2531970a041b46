import { formatRound, formatScoring, isMatchResolved, type Round } from '@shuttle-adda/domain';
import type { CategoryDraw, Match, NamedEntry, TournamentCourt } from '@/api/schema';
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

function formatResultKind(match: Match): string {
  const kinds = [match.retiredSide && 'Retired', match.isCorrected && 'Corrected'];
  return kinds.filter(Boolean).join(' · ') || 'Finished';
}

export function formatMatchCaption(match: Match, courts: readonly TournamentCourt[]): string {
  const courtName = courts.find((court) => court.id === match.courtId)?.name;
  switch (match.status) {
    case 'done':
      return formatResultKind(match);
    case 'walkover':
      return match.winner ? 'Walkover' : 'Both absent';
    case 'pendingConfirm':
      return 'Awaiting confirmation';
    case 'live':
      return courtName ? `Live · ${courtName}` : 'Live';
    case 'scheduled':
      if (!courtName) return formatScoring(match.scoring);
      return match.calledAt ? `Called to ${courtName}` : courtName;
  }
}

export function formatPlayedCount(matches: readonly Match[]): string {
  return `${matches.filter(isMatchResolved).length} of ${matches.length} played`;
}
