import type { ReactElement } from 'react';
import { hasUsableData } from '@/api/query-view';
import type { Tournament } from '@/api/schema';
import { NotAllowedState } from '@/components/error-state';
import { MissingDataState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { SignInGate } from '@/components/sign-in-gate';
import { useTournament } from './tournament-queries';

interface OrganiserGateProps {
  tournamentId: string;
  /** The title of the screen while it cannot be shown. */
  title: string;
  skeleton?: ReactElement;
  children: (tournament: Tournament) => ReactElement;
}

/** Renders a screen for the tournament's organiser, and the fitting state for anyone else. */
export function OrganiserGate({
  tournamentId,
  title,
  skeleton,
  children,
}: OrganiserGateProps): ReactElement {
  const tournamentQuery = useTournament(tournamentId);
  const isLoaded = hasUsableData(tournamentQuery);
  if (isLoaded && tournamentQuery.data.viewerRole === 'organiser')
    return children(tournamentQuery.data);
  return (
    <Screen title={title} parentHref={`/tournaments/${tournamentId}`}>
      <SignInGate message="This page is for the tournament’s organiser.">
        {isLoaded ? (
          <NotAllowedState message="Only the organiser can open this page." />
        ) : (
          <MissingDataState query={tournamentQuery} skeleton={skeleton} />
        )}
      </SignInGate>
    </Screen>
  );
}
