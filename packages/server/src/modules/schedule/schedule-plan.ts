import {
  findPlayStart,
  isMatchOnCourt,
  MINUTE_MS,
  planQueue,
  type PlayCalendar,
  type QueueState,
} from '@shuttle-adda/domain';
import { MAX_QUEUE_LENGTH, type QueuedMatch, type SchedulePlan } from './schedule.schemas';

const ESTIMATE_STEP_MS = 5 * MINUTE_MS;

/** The plan that viewers see. Estimates are rounded to 5 minutes, and never into the past. */
export function buildSchedulePlan(state: QueueState, calendar: PlayCalendar): SchedulePlan {
  const playStart = findPlayStart(state, calendar);
  const { items, endsAt } = planQueue(state, playStart ?? state.now);
  const pinnedMatchIds = new Set(state.pinnedMatchIds);

  function toEstimate(instant: Date | null): string | null {
    if (!instant || !playStart) return null;
    const earliestStep = Math.ceil(playStart.getTime() / ESTIMATE_STEP_MS);
    const step = Math.max(Math.round(instant.getTime() / ESTIMATE_STEP_MS), earliestStep);
    return new Date(step * ESTIMATE_STEP_MS).toISOString();
  }

  const queue = items
    .filter((item, index) => index < MAX_QUEUE_LENGTH || item.isHeld)
    .map(({ matchId, courtId, startsAt, isUpNext, isHeld, blocker }): QueuedMatch => ({
      matchId,
      estimatedStartAt: toEstimate(startsAt),
      ...(isUpNext && courtId && { upNextCourtId: courtId }),
      ...(isHeld && { isHeld }),
      ...(pinnedMatchIds.has(matchId) && { isPinned: true }),
      ...(blocker && { blocker: blocker.type }),
      ...(blocker?.type === 'resting' && { restEndsAt: blocker.restEndsAt.toISOString() }),
    }));
  const currentMatchIds = state.matches.filter(isMatchOnCourt).map((match) => match.id);
  return { currentMatchIds, queue, estimatedEndAt: toEstimate(endsAt) };
}
