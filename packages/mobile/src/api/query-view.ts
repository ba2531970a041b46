import { isAccessRefusal } from './errors';

/** The part of a query's result that decides which state a screen shows. */
export interface QueryView<Data> {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

/** One view of several queries, which has data once all of them do. */
export function combineQueries<Data extends Record<string, unknown>>(queries: {
  [Name in keyof Data]: QueryView<Data[Name]>;
}): QueryView<Data> {
  const entries = Object.entries<QueryView<unknown>>(queries);
  const views = entries.map(([, view]) => view);
  const hasAllData = views.every((view) => view.data !== undefined);
  return {
    data: hasAllData
      ? (Object.fromEntries(entries.map(([name, view]) => [name, view.data])) as Data)
      : undefined,
    error: views.find((view) => view.error)?.error ?? null,
    isPaused: views.some((view) => view.isPaused),
    refetch: () => Promise.all(views.map((view) => view.refetch())),
  };
}

/** Cached data is shown whenever there is some, unless the server has since refused access to it. */
export function hasUsableData<Query extends QueryView<unknown>>(
  query: Query,
): query is Query & { data: Exclude<Query['data'], undefined> } {
  return query.data !== undefined && !isAccessRefusal(query.error);
}
