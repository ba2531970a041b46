import {
  groupBy,
  indexById,
  isMatchOnCourt,
  isMatchStarted,
  isMatchWaiting,
} from '@shuttle-adda/domain';
import type { TournamentCourt } from '@/api/schema';
import type { Fixture, TournamentDay } from '@/features/schedule/tournament-day';

/** One card of the court grid. */
export interface CourtSlot {
  id: string;
  /** Undefined for a match that is being scored without a court. */
  court?: TournamentCourt;
  matchId?: string;
  nextMatch?: Fixture;
}

/** Each court with its match, then the matches in play that no court accounts for. */
export function listCourtSlots({ tournament, fixtures, schedule }: TournamentDay): CourtSlot[] {
  const waitingById = indexById(fixtures.filter(isMatchWaiting));
  const currentMatches = fixtures.filter(isMatchOnCourt);
  const matchesByCourt = groupBy(currentMatches, (match) => match.courtId);
  const courtSlots = tournament.courts.map((court) => ({
    id: court.id,
    court,
    matchId: matchesByCourt.get(court.id)?.[0]?.id,
    nextMatch: waitingById.get(
      schedule.queue.find((item) => item.upNextCourtId === court.id)?.matchId ?? '',
    ),
  }));
  const otherMatches = currentMatches.filter(
    ({ id }) => !courtSlots.some(({ matchId }) => matchId === id),
  );
  return [...courtSlots, ...otherMatches.map(({ id }) => ({ id, matchId: id }))];
}

/** Where the organiser scores without using courts, "Free" would be untrue, so the courts are left out. */
export function listPublicCourtSlots(day: TournamentDay): CourtSlot[] {
  const isIgnoringCourts =
    day.fixtures.some(isMatchStarted) && day.fixtures.every((fixture) => fixture.courtId === null);
  return listCourtSlots(day).filter(({ court }) => !(court && isIgnoringCourts));
}
