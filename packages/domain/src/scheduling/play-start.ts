import {
  addMinutes,
  createIndiaInstant,
  getIndiaDate,
  parseClockTime,
  type PlainDate,
} from '../common';
import { isMatchOnCourt } from './match-state';
import { MAX_REST_MINUTES, type QueueState } from './types';

export interface PlayCalendar {
  startDate: PlainDate;
  /** `HH:MM` in India, or null if the organiser has announced none. */
  dailyStartTime: string | null;
}

/** When the next match can start. Null if nobody knows: before an unannounced start, or in a long break. */
export function findPlayStart(
  { now, matches }: QueueState,
  { startDate, dailyStartTime }: PlayCalendar,
): Date | null {
  const finishTimes = matches.flatMap(
    (match) => (match.status === 'done' && match.finishedAt) || [],
  );
  const breakThreshold = addMinutes(now, -MAX_REST_MINUTES);
  if (
    matches.some(isMatchOnCourt) ||
    finishTimes.some((finishedAt) => finishedAt >= breakThreshold)
  )
    return now;

  const today = getIndiaDate(now);
  const dayStart = createIndiaInstant(today);
  if (dailyStartTime === null || finishTimes.some((finishedAt) => finishedAt >= dayStart))
    return null;
  const announcedStart = createIndiaInstant(
    today > startDate ? today : startDate,
    parseClockTime(dailyStartTime),
  );
  return announcedStart > now ? announcedStart : now;
}

/** Automatic calling waits for the first day, and for the announced start. */
export function isPlayDue(state: QueueState, calendar: PlayCalendar): boolean {
  const playStart = findPlayStart(state, calendar);
  return playStart ? playStart <= state.now : getIndiaDate(state.now) >= calendar.startDate;
}
