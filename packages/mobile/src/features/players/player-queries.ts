import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, getResponseBody } from '@/api/client';
import { usePagedQuery, type PagedQuery } from '@/api/paging';
import type { Award, PlayerPage } from '@/api/schema';

export function usePlayerPage(id: string): UseQueryResult<PlayerPage> {
  return useQuery({
    queryKey: ['players', id, 'page'],
    queryFn: () => getResponseBody(api.GET('/players/{id}', { params: { path: { id } } })),
  });
}

export function useAwards(id: string): PagedQuery<Award> {
  return usePagedQuery({
    queryKey: ['players', id, 'awards'],
    fetchPage: (cursor) =>
      getResponseBody(
        api.GET('/players/{id}/awards', { params: { path: { id }, query: { cursor } } }),
      ),
  });
}
