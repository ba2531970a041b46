import type { PersistedClient } from '@tanstack/react-query-persist-client';

/**
 * Android's AsyncStorage cannot read a value over 2 MB, and its 6 MB database also holds the
 * unsent scores. The limit counts characters, and leaves room for multi-byte scripts.
 */
export const MAX_CACHE_LENGTH = 1_000_000;

type StoredQuery = PersistedClient['clientState']['queries'][number];

// Unchanged data keeps its identity, so a rally measures only the queries that it changed.
const lengthsByData = new WeakMap<object, number>();

function measureQuery(query: StoredQuery): number {
  const data: object = Object(query.state.data);
  const length = lengthsByData.get(data) ?? JSON.stringify(query).length;
  lengthsByData.set(data, length);
  return length;
}

/** Serializes the most recently updated queries that fit in MAX_CACHE_LENGTH. */
export function serializeCache(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries: StoredQuery[] = [];
  let totalLength = 0;
  for (const query of newestFirst) {
    const length = measureQuery(query);
    if (totalLength + length > MAX_CACHE_LENGTH) continue;
    totalLength += length;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
