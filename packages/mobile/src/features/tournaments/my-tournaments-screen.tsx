import { formatCount } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { TournamentSummary } from '@/api/schema';
import { IconButton } from '@/components/icon-button';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { SignInGate } from '@/components/sign-in-gate';
import { StateMessage } from '@/components/state-message';
import { openWizard } from './open-wizard';
import { TournamentCard } from './tournament-card';
import { countEntriesToReview } from './tournament-labels';
import { useOrganisedTournaments } from './tournament-queries';

function openAsOrganiser({ id, status }: TournamentSummary): void {
  router.push(status === 'draft' ? `/tournaments/${id}/edit` : `/tournaments/${id}/desk`);
}

function describeTask(tournament: TournamentSummary): string | undefined {
  const entryCount = countEntriesToReview(tournament);
  return entryCount > 0 ? `${formatCount(entryCount, 'entry', 'entries')} to review` : undefined;
}

function OrganisedTournamentList(): ReactElement {
  return (
    <PagedList
      query={useOrganisedTournaments()}
      getKey={(tournament) => tournament.id}
      renderItem={(tournament) => (
        <TournamentCard
          tournament={tournament}
          taskText={describeTask(tournament)}
          onPress={() => openAsOrganiser(tournament)}
        />
      )}
      empty={
        <StateMessage
          icon="trophy"
          title="You have not run a tournament yet"
          message="Set one up in five steps, and take entries by UPI."
          action={{ title: 'Create a tournament', onPress: openWizard }}
        />
      }
    />
  );
}

export function MyTournamentsScreen(): ReactElement {
  return (
    <Screen
      title="My tournaments"
      parentHref="/me"
      isScrollable={false}
      actions={<IconButton icon="add" label="Create tournament" onPress={openWizard} />}
    >
      <SignInGate message="The tournaments that you organise appear here.">
        <OrganisedTournamentList />
      </SignInGate>
    </Screen>
  );
}
