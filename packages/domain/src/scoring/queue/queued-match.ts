import { MAX_BATCH_EVENTS, type ConfirmEvent, type PlayEvent, type ScoringEvent } from '../events';
import { replayScoringEvents, type MatchState } from '../replay';
import type { Scoring, Side } from '../types';

export type DeviceEvent = PlayEvent | ConfirmEvent;

/** Everything that a device needs to score a match without a connection. */
export interface MatchLog {
  matchId: string;
  entryAId: string;
  entryBId: string;
  scoring: Scoring;
  title: string;
  playerNames: Record<Side, string[]>;
  /** The events that the server has acknowledged. */
  events: ScoringEvent[];
}

export interface QueuedMatch extends MatchLog {
  pendingEvents: DeviceEvent[];
  /**
   * How many pending events were sent without an answer. A retry sends exactly these again, so a
   * refusal always means that none of the pending events reached the server's log.
   */
  sentEventCount: number;
  /** The server's reason for refusing the pending events, which are kept until discarded. */
  refusalMessage: string | null;
  updatedAtMs: number;
}

/** The device's own record while it is ahead of `serverLog`, which may come from a stale cache. */
export function selectCurrentMatch(
  queuedMatch: QueuedMatch | undefined,
  serverLog: MatchLog,
): QueuedMatch {
  const isDeviceAhead =
    queuedMatch &&
    (queuedMatch.pendingEvents.length > 0 || queuedMatch.events.length > serverLog.events.length);
  if (isDeviceAhead) return queuedMatch;
  return {
    ...serverLog,
    pendingEvents: [],
    sentEventCount: 0,
    refusalMessage: null,
    updatedAtMs: 0,
  };
}

export function replayQueuedMatch(match: QueuedMatch): MatchState {
  return replayScoringEvents(match.scoring, [...match.events, ...match.pendingEvents]);
}

export function isAwaitingSync(match: QueuedMatch): boolean {
  return match.pendingEvents.length > 0 && match.refusalMessage === null;
}

/** Fixes the next batch. A confirmation has its own route, so it is a batch by itself. */
export function startBatch(match: QueuedMatch): QueuedMatch {
  if (match.sentEventCount > 0) return match;
  const playEventCount = match.pendingEvents.filter((event) => event.type !== 'confirm').length;
  const sentEventCount = playEventCount === 0 ? 1 : Math.min(playEventCount, MAX_BATCH_EVENTS);
  return { ...match, sentEventCount };
}

export function acknowledgeBatch(match: QueuedMatch): QueuedMatch {
  return {
    ...match,
    events: [...match.events, ...match.pendingEvents.slice(0, match.sentEventCount)],
    pendingEvents: match.pendingEvents.slice(match.sentEventCount),
    sentEventCount: 0,
  };
}
