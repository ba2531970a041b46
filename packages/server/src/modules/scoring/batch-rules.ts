import { isDeepStrictEqual } from 'node:util';
import {
  applyScoringEvent,
  findEventProblem,
  isSameScoring,
  replayScoringEvents,
  type DeviceEvent,
  type MatchState,
} from '@shuttle-adda/domain';
import { ConflictError } from '../../http/errors';
import type { Match } from '../matches/matches.schemas';
import type { LoggedEvent } from './match-log.queries';
import type { BatchHeader } from './scoring.schemas';

export interface DeviceBatch extends BatchHeader {
  userId: string;
  firstSequence: number;
  events: DeviceEvent[];
}

/** The events of `batch` from the first one that its sender has not already put in `log`. */
export function findNewEvents(log: LoggedEvent[], batch: DeviceBatch): DeviceEvent[] {
  const { userId, deviceId } = batch;
  const firstNewIndex = batch.events.findIndex(
    (event, index) =>
      !isDeepStrictEqual(log[batch.firstSequence - 1 + index], { event, userId, deviceId }),
  );
  return firstNewIndex === -1 ? [] : batch.events.slice(firstNewIndex);
}

export function requireNotWalkover(match: Match): void {
  if (match.status === 'walkover') {
    throw new ConflictError('walkover', 'This match was decided by a walkover.');
  }
}

export function requireSameMatch(match: Match, header: BatchHeader): void {
  if (match.entryA !== header.entryAId || match.entryB !== header.entryBId) {
    throw new ConflictError('entries_changed', 'The draw changed who plays in this match.');
  }
  if (!isSameScoring(match.scoring, header.scoring)) {
    throw new ConflictError('scoring_changed', "The organiser changed this round's scoring.");
  }
}

export function requireNextSequence(log: LoggedEvent[], sequence: number): void {
  const expectedSequence = log.length + 1;
  if (sequence !== expectedSequence) {
    throw new ConflictError(
      'unexpected_sequence',
      `This phone's score is out of step with the official one, which continues at step ${expectedSequence}.`,
      { details: { expectedSequence } },
    );
  }
}

/** The state after `newEvents`. Throws if the rules refuse one of them. */
export function replayNewEvents(
  { scoring }: Match,
  log: LoggedEvent[],
  newEvents: DeviceEvent[],
): MatchState {
  const loggedEvents = log.map(({ event }) => event);
  let state = replayScoringEvents(scoring, loggedEvents);
  for (const event of newEvents) {
    const problem = findEventProblem(scoring, state, event);
    if (problem !== null) throw new ConflictError('event_refused', problem);
    state = applyScoringEvent(scoring, state, event);
  }
  return state;
}
