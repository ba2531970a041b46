import type { RankingBoard } from '@shuttle-adda/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useAccountQuery } from '@/api/account';
import { api, getResponseBody } from '@/api/client';
import { usePagedQuery, type PagedQuery } from '@/api/paging';
import type { OwnRank, RankingRow } from '@/api/schema';
import { useIsSignedIn } from '@/api/session-store';

/**
 * A tab stays mounted, so its queries are enabled on focus in order to refetch on return. They wait
 * for the account, which decides the first board.
 */
function useIsBoardActive(): boolean {
  const { isLoading } = useAccountQuery();
  return useIsFocused() && !isLoading;
}

export function useRankings(board: RankingBoard): PagedQuery<RankingRow> {
  return usePagedQuery({
    queryKey: ['rankings', 'list', board],
    fetchPage: (cursor) =>
      getResponseBody(api.GET('/rankings', { params: { query: { ...board, cursor } } })),
    enabled: useIsBoardActive(),
  });
}

export function useOwnRank(board: RankingBoard): UseQueryResult<OwnRank> {
  const isSignedIn = useIsSignedIn();
  return useQuery({
    queryKey: ['rankings', 'own', board],
    queryFn: () => getResponseBody(api.GET('/me/rank', { params: { query: board } })),
    enabled: useIsBoardActive() && isSignedIn,
  });
}
