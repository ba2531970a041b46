import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, getResponseBody } from './client';
import type { Account } from './schema';
import { ACCOUNT_QUERY_KEY } from './session';
import { useIsSignedIn } from './session-store';

export function useAccountQuery(): UseQueryResult<Account> {
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: () => getResponseBody(api.GET('/me')),
    enabled: useIsSignedIn(),
    staleTime: 60_000,
  });
}

/** Null for a guest, and until the account has loaded. */
export function useAccount(): Account | null {
  const { data } = useAccountQuery();
  return useIsSignedIn() ? (data ?? null) : null;
}
