import {
  useMutation,
  useQuery,
  type InfiniteData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { api, getResponseBody } from '@/api/client';
import { useSendOnce } from '@/api/idempotency';
import { usePagedQuery, type PagedQuery } from '@/api/paging';
import { queryClient } from '@/api/query-client';
import type { Game, GameInput, GameSummary, operations } from '@/api/schema';
import type { Period } from '@/components/period-list-screen';
import { getNearParameter } from '@/features/play/device-position';
import { playSuccessHaptic } from '@/platform/haptics';
import { showToast } from '@/platform/toast';

type GameFilter = NonNullable<operations['listGames']['parameters']['query']>;
type GamePages = InfiniteData<{ items: GameSummary[] }>;

const DETAIL_REFETCH_INTERVAL_MS = 30_000;
const ACTION_MESSAGES = {
  join: 'You are in. See you on court.',
  leave: 'You left the game',
  cancel: 'Game cancelled',
};

export const gameKeys = {
  all: ['games'],
  lists: ['games', 'list'],
  detail: (id: string) => ['games', 'detail', id],
};

export function useGames(
  filter: GameFilter,
  { isNearby, isReady }: { isNearby: boolean; isReady: boolean },
): PagedQuery<GameSummary> {
  return usePagedQuery({
    queryKey: [...gameKeys.lists, { ...filter, isNearby }],
    enabled: isReady,
    async fetchPage(cursor) {
      const near = isNearby ? await getNearParameter(cursor) : undefined;
      return getResponseBody(api.GET('/games', { params: { query: { ...filter, near, cursor } } }));
    },
  });
}

export function useJoinedGames(period: Period, enabled = true): PagedQuery<GameSummary> {
  return usePagedQuery({
    queryKey: [...gameKeys.lists, 'joined', period],
    enabled,
    fetchPage: (cursor) =>
      getResponseBody(api.GET('/me/games', { params: { query: { period, cursor } } })),
  });
}

/** The game from the newest cached list, which has no notes or position and only its first players. */
function findListedGame(id: string): Game | undefined {
  const summary = queryClient
    .getQueryCache()
    .findAll({ queryKey: gameKeys.lists })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as GamePages | undefined)?.pages ?? [])
    .flatMap((page) => page.items)
    .find((game) => game.id === id);
  return summary && { ...summary, notes: '', position: null };
}

/** `hasPlaceholder` shows a list's copy until the game loads. A form must not start from that. */
export function useGame(id: string, { hasPlaceholder = false } = {}): UseQueryResult<Game> {
  return useQuery({
    queryKey: gameKeys.detail(id),
    queryFn: () => getResponseBody(api.GET('/games/{id}', { params: { path: { id } } })),
    placeholderData: hasPlaceholder ? () => findListedGame(id) : undefined,
    refetchInterval: useIsFocused() && DETAIL_REFETCH_INTERVAL_MS,
  });
}

function cacheGame(game: Game): void {
  queryClient.setQueryData(gameKeys.detail(game.id), game);
}

/** Creates a game if `id` is undefined, and otherwise replaces that game's details. */
export function useSaveGame(id: string | undefined): UseMutationResult<Game, Error, GameInput> {
  const sendOnce = useSendOnce();
  return useMutation({
    mutationFn: (body) =>
      id
        ? getResponseBody(api.PUT('/games/{id}', { params: { path: { id } }, body }))
        : sendOnce(body, (header) =>
            getResponseBody(api.POST('/games', { params: { header }, body })),
          ),
    onSuccess: cacheGame,
    meta: { invalidates: [gameKeys.all] },
  });
}

export function useGameAction(
  id: string,
  action: keyof typeof ACTION_MESSAGES,
): UseMutationResult<Game, Error, void> {
  return useMutation({
    mutationFn: () =>
      getResponseBody(api.POST(`/games/{id}/${action}`, { params: { path: { id } } })),
    onSuccess(game) {
      cacheGame(game);
      playSuccessHaptic();
      showToast(ACTION_MESSAGES[action]);
    },
    meta: { invalidates: [gameKeys.all] },
  });
}
