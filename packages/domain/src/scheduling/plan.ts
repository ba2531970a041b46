import { isMatchResolved } from '../draw';
import { forecastPlay } from './forecast';
import { isMatchOnCourt } from './match-state';
import { PlayerActivity } from './players';
import { sortByPriority } from './priority';
import type { QueueItem, QueuePlan, QueueState } from './types';

/** Orders the waiting matches and estimates their starts, for play from `playStartsAt` on. */
export function planQueue(state: QueueState, playStartsAt = state.now): QueuePlan {
  const activity = new PlayerActivity(state);
  const waitingMatches = sortByPriority(state, activity);
  const { placements, endTime } = forecastPlay({
    state,
    activity,
    waitingMatches,
    startTime: playStartsAt.getTime(),
  });

  const placementsByMatch = new Map(placements.map((placement) => [placement.match, placement]));
  const orderedMatches = new Set([...placementsByMatch.keys(), ...waitingMatches]);
  const announcedCourtIds = new Set<string>();
  const items = [...orderedMatches].map((match): QueueItem => {
    const isHeld = activity.isHeld(match);
    const blocker = activity.findBlocker(match);
    const placement = isHeld ? undefined : placementsByMatch.get(match);
    const isPlayable =
      blocker?.type !== 'undecided' && activity.findAbsentEntryId(match) === undefined;
    const isUpNext =
      placement !== undefined && isPlayable && !announcedCourtIds.has(placement.courtId);
    if (isUpNext) announcedCourtIds.add(placement.courtId);
    return {
      matchId: match.id,
      courtId: placement?.courtId ?? null,
      startsAt: placement ? new Date(placement.startTime) : null,
      isUpNext,
      isHeld,
      blocker,
    };
  });

  const hasEnd =
    placements.length === waitingMatches.length && !state.matches.every(isMatchResolved);
  return { items, endsAt: hasEnd ? new Date(endTime) : null };
}

/** The match to call now on each free court. No two of them share a player. */
export function proposeCalls(state: QueueState): { matchId: string; courtId: string }[] {
  const occupiedCourtIds = new Set(
    state.matches.filter(isMatchOnCourt).map((match) => match.courtId),
  );
  if (state.courts.every((court) => court.isClosed || occupiedCourtIds.has(court.id))) return [];
  const now = state.now.getTime();
  const activity = new PlayerActivity(state);
  const { placements } = forecastPlay({
    state,
    activity,
    waitingMatches: sortByPriority(state, activity).filter((match) => match.entryA && match.entryB),
    startTime: now,
    horizonTime: now,
  });
  return placements.map(({ match, courtId }) => ({ matchId: match.id, courtId }));
}
