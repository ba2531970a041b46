import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import { serializeCache } from './cache-serializer';

const STORAGE_KEY = 'query-cache';

/** A write serializes the whole cache, which stalls a cheap phone, and every rally changes it. */
export const CACHE_WRITE_DELAY_MS = 30_000;

let pendingWrite: { client: PersistedClient; timer: ReturnType<typeof setTimeout> } | null = null;

function cancelPendingWrite(): void {
  clearTimeout(pendingWrite?.timer);
  pendingWrite = null;
}

function removeClient(): Promise<void> {
  cancelPendingWrite();
  return AsyncStorage.removeItem(STORAGE_KEY);
}

export function flushPendingWrite(): void {
  if (!pendingWrite) return;
  const json = serializeCache(pendingWrite.client);
  cancelPendingWrite();
  // When the storage is full, the unsent scores need the space more.
  AsyncStorage.setItem(STORAGE_KEY, json).catch(removeClient);
}

/** TanStack's own persister has a throttle that cannot be flushed. */
export const queryPersister: Persister = {
  persistClient(client) {
    const timer = pendingWrite?.timer ?? setTimeout(flushPendingWrite, CACHE_WRITE_DELAY_MS);
    pendingWrite = { client, timer };
  },
  async restoreClient() {
    const json = await AsyncStorage.getItem(STORAGE_KEY);
    return json ? JSON.parse(json) : undefined;
  },
  removeClient,
};
