import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { guestApi, getResponseBody } from '@/api/client';
import type { SearchResults } from '@/api/schema';
import { useDebouncedValue } from '@/platform/use-debounced-value';

/** Matches for `text` as it is being typed, with those in `city` first. */
export function usePlaceSearch(text: string, city?: string): UseQueryResult<SearchResults> {
  const query = { q: useDebouncedValue(text), city };
  return useQuery({
    queryKey: ['search', query],
    queryFn: () => getResponseBody(guestApi.GET('/search', { params: { query } })),
    placeholderData: keepPreviousData,
    staleTime: 60_000,
    gcTime: 60_000,
    meta: { isTransient: true },
  });
}
