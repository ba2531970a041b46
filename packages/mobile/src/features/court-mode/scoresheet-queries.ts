import type { MatchLog } from '@shuttle-adda/domain';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, getResponseBody } from '@/api/client';
import { usePagedQuery, type PagedQuery } from '@/api/paging';
import { queryClient } from '@/api/query-client';
import type { Scoresheet, ScoresheetPage } from '@/api/schema';
import { getDeviceId } from './device-id';

export const POLL_INTERVAL_MS = 30_000;

export const scoresheetKeys = {
  all: ['scoresheets'],
  list: ['scoresheets', 'list'],
  detail: (matchId: string) => ['scoresheets', 'detail', matchId],
};

/** Responses can overtake each other, so the higher version of the match wins. */
function keepNewerScoresheet(scoresheet: Scoresheet): Scoresheet {
  const cached = queryClient.getQueryData<Scoresheet>(scoresheetKeys.detail(scoresheet.match.id));
  return cached && cached.match.version > scoresheet.match.version ? cached : scoresheet;
}

function cacheScoresheet(scoresheet: Scoresheet): void {
  queryClient.setQueryData(
    scoresheetKeys.detail(scoresheet.match.id),
    keepNewerScoresheet(scoresheet),
  );
}

/** Also caches each scoresheet by itself, so that any listed match can start offline. */
async function fetchScoresheetPage(cursor: string | undefined): Promise<ScoresheetPage> {
  const query = { deviceId: getDeviceId(), cursor };
  const page = await getResponseBody(api.GET('/me/scoresheets', { params: { query } }));
  page.items.forEach(cacheScoresheet);
  return page;
}

export function useScoresheets(refetchInterval: number | undefined): PagedQuery<Scoresheet> {
  return usePagedQuery({
    queryKey: scoresheetKeys.list,
    fetchPage: fetchScoresheetPage,
    refetchInterval,
  });
}

export function useScoresheet(matchId: string): UseQueryResult<Scoresheet> {
  return useQuery({
    queryKey: scoresheetKeys.detail(matchId),
    queryFn: async () => {
      const params = { path: { id: matchId }, query: { deviceId: getDeviceId() } };
      return keepNewerScoresheet(
        await getResponseBody(api.GET('/matches/{id}/scoresheet', { params })),
      );
    },
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useTakeOverMatch(matchId: string): UseMutationResult<Scoresheet, Error, void> {
  return useMutation({
    mutationFn: () =>
      getResponseBody(
        api.POST('/matches/{id}/takeover', {
          params: { path: { id: matchId } },
          body: { deviceId: getDeviceId() },
        }),
      ),
    onSuccess: cacheScoresheet,
  });
}

/** `Court 1 · Semifinal` */
function formatScoresheetTitle({ courtName, categoryName, roundName }: Scoresheet): string {
  return `${courtName ?? categoryName} · ${roundName}`;
}

/** Null if the match cannot be played: a side is undecided, or it was a walkover. */
export function toMatchLog(scoresheet: Scoresheet): MatchLog | null {
  const { match, playerNames, events } = scoresheet;
  if (!match.entryA || !match.entryB || match.status === 'walkover') return null;
  return {
    matchId: match.id,
    entryAId: match.entryA,
    entryBId: match.entryB,
    scoring: match.scoring,
    title: formatScoresheetTitle(scoresheet),
    playerNames,
    events,
  };
}
