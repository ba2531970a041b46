import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { guestApi, unwrap } from './client';
import type { ClientConfig } from './schema';

/** The deployment's Google client ids, map tiles and public address. */
export function useClientConfig(): UseQueryResult<ClientConfig> {
  return useQuery({
    queryKey: ['client-config'],
    queryFn: () => unwrap(guestApi.GET('/client-config')),
    staleTime: 10 * 60_000,
  });
}
