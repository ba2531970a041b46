import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, getResponseBody } from '@/api/client';
import { usePagedQuery, type PagedQuery } from '@/api/paging';
import { queryClient } from '@/api/query-client';
import type {
  CategoryDraw,
  CategoryPodium,
  CategoryStandings,
  DrawEdit,
  DrawEditInput,
  DrawHistoryItem,
  DrawPreview,
  LiveEvent,
} from '@/api/schema';
import { getTournamentKey, useLiveEvents } from '@/features/live-updates/live-subscriptions';

export interface CategoryScope {
  tournamentId: string;
  categoryId: string;
}

type RecordEventType = 'draw.updated' | 'standings.updated' | 'podium.updated';
type CategoryRequest = { params: { path: { id: string } } };

const RECORD_EVENT_TYPES: LiveEvent['type'][] = [
  'draw.updated',
  'standings.updated',
  'podium.updated',
];

/** A record is cached under the type of the event that replaces it. */
function getRecordKey(
  { tournamentId, categoryId }: CategoryScope,
  type: LiveEvent['type'],
): string[] {
  return [...getTournamentKey(tournamentId), 'categories', categoryId, type];
}

function createRequest(categoryId: string): CategoryRequest {
  return { params: { path: { id: categoryId } } };
}

/** Events and responses can overtake each other, so the higher version wins. */
function keepNewerRecord<Item extends { version: number }>(queryKey: string[], record: Item): Item {
  const cachedRecord = queryClient.getQueryData<Item>(queryKey);
  return cachedRecord && cachedRecord.version > record.version ? cachedRecord : record;
}

function cacheRecord(queryKey: string[], record: { version: number }): void {
  queryClient.setQueryData(queryKey, keepNewerRecord(queryKey, record));
}

function applyRecordEvent({ type, record }: LiveEvent, tournamentId: string): void {
  if (RECORD_EVENT_TYPES.includes(type) && 'categoryId' in record) {
    cacheRecord(getRecordKey({ tournamentId, categoryId: record.categoryId }, type), record);
  }
}

function useCategoryRecord<Item extends { version: number }>(
  scope: CategoryScope,
  type: RecordEventType,
  fetchRecord: (request: CategoryRequest) => Promise<Item>,
): UseQueryResult<Item> {
  useLiveEvents(scope.tournamentId, applyRecordEvent);
  const queryKey = getRecordKey(scope, type);
  return useQuery({
    queryKey,
    queryFn: async () =>
      keepNewerRecord(queryKey, await fetchRecord(createRequest(scope.categoryId))),
  });
}

function fetchDraw(request: CategoryRequest): Promise<CategoryDraw> {
  return getResponseBody(api.GET('/categories/{id}/draw', request));
}

export function useDraw(scope: CategoryScope): UseQueryResult<CategoryDraw> {
  return useCategoryRecord(scope, 'draw.updated', fetchDraw);
}

export function useStandings(scope: CategoryScope): UseQueryResult<CategoryStandings> {
  return useCategoryRecord(scope, 'standings.updated', (request) =>
    getResponseBody(api.GET('/categories/{id}/standings', request)),
  );
}

export function usePodium(scope: CategoryScope): UseQueryResult<CategoryPodium> {
  return useCategoryRecord(scope, 'podium.updated', (request) =>
    getResponseBody(api.GET('/categories/{id}/podium', request)),
  );
}

/** Finds the tournament of a category whose id came from a link. */
export function useCategoryScope(categoryId: string): UseQueryResult<CategoryScope> {
  return useQuery({
    queryKey: ['categories', categoryId, 'scope'],
    queryFn: async () => {
      const draw = await fetchDraw(createRequest(categoryId));
      const scope = { tournamentId: draw.tournamentId, categoryId };
      cacheRecord(getRecordKey(scope, 'draw.updated'), draw);
      return scope;
    },
    staleTime: Infinity,
  });
}

/** Loads again when `drawVersion` changes, and after a refused save. */
export function useDrawPreview(
  { tournamentId, categoryId }: CategoryScope,
  edit: DrawEdit,
  drawVersion: number | undefined,
): UseQueryResult<DrawPreview> {
  return useQuery({
    queryKey: [
      ...getTournamentKey(tournamentId),
      'categories',
      categoryId,
      'preview',
      edit,
      drawVersion,
    ],
    enabled: drawVersion !== undefined,
    placeholderData: keepPreviousData,
    queryFn: () =>
      getResponseBody(
        api.POST('/categories/{id}/draw/preview', { ...createRequest(categoryId), body: { edit } }),
      ),
    gcTime: 0,
    networkMode: 'always',
    retry: false,
    meta: { isTransient: true },
  });
}

export function useEditDraw(
  scope: CategoryScope,
): UseMutationResult<CategoryDraw, Error, DrawEditInput> {
  return useMutation({
    mutationFn: (body) =>
      getResponseBody(
        api.PUT('/categories/{id}/draw', { ...createRequest(scope.categoryId), body }),
      ),
    onSuccess: (draw) => cacheRecord(getRecordKey(scope, 'draw.updated'), draw),
    meta: { invalidates: [getTournamentKey(scope.tournamentId)] },
  });
}

export function useDrawHistory(categoryId: string): PagedQuery<DrawHistoryItem> {
  return usePagedQuery({
    queryKey: ['categories', categoryId, 'history'],
    fetchPage: (cursor) =>
      getResponseBody(
        api.GET('/categories/{id}/history', {
          params: { path: { id: categoryId }, query: { cursor } },
        }),
      ),
  });
}
