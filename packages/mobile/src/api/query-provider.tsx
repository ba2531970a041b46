import { focusManager, type Query } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import './connectivity';
import { isAccessRefusal } from './errors';
import { CACHE_LIFETIME_MS, queryClient } from './query-client';
import { flushPendingWrite, queryPersister } from './query-persister';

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

/** The system can end an app in the background without notice. */
function flushInBackground(isFocused: boolean): void {
  if (!isFocused) flushPendingWrite();
}

export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  useEffect(() => focusManager.subscribe(flushInBackground), []);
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
