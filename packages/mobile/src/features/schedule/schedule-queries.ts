import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, getResponseBody } from '@/api/client';
import { queryClient } from '@/api/query-client';
import type {
  CourtChange,
  LiveEvent,
  MatchAssignment,
  Schedule,
  ScheduleSettingsChange,
} from '@/api/schema';
import { getTournamentKey, useLiveEvents } from '@/features/live-updates/live-subscriptions';
import { showToast } from '@/platform/toast';

type Mutation<Variables> = UseMutationResult<unknown, Error, Variables>;

export interface MatchCall {
  matchId: string;
  courtId: string;
  overridesRest?: boolean;
}

function getScheduleKey(tournamentId: string): string[] {
  return [...getTournamentKey(tournamentId), 'schedule'];
}

/** Events and responses can overtake each other, so the higher version wins. */
function keepNewerSchedule(schedule: Schedule): Schedule {
  const cached = queryClient.getQueryData<Schedule>(getScheduleKey(schedule.tournamentId));
  return cached && cached.version > schedule.version ? cached : schedule;
}

function applyScheduleEvent(event: LiveEvent): void {
  if (event.type !== 'schedule.updated') return;
  queryClient.setQueryData(
    getScheduleKey(event.record.tournamentId),
    keepNewerSchedule(event.record),
  );
}

export function useSchedule(id: string): UseQueryResult<Schedule> {
  useLiveEvents(id, applyScheduleEvent);
  return useQuery({
    queryKey: getScheduleKey(id),
    queryFn: () =>
      getResponseBody(api.GET('/tournaments/{id}/schedule', { params: { path: { id } } })).then(
        keepNewerSchedule,
      ),
  });
}

interface DeskMutationOptions<Variables> {
  showsOwnError?: boolean;
  /** Runs even if the menu that started the mutation has closed. */
  onSuccess?: (variables: Variables) => void;
}

/** Refetches afterwards, so that the desk is current even while its socket is down. */
function useDeskMutation<Variables>(
  tournamentId: string,
  mutationFn: (variables: Variables) => Promise<unknown>,
  { showsOwnError, onSuccess }: DeskMutationOptions<Variables> = {},
): Mutation<Variables> {
  return useMutation({
    mutationFn,
    onSuccess: (_result, variables) => onSuccess?.(variables),
    meta: { invalidates: [getTournamentKey(tournamentId)], showsOwnError },
  });
}

export function useCallMatch(tournamentId: string): Mutation<MatchCall> {
  const sendCall = ({ matchId, courtId, overridesRest = false }: MatchCall): Promise<unknown> =>
    getResponseBody(
      api.POST('/matches/{id}/call', {
        params: { path: { id: matchId } },
        body: { courtId, overridesRest },
      }),
    );
  return useDeskMutation(tournamentId, sendCall, { showsOwnError: true });
}

export function useHoldMatch(tournamentId: string, id: string): Mutation<boolean> {
  return useDeskMutation(
    tournamentId,
    (isHeld) =>
      getResponseBody(
        api.PUT('/matches/{id}/hold', { params: { path: { id } }, body: { isHeld } }),
      ),
    { onSuccess: (isHeld) => showToast(isHeld ? 'Match on hold' : 'Match released') },
  );
}

export function useMoveMatch(tournamentId: string, id: string): Mutation<number> {
  return useDeskMutation(
    tournamentId,
    (index) =>
      getResponseBody(
        api.PUT('/matches/{id}/queue-index', { params: { path: { id } }, body: { index } }),
      ),
    { onSuccess: () => showToast('Queue updated') },
  );
}

export function useAssignMatch(tournamentId: string, id: string): Mutation<MatchAssignment> {
  return useDeskMutation(tournamentId, (body) =>
    getResponseBody(api.PATCH('/matches/{id}/assignment', { params: { path: { id } }, body })),
  );
}

export function useChangeCourt(id: string, courtId: string): Mutation<CourtChange> {
  return useDeskMutation(id, (body) =>
    getResponseBody(
      api.PATCH('/tournaments/{id}/courts/{courtId}', { params: { path: { id, courtId } }, body }),
    ),
  );
}

export function useChangeScheduleSettings(id: string): Mutation<ScheduleSettingsChange> {
  return useDeskMutation(id, (body) =>
    getResponseBody(api.PATCH('/tournaments/{id}/schedule', { params: { path: { id } }, body })),
  );
}

export function useResetQueueOrder(id: string): Mutation<void> {
  return useDeskMutation(id, () =>
    getResponseBody(api.DELETE('/tournaments/{id}/schedule/order', { params: { path: { id } } })),
  );
}
