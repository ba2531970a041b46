import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Scoresheet } from '@/api/schema';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { SignInGate } from '@/components/sign-in-gate';
import { StateMessage } from '@/components/state-message';
import { ScoresheetCard } from './scoresheet-card';
import { POLL_INTERVAL_MS, toMatchLog, useScoresheets } from './scoresheet-queries';
import { useScoringStore } from './scoring-store';

const EMPTY_POLL_INTERVAL_MS = 5000;

function AssignedMatchCard({ scoresheet }: { scoresheet: Scoresheet }): ReactElement | null {
  const { match, courtName, categoryName, tournamentName } = scoresheet;
  const log = useMemo(() => toMatchLog(scoresheet), [scoresheet]);
  // Without a court, the title already names the category.
  const subtitle = courtName ? `${tournamentName} · ${categoryName}` : tournamentName;
  return log && <ScoresheetCard log={log} subtitle={subtitle} isCalled={match.calledAt !== null} />;
}

/** A court's scorer waits here between matches, so a call must appear within seconds. */
function NoMatches(): ReactElement {
  useScoresheets(EMPTY_POLL_INTERVAL_MS);
  return (
    <StateMessage
      icon="whistle"
      title="No matches to score"
      message="A match appears here when the organiser gives it to you or calls it to your court. Organisers see every match in their draws."
      action={{ title: 'Watch live scores', onPress: () => router.dismissTo('/live') }}
    />
  );
}

function ScoresheetList(): ReactElement {
  const query = useScoresheets(POLL_INTERVAL_MS);
  const listedIds = new Set(query.data?.map(({ match }) => match.id));
  // Unsent and refused events stay reachable after their match has left the server's list.
  const unlistedMatches = useScoringStore(
    useShallow((store) =>
      [...store.matches.values()].filter(
        (match) => match.pendingEvents.length > 0 && !listedIds.has(match.matchId),
      ),
    ),
  );
  const unlistedCards = unlistedMatches.map((match) => (
    <ScoresheetCard key={match.matchId} log={match} />
  ));

  return (
    <PagedList
      query={query}
      getKey={({ match }) => match.id}
      renderItem={(scoresheet) => <AssignedMatchCard scoresheet={scoresheet} />}
      header={unlistedCards.length > 0 ? <>{unlistedCards}</> : null}
      empty={<NoMatches />}
    />
  );
}

export function MatchesToScoreScreen(): ReactElement {
  return (
    <Screen
      title="Matches to score"
      subtitle="Scoring also works offline"
      parentHref="/me"
      isScrollable={false}
    >
      <SignInGate message="Sign in to see the matches that are assigned to you.">
        <ScoresheetList />
      </SignInGate>
    </Screen>
  );
}
