import type { ReactElement, ReactNode } from 'react';
import { isAccessRefusal, NetworkError } from '@/api/errors';
import type { QueryView } from '@/api/query-view';
import { ErrorState } from './error-state';
import { CardsSkeleton } from './skeleton';

interface QueryStateProps<Data> {
  query: QueryView<Data>;
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Shows cached data whenever there is some, unless the server has since refused access to it. */
export function QueryState<Data>({
  query,
  skeleton = <CardsSkeleton />,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined && !isAccessRefusal(query.error)) return children(query.data);
  const error = query.isPaused ? new NetworkError() : query.error;
  return error ? <ErrorState error={error} onRetry={() => void query.refetch()} /> : skeleton;
}
