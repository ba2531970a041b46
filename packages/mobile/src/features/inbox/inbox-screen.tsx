import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { InboxItem } from '@/api/schema';
import { Button } from '@/components/button';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { SignInGate } from '@/components/sign-in-gate';
import { StateMessage } from '@/components/state-message';
import { useNow } from '@/platform/use-now';
import { InboxCard } from './inbox-card';
import { getInboxItemHref } from './inbox-kinds';
import { useInbox, useMarkRead, useUnreadCount } from './inbox-queries';

function MarkAllReadButton(): ReactElement | null {
  const newestItem = useInbox().data?.[0];
  const markRead = useMarkRead();
  if (!newestItem) return null;
  return (
    <Button
      variant="text"
      title="Mark all read"
      isCompact
      isLoading={markRead.isPending}
      onPress={() => markRead.mutate({ firstId: 1, lastId: newestItem.id })}
    />
  );
}

function InboxList(): ReactElement {
  const now = useNow();
  const inboxQuery = useInbox();
  const markRead = useMarkRead({ isSilent: true });

  function openItem(item: InboxItem): void {
    if (!item.isRead) markRead.mutate({ firstId: item.id, lastId: item.id });
    router.push(getInboxItemHref(item));
  }

  return (
    <PagedList
      query={inboxQuery}
      getKey={(item) => String(item.id)}
      renderItem={(item) => <InboxCard item={item} now={now} onPress={() => openItem(item)} />}
      empty={
        <StateMessage
          icon="bell"
          title="Nothing here yet"
          message="News about your entries, draws, games and bookings arrives here."
          action={{ title: 'Find a tournament', onPress: () => router.dismissTo('/tournaments') }}
        />
      }
    />
  );
}

export function InboxScreen(): ReactElement {
  const unreadCount = useUnreadCount();
  return (
    <Screen
      title="Inbox"
      subtitle={unreadCount > 0 ? `${unreadCount} unread` : undefined}
      parentHref="/me"
      isScrollable={false}
      actions={unreadCount > 0 && <MarkAllReadButton />}
    >
      <SignInGate message="Your inbox has the news about your entries, games and bookings.">
        <InboxList />
      </SignInGate>
    </Screen>
  );
}
