import { useSyncExternalStore } from 'react';

interface PersistedStore {
  persist: { hasHydrated(): boolean; onFinishHydration(listener: () => void): () => void };
}

/** Whether a persisted zustand store has been read from the device. */
export function useIsHydrated({ persist }: PersistedStore): boolean {
  return useSyncExternalStore(persist.onFinishHydration, persist.hasHydrated);
}
