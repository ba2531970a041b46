import { hasTournamentEnded } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import type { Tournament } from '@/api/schema';
import { useIsSignedIn } from '@/api/session-store';
import { NotAllowedState } from '@/components/error-state';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { SignInGate } from '@/components/sign-in-gate';
import { StateMessage } from '@/components/state-message';
import { useTournament } from '@/features/tournaments/tournament-queries';
import { goBack } from '@/platform/navigation';

interface DeskTaskScreenProps {
  tournamentId: string;
  title: string;
  /** The whole screen, for the organiser of a published tournament that has not ended. */
  children: (tournament: Tournament) => ReactElement;
}

export function DeskTaskScreen({ tournamentId, title, children }: DeskTaskScreenProps): ReactElement {
  const query = useTournament(tournamentId);
  const tournament = query.data;
  const isOrganiser = useIsSignedIn() && tournament?.viewerRole === 'organiser';
  const isDraft = tournament?.status === 'draft';
  if (isOrganiser && !isDraft && !hasTournamentEnded(tournament.status)) return children(tournament);

  const parentHref = `/tournaments/${tournamentId}/desk` as const;
  const refusal = isOrganiser ? (
    <StateMessage
      icon="lock"
      tone="neutral"
      title={isDraft ? 'Publish the tournament first' : 'This tournament has ended'}
      message="Entries and check-in are open from publishing until the end."
      action={{ title: 'Back to the desk', onPress: () => goBack(parentHref) }}
    />
  ) : (
    <NotAllowedState message="Only the organiser can use the desk." />
  );
  return (
    <Screen title={title} subtitle={tournament?.name} parentHref={parentHref} width="form">
      <SignInGate message="The desk is for the tournament’s organiser.">
        <QueryState query={query}>{() => refusal}</QueryState>
      </SignInGate>
    </Screen>
  );
}
