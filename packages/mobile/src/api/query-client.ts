import { DAY_MS } from '@shuttle-adda/domain';
import { MutationCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { showErrorToast } from '@/platform/toast';
import { ApiError, getErrorMessage, isSignInRequired } from './errors';
import { openSignIn } from './sign-in-guard';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isTransient` keeps a query, and its key, out of the device's storage. */
    queryMeta: { isTransient?: boolean };
    mutationMeta: {
      /** Key prefixes to refetch afterwards. A refusal often means that they were stale too. */
      invalidates?: QueryKey[];
      /** The screen shows the failure itself, instead of a toast. */
      showsOwnError?: boolean;
    };
  }
}

export const CACHE_LIFETIME_MS = 7 * DAY_MS;
const MAX_READ_RETRIES = 2;

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: CACHE_LIFETIME_MS,
      staleTime: 2000,
      networkMode: 'offlineFirst',
      retry: (failureCount, error) =>
        failureCount < MAX_READ_RETRIES && !(error instanceof ApiError && error.status < 500),
    },
    // A write fails at once when offline; it is never queued or retried behind the user's back.
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onError(error, _variables, _result, { meta }) {
      if (isSignInRequired(error)) openSignIn();
      else if (!meta?.showsOwnError) showErrorToast(getErrorMessage(error));
    },
    onSettled(_data, _error, _variables, _result, { meta }) {
      for (const queryKey of meta?.invalidates ?? [])
        void queryClient.invalidateQueries({ queryKey });
    },
  }),
});
