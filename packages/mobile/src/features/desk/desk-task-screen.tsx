import { hasTournamentEnded } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import type { Tournament } from '@/api/schema';
import { Screen } from '@/components/screen';
import { StateMessage } from '@/components/state-message';
import { OrganiserGate } from '@/features/tournaments/organiser-gate';
import { goBack } from '@/platform/navigation';

interface DeskTaskScreenProps {
  tournamentId: string;
  title: string;
  skeleton?: ReactElement;
  /** The whole screen, for the organiser of a published tournament that has not ended. */
  children: (tournament: Tournament) => ReactElement;
}

export function DeskTaskScreen({
  tournamentId,
  title,
  skeleton,
  children,
}: DeskTaskScreenProps): ReactElement {
  const parentHref = `/tournaments/${tournamentId}/desk` as const;

  function renderTask(tournament: Tournament): ReactElement {
    const isDraft = tournament.status === 'draft';
    if (!isDraft && !hasTournamentEnded(tournament.status)) return children(tournament);
    return (
      <Screen title={title} subtitle={tournament.name} parentHref={parentHref} width="form">
        <StateMessage
          icon="lock"
          tone="neutral"
          title={isDraft ? 'Publish the tournament first' : 'This tournament has ended'}
          message="Entries and check-in are open from publishing until the end."
          action={{ title: 'Back to the desk', onPress: () => goBack(parentHref) }}
        />
      </Screen>
    );
  }

  return (
    <OrganiserGate tournamentId={tournamentId} title={title} skeleton={skeleton}>
      {renderTask}
    </OrganiserGate>
  );
}
