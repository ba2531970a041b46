import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useIsSignedIn } from '@/api/session-store';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { SignInGate } from '@/components/sign-in-gate';
import { StateMessage } from '@/components/state-message';
import { EntryCard } from './entry-card';
import { useOwnEntries, type EntryPeriod } from './entry-queries';

const PERIOD_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

export function MyEntriesScreen(): ReactElement {
  const [period, setPeriod] = useState<EntryPeriod>('upcoming');
  const query = useOwnEntries(period);
  return (
    <Screen
      title="My entries"
      parentHref="/me"
      isScrollable={false}
      toolbar={
        useIsSignedIn() && (
          <SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
        )
      }
    >
      <SignInGate message="Your tournament entries and passes are kept here.">
        <PagedList
          query={query}
          getKey={(entry) => entry.id}
          renderItem={(entry) => <EntryCard entry={entry} />}
          empty={
            <StateMessage
              icon="ticket"
              title={`No ${period} entries`}
              message="Enter a tournament, and its status and pass will be here."
              action={{
                title: 'Find a tournament',
                onPress: () => router.dismissTo('/tournaments'),
              }}
            />
          }
        />
      </SignInGate>
    </Screen>
  );
}
