import { replayQueuedMatch, type QueuedMatch } from './queued-match';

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

/** Null unless `json` holds a record that can be replayed. */
function parseQueuedMatch(json: string): QueuedMatch | null {
  try {
    const match = JSON.parse(json) as QueuedMatch;
    replayQueuedMatch(match);
    return match;
  } catch {
    return null;
  }
}

/**
 * Resolves with null if the record is absent or has expired by `nowMs`. A corrupt record is moved
 * to another key, where scoring its match again cannot overwrite it, and then rejects.
 */
async function loadQueuedMatch(
  storage: QueueStorage,
  key: string,
  nowMs: number,
): Promise<QueuedMatch | null> {
  const json = await storage.getItem(key);
  if (json === null) return null;
  const match = parseQueuedMatch(json);
  if (!match) {
    await storage.setItem(`corrupt/${key}/${nowMs}`, json);
    await storage.removeItem(key);
    throw new Error(`the record at key ${key} is corrupt`);
  }
  const isExpired =
    match.pendingEvents.length === 0 && nowMs - match.updatedAtMs > SYNCED_RETENTION_MS;
  if (isExpired) await storage.removeItem(key);
  return isExpired ? null : match;
}

export interface StoredQueue {
  matches: ReadonlyMap<string, QueuedMatch>;
  /** At least one record could not be read, so `matches` may lack unsent events. */
  hasLoadFailed: boolean;
}

/** Reads the records of `userId`. It never rejects, because scoring must go on without them. */
export async function loadQueuedMatches(
  storage: QueueStorage,
  userId: string,
  nowMs: number,
): Promise<StoredQueue> {
  const allKeys = await storage.getAllKeys().catch(() => null);
  const keys = allKeys?.filter((key) => key.startsWith(getKeyPrefix(userId))) ?? [];
  const results = await Promise.allSettled(keys.map((key) => loadQueuedMatch(storage, key, nowMs)));
  const matches = results.flatMap((result) =>
    result.status === 'fulfilled' && result.value ? [result.value] : [],
  );
  return {
    matches: new Map(matches.map((match) => [match.matchId, match])),
    hasLoadFailed: allKeys === null || results.some(({ status }) => status === 'rejected'),
  };
}
