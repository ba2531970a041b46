import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { guestApi, getResponseBody } from '@/api/client';
import type { City } from '@/api/schema';

export function useCitySearch(text: string): UseQueryResult<City[]> {
  return useQuery({
    queryKey: ['cities', text],
    queryFn: () => getResponseBody(guestApi.GET('/cities', { params: { query: { q: text } } })),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    meta: { isTransient: text !== '' },
  });
}
