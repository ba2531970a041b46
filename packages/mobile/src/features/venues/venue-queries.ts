import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, getResponseBody } from '@/api/client';
import { usePagedQuery, type PagedQuery } from '@/api/paging';
import type { Venue } from '@/api/schema';

export const venueKeys = {
  all: ['venues'],
  lists: ['venues', 'list'],
  own: ['venues', 'list', 'own'],
  detail: (id: string) => ['venues', 'detail', id],
};

export function useVenue(id: string): UseQueryResult<Venue> {
  return useQuery({
    queryKey: venueKeys.detail(id),
    queryFn: () => getResponseBody(api.GET('/venues/{id}', { params: { path: { id } } })),
  });
}

export function useOwnVenues(): PagedQuery<Venue> {
  return usePagedQuery({
    queryKey: venueKeys.own,
    fetchPage: (cursor) =>
      getResponseBody(api.GET('/me/venues', { params: { query: { cursor } } })),
  });
}
