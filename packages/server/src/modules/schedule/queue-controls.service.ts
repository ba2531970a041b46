import { isMatchCalled, pinMatchAt } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { requireAvailablePlayers, requireFreeCourt, requireNotStarted } from './call-rules.service';
import { clearCall, saveCall } from './match-calls.service';
import { changeOwnDay, changeOwnMatch } from './organiser-changes.service';
import type { CallInput, ScheduleSettings } from './schedule.schemas';

/** Calling a called match to another court moves it. A repeated call has no effect. */
export function callMatch(
  context: Context,
  userId: string,
  matchId: string,
  { courtId, overridesRest }: CallInput,
): Promise<void> {
  return changeOwnMatch(context, userId, matchId, async (context, day, match) => {
    if (match.calledAt && match.courtId === courtId) return;
    requireNotStarted(match);
    await requireAvailablePlayers(context, day, match, overridesRest || isMatchCalled(match));
    requireFreeCourt(day, courtId);
    await saveCall(context, day, { matchId, courtId });
  });
}

/** Holding a called match takes the call back. */
export function setMatchHeld(
  context: Context,
  userId: string,
  matchId: string,
  isHeld: boolean,
): Promise<void> {
  return changeOwnMatch(context, userId, matchId, async (context, day, match) => {
    requireNotStarted(match);
    if (isHeld && isMatchCalled(match)) await clearCall(context, day, matchId);
    const otherIds = day.schedule.heldMatchIds.filter((id) => id !== matchId);
    day.schedule.heldMatchIds = isHeld ? [...otherIds, matchId] : otherIds;
  });
}

export function moveMatch(
  context: Context,
  userId: string,
  matchId: string,
  index: number,
): Promise<void> {
  return changeOwnMatch(context, userId, matchId, (_context, { schedule }, match) => {
    requireNotStarted(match);
    const queuedMatchIds = schedule.plan.queue
      .filter((item) => !item.isHeld)
      .map((item) => item.matchId);
    schedule.pinnedMatchIds = pinMatchAt(
      { queuedMatchIds, pinnedMatchIds: schedule.pinnedMatchIds },
      matchId,
      index,
    );
  });
}

export function resetQueueOrder(
  context: Context,
  userId: string,
  tournamentId: string,
): Promise<void> {
  return changeOwnDay(context, userId, tournamentId, (_context, { schedule }) => {
    schedule.pinnedMatchIds = [];
  });
}

export function changeScheduleSettings(
  context: Context,
  userId: string,
  tournamentId: string,
  change: Partial<ScheduleSettings>,
): Promise<void> {
  return changeOwnDay(context, userId, tournamentId, (_context, { schedule }) => {
    schedule.settings = { ...schedule.settings, ...change };
  });
}
