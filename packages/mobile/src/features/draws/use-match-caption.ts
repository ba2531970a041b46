import { formatScoring } from '@shuttle-adda/domain';
import { useMemo } from 'react';
import type { Match, QueuedMatch, Tournament } from '@/api/schema';
import { findCourtName, formatQueuedMatch } from '@/features/schedule/match-labels';
import { useSchedule } from '@/features/schedule/schedule-queries';

export type GetMatchCaption = (match: Match) => string;

function formatResultKind(match: Match): string {
  const kinds = [match.retiredSide && 'Retired', match.isCorrected && 'Corrected'];
  return kinds.filter(Boolean).join(' · ') || 'Finished';
}

function formatCaption(
  match: Match,
  tournament: Tournament,
  queued: QueuedMatch | undefined,
): string {
  const courtName = findCourtName(match.courtId, tournament);
  switch (match.status) {
    case 'done':
      return formatResultKind(match);
    case 'walkover':
      return match.winner ? 'Walkover' : 'Both absent';
    case 'pendingConfirm':
      return 'Awaiting confirmation';
    case 'live':
      return courtName ? `Live · ${courtName}` : 'Live';
    case 'scheduled': {
      if (match.calledAt && courtName) return `Called to ${courtName}`;
      const estimate =
        queued && queued.blocker !== 'undecided' && formatQueuedMatch(queued, tournament);
      return estimate || formatScoring(match.scoring);
    }
  }
}

/** A match's state in a few words. Estimated times appear once the schedule has loaded. */
export function useMatchCaption(tournament: Tournament): GetMatchCaption {
  const queue = useSchedule(tournament.id).data?.queue;
  return useMemo(() => {
    const queuedMatches = new Map(queue?.map((queued) => [queued.matchId, queued]));
    return (match) => formatCaption(match, tournament, queuedMatches.get(match.id));
  }, [queue, tournament]);
}
