import type { Query } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import type { ReactElement, ReactNode } from 'react';
import './connectivity';
import { isAccessRefusal } from './errors';
import { CACHE_LIFETIME_MS, queryClient, queryPersister } from './query-client';

/** A query whose refetch failed still has data, which is what an offline start needs. */
function shouldPersistQuery({ state, meta }: Query): boolean {
  // `maxAge` applies to the cache as a whole, which every write renews.
  const isRecent = Date.now() - state.dataUpdatedAt < CACHE_LIFETIME_MS;
  return (
    state.data !== undefined && isRecent && !meta?.isTransient && !isAccessRefusal(state.error)
  );
}

const persistOptions = {
  persister: queryPersister,
  maxAge: CACHE_LIFETIME_MS,
  // Cached reads can be fetched again, so a new release discards them instead of migrating them.
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    shouldDehydrateQuery: shouldPersistQuery,
    shouldDehydrateMutation: () => false,
  },
};

export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={() => void queryClient.invalidateQueries()}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
