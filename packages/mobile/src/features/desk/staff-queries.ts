import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, getResponseBody } from '@/api/client';
import type { StaffMember } from '@/api/schema';
import { tournamentKeys } from '@/features/tournaments/tournament-queries';

export function useStaff(id: string): UseQueryResult<StaffMember[]> {
  return useQuery({
    queryKey: [...tournamentKeys.scope(id), 'staff'],
    queryFn: () =>
      getResponseBody(api.GET('/tournaments/{id}/staff', { params: { path: { id } } })),
  });
}

export function useAddScorer(id: string): UseMutationResult<unknown, Error, { username: string }> {
  return useMutation({
    mutationFn: (body) =>
      getResponseBody(api.POST('/tournaments/{id}/staff', { params: { path: { id } }, body })),
    meta: { invalidates: [tournamentKeys.scope(id)] },
  });
}

export function useRemoveScorer(id: string): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (staffId) =>
      getResponseBody(
        api.DELETE('/tournaments/{id}/staff/{staffId}', { params: { path: { id, staffId } } }),
      ),
    meta: { invalidates: [tournamentKeys.scope(id)] },
  });
}

/** A scorer whose profile is hidden from the organiser goes by their number. */
export function formatStaffName({ player, number }: StaffMember): string {
  return player.kind === 'hidden' ? `Scorer ${number}` : player.name;
}
