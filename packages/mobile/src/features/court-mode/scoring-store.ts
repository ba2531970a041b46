import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  replayQueuedMatch,
  ScoringQueue,
  selectCurrentMatch,
  type MatchLog,
  type MatchState,
  type QueueSnapshot,
} from '@shuttle-adda/domain';
import { create } from 'zustand';
import { getDeviceId } from './device-id';
import { createQueueTransport } from './queue-transport';

interface ScoringState extends QueueSnapshot {
  /** Null for a guest, and while the stored events are being read. */
  queue: ScoringQueue | null;
}

/** The open queue and its latest snapshot, for components to select from. */
export const useScoringStore = create<ScoringState>(() => ({
  queue: null,
  matches: new Map(),
  hasLoadFailed: false,
  hasSendFailed: false,
  hasStorageFailed: false,
}));

/** Opens the queue of `userId` in the store, and returns the function that closes it. */
export function openScoringQueue(userId: string): () => void {
  let isClosed = false;
  void ScoringQueue.open({
    userId,
    deviceId: getDeviceId(),
    storage: AsyncStorage,
    transport: createQueueTransport(userId),
    getNowMs: Date.now,
  }).then((queue) => {
    const publishSnapshot = (): void => {
      if (!isClosed) useScoringStore.setState({ queue, ...queue.getSnapshot() });
    };
    queue.subscribe(publishSnapshot);
    publishSnapshot();
  });
  return () => {
    isClosed = true;
    useScoringStore.getState().queue?.removeSyncedMatches();
    useScoringStore.setState(useScoringStore.getInitialState());
  };
}

// Every subscriber selects on every store change, so each version of a log is replayed only once.
const replayedStates = new WeakMap<MatchLog, MatchState>();

/** The state of the match with this device's unsent events applied. */
export function getMatchState(log: MatchLog, store = useScoringStore.getState()): MatchState {
  const queuedMatch = store.matches.get(log.matchId);
  const currentMatch = selectCurrentMatch(queuedMatch, log);
  const cacheKey = currentMatch === queuedMatch ? queuedMatch : log;
  const state = replayedStates.get(cacheKey) ?? replayQueuedMatch(currentMatch);
  replayedStates.set(cacheKey, state);
  return state;
}

/** Re-renders only when the result of `select` changes. */
export function useMatchState<Selection>(
  log: MatchLog,
  select: (state: MatchState) => Selection,
): Selection {
  return useScoringStore((store) => select(getMatchState(log, store)));
}

export function countPendingEvents({ matches }: QueueSnapshot, matchId: string): number {
  return matches.get(matchId)?.pendingEvents.length ?? 0;
}
