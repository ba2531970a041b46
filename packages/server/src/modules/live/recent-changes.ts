import { getChangeKey, type LiveChange } from './live.schemas';

const RETENTION_MS = 20_000;

/** The latest change of each record that this process received. Times are `performance.now()`. */
export class RecentChanges {
  /** Ordered by `receivedAtMs`. */
  private readonly items = new Map<string, { change: LiveChange; receivedAtMs: number }>();
  private listeningSinceMs = Infinity;

  /** Call this whenever listening starts or resumes; earlier changes may have been missed. */
  markListeningStart(nowMs: number): void {
    this.listeningSinceMs = nowMs;
  }

  addChange(change: LiveChange, nowMs: number): void {
    const changeKey = getChangeKey(change);
    this.items.delete(changeKey);
    this.items.set(changeKey, { change, receivedAtMs: nowMs });
    for (const [key, { receivedAtMs }] of this.items) {
      if (receivedAtMs >= nowMs - RETENTION_MS) break;
      this.items.delete(key);
    }
  }

  /** Null if the changes since `sinceMs` are not all known. */
  listChanges(tournamentId: string, sinceMs: number, nowMs: number): LiveChange[] | null {
    if (sinceMs < Math.max(this.listeningSinceMs, nowMs - RETENTION_MS)) return null;
    return [...this.items.values()]
      .filter((item) => item.receivedAtMs >= sinceMs && item.change.tournamentId === tournamentId)
      .map(({ change }) => change);
  }
}
