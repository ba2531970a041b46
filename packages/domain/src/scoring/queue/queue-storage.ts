import type { QueuedMatch } from './queued-match';

const FORMAT_VERSION = 1;
/** A fully acknowledged record only guards against a stale cache, so it can expire. */
const SYNCED_RETENTION_MS = 3 * 24 * 60 * 60 * 1000;

/** The part of AsyncStorage that the queue uses. */
export interface QueueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

function getKeyPrefix(userId: string): string {
  return `scoring-queue/v${FORMAT_VERSION}/${userId}/`;
}

/** One key per match keeps the write after each rally small. */
export function writeQueuedMatch(
  storage: QueueStorage,
  userId: string,
  matchId: string,
  match: QueuedMatch | undefined,
): Promise<void> {
  const key = getKeyPrefix(userId) + matchId;
  return match ? storage.setItem(key, JSON.stringify(match)) : storage.removeItem(key);
}

/** Reads the records of `userId`, and deletes those that have expired by `nowMs`. */
export async function loadQueuedMatches(
  storage: QueueStorage,
  userId: string,
  nowMs: number,
): Promise<Map<string, QueuedMatch>> {
  const matches = new Map<string, QueuedMatch>();
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(getKeyPrefix(userId)));
  for (const key of keys) {
    const json = await storage.getItem(key);
    if (json === null) continue;
    const match = JSON.parse(json) as QueuedMatch;
    const isExpired =
      match.pendingEvents.length === 0 && nowMs - match.updatedAtMs > SYNCED_RETENTION_MS;
    if (isExpired) await storage.removeItem(key);
    else matches.set(match.matchId, match);
  }
  return matches;
}
