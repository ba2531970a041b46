import { isMatchCalled } from '@shuttle-adda/domain';
import type { TournamentCourt } from '@/api/schema';
import { listCourtSlots, type CourtSlot } from '@/features/live/court-slots';
import type { TournamentDay } from './tournament-day';

/** The open courts without a match. */
export function listFreeCourts(day: TournamentDay): TournamentCourt[] {
  return listCourtSlots(day).flatMap(({ court, matchId }) =>
    court && !court.isClosed && !matchId ? court : [],
  );
}

/** Whether a free court has no match to call. */
export function hasIdleCourt(day: TournamentDay): boolean {
  return listFreeCourts(day).some(
    ({ id }) => !day.schedule.queue.some(({ upNextCourtId }) => upNextCourtId === id),
  );
}

/**
 * Courts that await a call come first, so that calling needs no scrolling. A court keeps that
 * position until its match starts; otherwise a double tap would call the next court's match too.
 */
export function listDeskSlots(day: TournamentDay): CourtSlot[] {
  const calledMatchIds = new Set(day.fixtures.filter(isMatchCalled).map(({ id }) => id));
  const isAwaitingPlay = ({ matchId, nextMatch }: CourtSlot): boolean =>
    matchId ? calledMatchIds.has(matchId) : nextMatch !== undefined;
  return listCourtSlots(day).sort(
    (first, second) => Number(isAwaitingPlay(second)) - Number(isAwaitingPlay(first)),
  );
}
