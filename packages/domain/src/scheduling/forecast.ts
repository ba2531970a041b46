import { MINUTE_MS } from '../common';
import { estimateMatchMinutes, estimateRemainingMinutes, measurePace } from './durations';
import { isMatchOnCourt } from './match-state';
import type { PlayerActivity } from './players';
import { Readiness } from './readiness';
import type { QueueMatch, QueueState } from './types';

export interface Placement {
  match: QueueMatch;
  courtId: string;
  startTime: number;
}

interface CourtTimeline {
  id: string;
  freeTime: number;
}

interface ForecastInput {
  state: QueueState;
  activity: PlayerActivity;
  /** Highest priority first. */
  waitingMatches: readonly QueueMatch[];
  startTime: number;
  /** Matches that would start after this time are not placed. */
  horizonTime?: number;
}

/** A match that was started without a court is taken to be on the last free one. */
function findOccupiedCourt(
  courts: CourtTimeline[],
  match: QueueMatch,
  startTime: number,
): CourtTimeline | undefined {
  if (match.courtId) return courts.find((court) => court.id === match.courtId);
  return courts.filter((court) => court.freeTime === startTime).at(-1);
}

/**
 * Plays out the rest of the tournament with expected durations: whenever a court is free, it takes
 * the first waiting match that is ready. Times are epoch milliseconds.
 */
export function forecastPlay({
  state,
  activity,
  waitingMatches,
  startTime,
  horizonTime = Number.MAX_SAFE_INTEGER,
}: ForecastInput): { placements: Placement[]; endTime: number } {
  const getPace = measurePace(state.matches);
  const readiness = new Readiness(state, activity);
  const courts = state.courts
    .filter((court) => !court.isClosed)
    .map(({ id }) => ({ id, freeTime: startTime }));
  const openCourtIds = new Set(courts.map((court) => court.id));
  const placements: Placement[] = [];
  let time = startTime;
  let endTime = startTime;

  function occupyCourt(
    court: CourtTimeline | undefined,
    match: QueueMatch,
    defaultMinutes: number,
  ): void {
    const matchEndTime = time + defaultMinutes * getPace(match.scoring) * MINUTE_MS;
    if (court) court.freeTime = Math.max(court.freeTime, matchEndTime);
    readiness.recordEnd(match, matchEndTime);
    endTime = Math.max(endTime, matchEndTime);
  }

  const currentMatches = state.matches.filter(isMatchOnCourt);
  currentMatches.sort((first, second) => Number(!first.courtId) - Number(!second.courtId));
  for (const match of currentMatches) {
    occupyCourt(
      findOccupiedCourt(courts, match, startTime),
      match,
      estimateRemainingMinutes(match, state.now),
    );
  }

  const unplacedMatches = new Set(waitingMatches);
  while (unplacedMatches.size > 0 && time <= horizonTime) {
    const freeCourts = courts.filter((court) => court.freeTime <= time);
    let nextReadyTime = Infinity;
    for (const match of unplacedMatches) {
      if (freeCourts.length === 0) break;
      const readyTime = readiness.getReadyTime(match);
      if (readyTime > time) {
        nextReadyTime = Math.min(nextReadyTime, readyTime);
        continue;
      }
      const isAssigned = match.courtId !== null && openCourtIds.has(match.courtId);
      const court = freeCourts.find(({ id }) => !isAssigned || id === match.courtId);
      if (!court) continue;
      freeCourts.splice(freeCourts.indexOf(court), 1);
      unplacedMatches.delete(match);
      placements.push({ match, courtId: court.id, startTime: time });
      occupyCourt(court, match, estimateMatchMinutes(match.scoring));
    }
    time = Math.min(
      nextReadyTime,
      ...courts.map((court) => court.freeTime).filter((freeTime) => freeTime > time),
    );
  }
  return { placements, endTime };
}
