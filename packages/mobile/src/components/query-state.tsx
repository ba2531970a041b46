import type { ReactElement, ReactNode } from 'react';
import { NetworkError } from '@/api/errors';
import { hasUsableData, type QueryView } from '@/api/query-view';
import { ErrorState } from './error-state';
import { CardsSkeleton } from './skeleton';

interface MissingDataStateProps<Data> {
  query: QueryView<Data>;
  skeleton?: ReactElement;
}

/** The loading, offline or error state, for a screen whose frame itself depends on the data. */
export function MissingDataState({
  query,
  skeleton = <CardsSkeleton />,
}: MissingDataStateProps<unknown>): ReactElement {
  const error = query.isPaused ? new NetworkError() : query.error;
  return error ? <ErrorState error={error} onRetry={() => void query.refetch()} /> : skeleton;
}

export function QueryState<Data>({
  query,
  skeleton,
  children,
}: MissingDataStateProps<Data> & { children: (data: Data) => ReactNode }): ReactNode {
  return hasUsableData(query) ? (
    children(query.data)
  ) : (
    <MissingDataState query={query} skeleton={skeleton} />
  );
}
