import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ConflictError } from '../../http/errors';
import { reconcileDraw } from '../draws/reconciliation.service';
import { getMatch, lockMatch, saveAndPublishMatch } from '../matches/matches.service';
import { callNextMatches } from '../schedule/court-queue.service';
import {
  getVisibleTournament,
  lockTournament,
  requireNotEnded,
} from '../tournaments/tournament-access.service';
import { setTournamentStatus } from '../tournaments/tournament-status.service';
import {
  findNewEvents,
  replayNewEvents,
  requireNextSequence,
  requireNotWalkover,
  requireSameMatch,
  type DeviceBatch,
} from './batch-rules';
import { recordEventHistory, recordMatchHistory } from './match-history.service';
import * as queries from './match-log.queries';
import { appendEvents, applyMatchState, requireScorer } from './match-log.service';
import type { Acknowledgement } from './scoring.schemas';

/** Appends all of a device's batch, or none of it. */
export function recordBatch(
  context: Context,
  matchId: string,
  batch: DeviceBatch,
): Promise<Acknowledgement> {
  const { userId, deviceId } = batch;
  const isConfirming = batch.events.some((event) => event.type === 'confirm');
  const canResetScore = batch.events.some(({ type }) => type === 'undo' || type === 'setScore');

  return runInTransaction(context, async (context) => {
    // Rallies in a match that has started take no tournament lock, so courts do not block each other.
    const { tournamentId, status } = await getMatch(context, matchId);
    const isStarting = status === 'scheduled';
    const loadTournament =
      isStarting || isConfirming || canResetScore ? lockTournament : getVisibleTournament;
    const tournament = await loadTournament(context, userId, tournamentId);
    const match = await lockMatch(context, matchId);
    const log = await queries.findLoggedEvents(context.db, matchId);

    // A resend succeeds even after a takeover, or its sender would report saved events as refused.
    const newEvents = findNewEvents(log, batch);
    if (newEvents.length === 0) return { lastSequence: log.length, match };

    const scoringDeviceId = await requireScorer(context, userId, matchId);
    requireNotEnded(tournament);
    requireNotWalkover(match);
    requireSameMatch(match, batch);
    if (scoringDeviceId !== null && scoringDeviceId !== deviceId) {
      throw new ConflictError('scored_elsewhere', 'Another phone is scoring this match.');
    }
    requireNextSequence(log, batch.firstSequence + batch.events.length - newEvents.length);

    const state = replayNewEvents(match, log, newEvents);
    const savedMatch = await appendEvents(
      context,
      applyMatchState(match, state, context.clock.now()),
      { userId, deviceId, previousSequence: log.length, events: newEvents },
    );
    // A match at 0–0 is free for any device, so an undone tap on the wrong match blocks nobody.
    const nextDeviceId = savedMatch.status === 'scheduled' ? null : deviceId;
    if (nextDeviceId !== scoringDeviceId)
      await queries.updateScoringDevice(context.db, matchId, nextDeviceId);
    await recordEventHistory(context, userId, savedMatch, newEvents);
    if (tournament.status !== 'live') await setTournamentStatus(context, tournamentId, 'live');
    // A match that is back at 0–0 is subject again to the absences recorded while it had a score.
    const isReset = match.status !== 'scheduled' && savedMatch.status === 'scheduled';
    if (isConfirming || isReset) await reconcileDraw(context, match.categoryId);
    // A match that starts without being called makes its players unavailable to the court queue.
    if (isConfirming || isReset || (isStarting && !match.calledAt))
      await callNextMatches(context, tournamentId);
    return { lastSequence: log.length + newEvents.length, match: savedMatch };
  });
}

/** Makes `deviceId` the match's only writer. The live event tells the previous device. */
export function takeOverMatch(
  context: Context,
  userId: string,
  matchId: string,
  deviceId: string,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const match = await lockMatch(context, matchId);
    const scoringDeviceId = await requireScorer(context, userId, matchId);
    requireNotEnded(await getVisibleTournament(context, userId, match.tournamentId));
    if (scoringDeviceId === deviceId) return;
    await queries.updateScoringDevice(context.db, matchId, deviceId);
    await saveAndPublishMatch(context, match);
    await recordMatchHistory(context, userId, match, { summary: 'scoring taken over' });
  });
}
