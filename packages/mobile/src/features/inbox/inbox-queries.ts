import { MINUTE_MS } from '@shuttle-adda/domain';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { api, getResponseBody } from '@/api/client';
import { usePagedQuery, type PagedQuery } from '@/api/paging';
import type { InboxItem, InboxReadRange } from '@/api/schema';
import { useIsSignedIn } from '@/api/session-store';

const INBOX_KEY = ['inbox'];

export function useInbox(): PagedQuery<InboxItem> {
  return usePagedQuery({
    queryKey: [...INBOX_KEY, 'list'],
    fetchPage: (cursor) =>
      getResponseBody(api.GET('/me/notifications', { params: { query: { cursor } } })),
    refetchInterval: MINUTE_MS,
  });
}

/** Only the screen in front polls. A guest has 0. */
export function useUnreadCount(): number {
  const isSignedIn = useIsSignedIn();
  const { data } = useQuery({
    queryKey: [...INBOX_KEY, 'unread-count'],
    queryFn: () => getResponseBody(api.GET('/me/notifications/unread-count')),
    enabled: useIsFocused() && isSignedIn,
    refetchInterval: MINUTE_MS,
  });
  return isSignedIn ? (data?.unreadCount ?? 0) : 0;
}

/** `isSilent` suits opening an item, where a failure only leaves it unread. */
export function useMarkRead({ isSilent = false } = {}): UseMutationResult<
  unknown,
  Error,
  InboxReadRange
> {
  return useMutation({
    mutationFn: (body) => getResponseBody(api.POST('/me/notifications/read', { body })),
    meta: { invalidates: [INBOX_KEY], showsOwnError: isSilent },
  });
}
