import type { ReactElement, ReactNode } from 'react';
import { hasUsableData } from '@/api/query-view';
import { NotFoundState } from '@/components/error-state';
import { MissingDataState, QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useMatchDetail, useMatchTournamentId, type MatchDetail } from './match-detail-queries';

interface MatchLoaderProps {
  matchId: string;
  /** The screen's title until the match has loaded. */
  title: string;
  skeleton: ReactElement;
  /** Renders the whole screen. */
  children: (detail: MatchDetail) => ReactElement;
}

function FallbackScreen({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Screen title={title} parentHref="/live">
      {children}
    </Screen>
  );
}

function DetailLoader(props: MatchLoaderProps & { tournamentId: string }): ReactElement {
  const query = useMatchDetail(props.tournamentId, props.matchId);
  if (hasUsableData(query) && query.data.match) {
    return props.children({ ...query.data, match: query.data.match });
  }
  return (
    <FallbackScreen title={props.title}>
      <QueryState query={query} skeleton={props.skeleton}>
        {() => <NotFoundState message="We could not find this match." />}
      </QueryState>
    </FallbackScreen>
  );
}

/** Loads a live-updating match with its tournament and names, and shows the states before that. */
export function MatchLoader(props: MatchLoaderProps): ReactElement {
  const query = useMatchTournamentId(props.matchId);
  if (query.data) return <DetailLoader {...props} tournamentId={query.data} />;
  return (
    <FallbackScreen title={props.title}>
      <MissingDataState query={query} skeleton={props.skeleton} />
    </FallbackScreen>
  );
}
