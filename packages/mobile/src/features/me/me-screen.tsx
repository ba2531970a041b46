import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccountQuery } from '@/api/account';
import { useIsSignedIn } from '@/api/session-store';
import { IconButton } from '@/components/icon-button';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { CardsSkeleton } from '@/components/skeleton';
import { InboxButton } from '@/features/inbox/inbox-button';
import { NextMatchCard } from '@/features/schedule/next-match-card';
import { ActivityLinks } from './activity-links';
import { GuestWelcome } from './guest-welcome';
import { ProfileCard } from './profile-card';
import { UpcomingSection } from './upcoming-section';

function MemberContent(): ReactElement {
  return (
    <>
      <QueryState query={useAccountQuery()} skeleton={<CardsSkeleton count={1} heroHeight={160} />}>
        {(account) => (
          <>
            <ProfileCard account={account} />
            <NextMatchCard />
            <UpcomingSection />
          </>
        )}
      </QueryState>
      <ActivityLinks />
    </>
  );
}

export function MeScreen(): ReactElement {
  const isSignedIn = useIsSignedIn();
  const queryClient = useQueryClient();
  return (
    <Screen
      title="Me"
      onRefresh={isSignedIn ? () => queryClient.refetchQueries({ type: 'active' }) : undefined}
      actions={
        <>
          <InboxButton />
          <IconButton icon="settings" label="Settings" onPress={() => router.push('/settings')} />
        </>
      }
    >
      {isSignedIn ? <MemberContent /> : <GuestWelcome />}
    </Screen>
  );
}
