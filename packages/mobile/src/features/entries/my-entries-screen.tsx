import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PagedList } from '@/components/paged-list';
import { PeriodListScreen, type Period } from '@/components/period-list-screen';
import { StateMessage } from '@/components/state-message';
import { EntryCard } from './entry-card';
import { useOwnEntries } from './entry-queries';

function EntryList({ period }: { period: Period }): ReactElement {
  return (
    <PagedList
      query={useOwnEntries(period)}
      getKey={(entry) => entry.id}
      renderItem={(entry) => <EntryCard entry={entry} />}
      empty={
        <StateMessage
          icon="ticket"
          title={`No ${period} entries`}
          message="Enter a tournament, and its status and pass will be here."
          action={{ title: 'Find a tournament', onPress: () => router.dismissTo('/tournaments') }}
        />
      }
    />
  );
}

export function MyEntriesScreen(): ReactElement {
  return (
    <PeriodListScreen
      title="My entries"
      signInMessage="Your tournament entries and passes are kept here."
    >
      {(period) => <EntryList period={period} />}
    </PeriodListScreen>
  );
}
