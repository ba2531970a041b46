import { isDeepStrictEqual } from 'node:util';
import {
  findInvalidCalls,
  getIndiaDate,
  hasTournamentEnded,
  isMatchWaiting,
  isPlayDue,
  proposeCalls,
} from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { describeError } from '../../services/logger';
import { lockTournament } from '../tournaments/tournament-access.service';
import { clearCall, saveCall } from './match-calls.service';
import { buildSchedulePlan } from './schedule-plan';
import { findRunningTournamentIds } from './schedule.queries';
import { saveAndPublishSchedule } from './schedule.service';
import { loadTournamentDay, toQueueState, type TournamentDay } from './tournament-day.service';

/**
 * Applies `change`, calls matches to the free courts if automatic calling is on, and publishes the
 * schedule if it changed. The caller must hold the tournament's lock.
 */
export async function callNextMatches(
  context: Context,
  tournamentId: string,
  change?: (day: TournamentDay) => Promise<void> | void,
): Promise<void> {
  const day = await loadTournamentDay(context, tournamentId);
  if (hasTournamentEnded(day.tournament.status)) return;
  const storedSchedule = { ...day.schedule };
  await change?.(day);

  const now = context.clock.now();
  const { settings, heldMatchIds, pinnedMatchIds } = day.schedule;
  const calendar = { startDate: day.tournament.startDate, dailyStartTime: settings.dailyStartTime };
  for (const match of findInvalidCalls(toQueueState(day, now)))
    await clearCall(context, day, match.id);
  const state = toQueueState(day, now);
  if (settings.isAutoCalling && isPlayDue(state, calendar)) {
    for (const call of proposeCalls(state)) await saveCall(context, day, call);
  }

  const waitingMatchIds = new Set(day.matches.filter(isMatchWaiting).map((match) => match.id));
  const schedule = {
    ...day.schedule,
    heldMatchIds: heldMatchIds.filter((matchId) => waitingMatchIds.has(matchId)),
    pinnedMatchIds: pinnedMatchIds.filter((matchId) => waitingMatchIds.has(matchId)),
    plan: buildSchedulePlan(toQueueState(day, now), calendar),
  };
  if (!isDeepStrictEqual(schedule, storedSchedule)) await saveAndPublishSchedule(context, schedule);
}

/** Keeps the estimates current, and makes the automatic calls that waited for a rest to end. */
export async function refreshRunningQueues(context: Context): Promise<void> {
  for (const tournamentId of await findRunningTournamentIds(
    context.db,
    getIndiaDate(context.clock.now()),
  )) {
    await runInTransaction(context, async (context) => {
      await lockTournament(context, null, tournamentId);
      await callNextMatches(context, tournamentId);
    }).catch((error: unknown) => {
      context.logger.error('queue refresh failed', { tournamentId, error: describeError(error) });
    });
  }
}
