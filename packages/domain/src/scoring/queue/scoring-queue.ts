import { findEventProblem } from '../event-problems';
import {
  loadQueuedMatches,
  writeQueuedMatch,
  type QueueStorage,
  type StoredQueue,
} from './queue-storage';
import { sendBatch, type QueueTransport } from './queue-transport';
import {
  acknowledgeBatch,
  isAwaitingSync,
  replayQueuedMatch,
  selectCurrentMatch,
  startBatch,
  type DeviceEvent,
  type MatchLog,
  type QueuedMatch,
} from './queued-match';

export interface ScoringQueueOptions {
  userId: string;
  deviceId: string;
  storage: QueueStorage;
  transport: QueueTransport;
  getNowMs: () => number;
}

export interface QueueSnapshot extends StoredQueue {
  /** The last attempt to send got no answer from the server. */
  hasSendFailed: boolean;
  /** The last write to storage failed, so unsent events would not survive a restart. */
  hasStorageFailed: boolean;
}

/** One account's scoring events on one device. The owner decides when to call `sync`. */
export class ScoringQueue {
  private snapshot: QueueSnapshot;
  private readonly listeners = new Set<() => void>();
  private lastWrite = Promise.resolve();
  private activeSync: Promise<void> | null = null;

  private constructor(
    private readonly options: ScoringQueueOptions,
    storedQueue: StoredQueue,
  ) {
    this.snapshot = { ...storedQueue, hasSendFailed: false, hasStorageFailed: false };
  }

  static async open(options: ScoringQueueOptions): Promise<ScoringQueue> {
    const { storage, userId, getNowMs } = options;
    return new ScoringQueue(options, await loadQueuedMatches(storage, userId, getNowMs()));
  }

  readonly getSnapshot = (): QueueSnapshot => this.snapshot;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Appends `event` and notifies listeners synchronously. Returns the reason if it cannot. */
  recordEvent(serverLog: MatchLog, event: DeviceEvent): string | null {
    const match = selectCurrentMatch(this.snapshot.matches.get(serverLog.matchId), serverLog);
    const problem =
      match.refusalMessage ?? findEventProblem(match.scoring, replayQueuedMatch(match), event);
    if (problem !== null) return problem;
    this.saveMatch(match.matchId, { ...match, pendingEvents: [...match.pendingEvents, event] });
    return null;
  }

  retryRefusedEvents(matchId: string): void {
    this.updateMatch(matchId, (match) => ({ ...match, refusalMessage: null }));
  }

  discardRefusedEvents(matchId: string): void {
    if (this.snapshot.matches.get(matchId)?.refusalMessage) this.saveMatch(matchId, undefined);
  }

  /** For sign-out: deletes the records that only repeat what the server has. */
  removeSyncedMatches(): void {
    for (const { matchId, pendingEvents } of this.snapshot.matches.values()) {
      if (pendingEvents.length === 0) this.saveMatch(matchId, undefined);
    }
  }

  /** Resolves when every change so far has been written to storage. */
  waitForStorage(): Promise<void> {
    return this.lastWrite;
  }

  /** Sends pending events, one batch at a time, until none is left or the rest have failed. */
  sync(): Promise<void> {
    this.activeSync ??= this.sendPendingEvents().finally(() => {
      this.activeSync = null;
    });
    return this.activeSync;
  }

  private async sendPendingEvents(): Promise<void> {
    const failedMatchIds = new Set<string>();
    const findNextMatch = (): QueuedMatch | undefined =>
      [...this.snapshot.matches.values()].find(
        (match) => isAwaitingSync(match) && !failedMatchIds.has(match.matchId),
      );

    for (let match = findNextMatch(); match; match = findNextMatch()) {
      const isAnswered = await this.sendNextBatch(startBatch(match));
      if (!isAnswered) failedMatchIds.add(match.matchId);
      this.updateSnapshot({ hasSendFailed: failedMatchIds.size > 0 });
    }
  }

  private async sendNextBatch(match: QueuedMatch): Promise<boolean> {
    this.saveMatch(match.matchId, match);
    await this.lastWrite;
    const result = await sendBatch(this.options.transport, this.options.deviceId, match);
    if (result.type === 'accepted') this.updateMatch(match.matchId, acknowledgeBatch);
    if (result.type === 'refused') {
      this.updateMatch(match.matchId, (latest) => ({ ...latest, refusalMessage: result.message }));
    }
    return result.type !== 'failed';
  }

  private updateMatch(matchId: string, update: (match: QueuedMatch) => QueuedMatch): void {
    const match = this.snapshot.matches.get(matchId);
    if (match) this.saveMatch(matchId, update(match));
  }

  private saveMatch(matchId: string, match: QueuedMatch | undefined): void {
    const { storage, userId, getNowMs } = this.options;
    const matches = new Map(this.snapshot.matches);
    if (match) matches.set(matchId, { ...match, updatedAtMs: getNowMs() });
    else matches.delete(matchId);

    // A full disk must not stop the match: sending is then the only way to keep the events.
    this.lastWrite = this.lastWrite
      .then(() => writeQueuedMatch(storage, userId, matchId, matches.get(matchId)))
      .then(
        () => this.updateSnapshot({ hasStorageFailed: false }),
        () => this.updateSnapshot({ hasStorageFailed: true }),
      );
    this.updateSnapshot({ matches });
  }

  private updateSnapshot(changes: Partial<QueueSnapshot>): void {
    this.snapshot = { ...this.snapshot, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}
