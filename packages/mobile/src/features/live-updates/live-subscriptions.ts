import {
  focusManager,
  hashKey,
  onlineManager,
  type Query,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { API_URL } from '@/api/config';
import { ApiError } from '@/api/errors';
import { queryClient } from '@/api/query-client';
import type { LiveEvent } from '@/api/schema';
import { getFetchAgeMs } from './fetch-age';
import { LiveConnection } from './live-connection';

/** A module-level function that writes an event into the query cache. */
export type LiveEventHandler = (event: LiveEvent, tournamentId: string) => void;

interface Channel {
  connection: LiveConnection;
  /** A handler outlives its subscriber, so that a screen that mounts again has missed no event. */
  handlers: Set<LiveEventHandler>;
  subscriberCount: number;
}

const REFETCH_RETRY_DELAY_MS = 15_000;
const MAX_REPLAY_DURATION_MS = 10_000;

const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
const channels = new Map<string, Channel>();
const useConnectedStore = create<Record<string, boolean>>(() => ({}));

/** The prefix of every query key that holds a tournament's data. They catch up on each connect. */
export function getTournamentKey(tournamentId: string): string[] {
  return ['tournaments', tournamentId];
}

function openChannel(tournamentId: string): Channel {
  const handlers = new Set<LiveEventHandler>();
  const url = `${API_URL.replace(/^http/, 'ws')}/live?tournamentId=${encodeURIComponent(tournamentId)}`;
  const connection = new LiveConnection(url, {
    onEvent: (event) => handlers.forEach((handler) => handler(event, tournamentId)),
    onOpen: (isReconnection) => {
      useConnectedStore.setState({ [tournamentId]: true });
      const queryKey = getTournamentKey(tournamentId);
      void (isReconnection ? refetchFromNow(queryKey) : replayOrRefetch(connection, queryKey));
    },
    onClose: () => useConnectedStore.setState({ [tournamentId]: false }),
  });
  return { connection, handlers, subscriberCount: 0 };
}

function hasTransientError({ state: { error } }: Query): boolean {
  return error !== null && !(error instanceof ApiError && error.status < 500);
}

/** No later event replaces a failed refetch, and nobody pulls to refresh a hall display. */
function scheduleRetry(queryKey: QueryKey): void {
  const queryHash = hashKey(queryKey);
  clearTimeout(retryTimers.get(queryHash));
  const timer = setTimeout(() => {
    retryTimers.delete(queryHash);
    void refetchFromNow(queryKey, true);
  }, REFETCH_RETRY_DELAY_MS);
  retryTimers.set(queryHash, timer);
}

function retryFailedQueries(filters: QueryFilters): void {
  const failedQueries = queryClient
    .getQueryCache()
    .findAll({ ...filters, type: 'active', predicate: hasTransientError });
  for (const query of failedQueries) scheduleRetry(query.queryKey);
}

/**
 * Refetches with requests that start after this call; a first fetch in progress may be older. A
 * query that fails is retried for as long as a screen shows it.
 */
export async function refetchFromNow(queryKey: QueryKey, exact = false): Promise<void> {
  const filters = { queryKey, exact };
  const hasFirstFetch =
    queryClient.isFetching({ ...filters, predicate: ({ state }) => state.data === undefined }) > 0;
  await queryClient.invalidateQueries(filters);
  if (hasFirstFetch) await queryClient.invalidateQueries(filters);
  retryFailedQueries(filters);
}

/** Resolves when the fetches in progress under `queryKey` have settled. It starts no request. */
export function waitForFetches(queryKey: QueryKey): Promise<void> {
  return queryClient.refetchQueries(
    { queryKey, fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
}

/**
 * A screen fetches while its socket is still opening. The server replays the events of that short
 * gap, which saves fetching everything a second time.
 */
async function replayOrRefetch(connection: LiveConnection, queryKey: QueryKey): Promise<void> {
  const fetchAgeMs = getFetchAgeMs(queryKey);
  if (fetchAgeMs > MAX_REPLAY_DURATION_MS) return refetchFromNow(queryKey);
  connection.requestReplay(fetchAgeMs);
  await queryClient.invalidateQueries({ queryKey, type: 'inactive', refetchType: 'none' });
  await waitForFetches(queryKey);
  retryFailedQueries({ queryKey });
}

function subscribe(tournamentId: string, handler: LiveEventHandler): () => void {
  const channel = channels.get(tournamentId) ?? openChannel(tournamentId);
  channels.set(tournamentId, channel);
  channel.handlers.add(handler);
  channel.subscriberCount++;
  return () => {
    channel.subscriberCount--;
    if (channel.subscriberCount > 0) return;
    channel.connection.close();
    channels.delete(tournamentId);
    useConnectedStore.setState({ [tournamentId]: false });
  };
}

function checkConnections(isAvailable: boolean): void {
  if (isAvailable) channels.forEach(({ connection }) => connection.checkNow());
}
onlineManager.subscribe(checkConnections);
focusManager.subscribe(checkConnections);

/** Calls `handler` once per event, over one socket per tournament. Null subscribes to nothing. */
export function useLiveEvents(tournamentId: string | null, handler: LiveEventHandler): void {
  useEffect(
    () => (tournamentId ? subscribe(tournamentId, handler) : undefined),
    [tournamentId, handler],
  );
}

export function useIsLiveConnected(tournamentId: string): boolean {
  return useConnectedStore((state) => state[tournamentId] ?? false);
}

/** For a query outside `getTournamentKey`, which may have missed events while the socket was down. */
export function useRefetchOnConnect(tournamentId: string | null, queryKey: QueryKey): void {
  const isConnected = useIsLiveConnected(tournamentId ?? '');
  const refetchQuery = useEffectEvent(() => void refetchFromNow(queryKey));
  useEffect(() => {
    if (isConnected) refetchQuery();
  }, [isConnected]);
}
