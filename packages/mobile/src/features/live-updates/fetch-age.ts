import type { Query, QueryKey } from '@tanstack/react-query';
import { queryClient } from '@/api/query-client';

// `dataUpdatedAt` is the end of a fetch, and a response can miss any change after its start.
const fetchStartTimes = new WeakMap<Query, number>();

queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated') return;
  if (event.action.type === 'fetch') fetchStartTimes.set(event.query, Date.now());
  if (event.action.type === 'error') fetchStartTimes.delete(event.query);
});

/**
 * The time since the oldest fetch of the active queries under `queryKey` started. It is Infinity if
 * one of them has failed, or has only data that was restored from storage.
 */
export function getFetchAgeMs(queryKey: QueryKey): number {
  const queries = queryClient.getQueryCache().findAll({ queryKey, type: 'active' });
  const agesMs = queries.map((query) => Date.now() - (fetchStartTimes.get(query) ?? -Infinity));
  return Math.max(0, ...agesMs);
}
