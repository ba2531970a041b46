import { queryClient } from './query-client';
import { queryPersister } from './query-persister';
import type { Session } from './schema';
import { useSessionStore } from './session-store';

export const ACCOUNT_QUERY_KEY = ['account'];

async function clearCachedReads(): Promise<void> {
  void queryClient.resetQueries();
  await queryPersister.removeClient();
}

/** Open screens keep their data while they refetch, unless it was another user's. */
export function startSession({ token, account }: Session): void {
  const { cachedUserId } = useSessionStore.getState();
  useSessionStore.setState({ session: { token, userId: account.id }, cachedUserId: account.id });
  if (cachedUserId && cachedUserId !== account.id) void clearCachedReads();
  else void queryClient.invalidateQueries();
  queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
}

/** Forgets the token and everything that was read with it. */
export function endSession(): Promise<void> {
  useSessionStore.setState({ session: null, cachedUserId: null });
  return clearCachedReads();
}

/** The server refused `token`. Open screens stay as they are, so that form input survives. */
export function expireSession(token: string): void {
  if (useSessionStore.getState().session?.token !== token) return;
  useSessionStore.setState({ session: null });
  queryClient.removeQueries({ type: 'inactive' });
  void queryClient.invalidateQueries();
}
