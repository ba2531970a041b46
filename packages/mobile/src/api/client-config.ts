import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { guestApi, getResponseBody } from './client';
import type { ClientConfig } from './schema';

/** The deployment's Google client ids, map tiles and public address. */
export function useClientConfig(): UseQueryResult<ClientConfig> {
  return useQuery({
    queryKey: ['client-config'],
    queryFn: () => getResponseBody(guestApi.GET('/client-config')),
    staleTime: 10 * 60_000,
  });
}
