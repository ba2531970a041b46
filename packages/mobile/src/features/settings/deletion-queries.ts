import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, getResponseBody } from '@/api/client';
import type { DeletionPreview } from '@/api/schema';
import { endSession } from '@/api/session';
import { useIsSignedIn } from '@/api/session-store';

/** Never cached, because the user decides on these counts. */
export function useDeletionPreview(): UseQueryResult<DeletionPreview> {
  return useQuery({
    queryKey: ['deletion-preview'],
    queryFn: () => getResponseBody(api.GET('/me/deletion-preview')),
    enabled: useIsSignedIn(),
    gcTime: 0,
    meta: { isTransient: true },
  });
}

export function useDeleteAccount(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => getResponseBody(api.DELETE('/me')),
    onSuccess: endSession,
  });
}
