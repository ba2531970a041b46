import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { StateMessage } from '@/components/state-message';
import { useNextMatches } from '@/features/schedule/next-match-queries';
import { LiveTournamentCard } from '@/features/tournaments/live-tournament-card';
import { useTournaments } from '@/features/tournaments/tournament-queries';
import { TournamentLive } from './tournament-live';

/** The `tournamentId` that asks for the list. */
const ALL_TOURNAMENTS = 'all';
const POLL_INTERVAL_MS = 30_000;

/** Polls, because there is no socket until a tournament is running. */
function NoRunningTournament(): ReactElement {
  useTournaments({ phase: 'live' }, useIsFocused() ? POLL_INTERVAL_MS : undefined);
  return (
    <StateMessage
      icon="live"
      title="No tournament is on right now"
      message="Scores appear here court by court as soon as play starts."
      action={{
        title: 'See upcoming tournaments',
        onPress: () => router.navigate('/tournaments'),
      }}
    />
  );
}

/** Without `tournamentId` it shows the viewer's own running tournament, or the only one, or a list. */
export function LiveScreen({ tournamentId }: { tournamentId?: string }): ReactElement {
  const running = useTournaments({ phase: 'live' });
  const ownTournament = useNextMatches().data?.find(({ isRunning }) => isRunning);
  const onlyTournament = running.data?.length === 1 ? running.data[0] : undefined;
  const suggestedId = (ownTournament ?? onlyTournament)?.id;
  // The first suggestion stays, so that the board does not vanish when another tournament starts.
  const [defaultId, setDefaultId] = useState(suggestedId);
  if (suggestedId && (!defaultId || (ownTournament && defaultId !== suggestedId)))
    setDefaultId(suggestedId);

  const shownId = tournamentId === ALL_TOURNAMENTS ? undefined : (tournamentId ?? defaultId);
  if (shownId) {
    return (
      <TournamentLive
        key={shownId}
        tournamentId={shownId}
        runningTournaments={running.data ?? []}
        onSelect={(id) => router.setParams({ tournamentId: id })}
        onBrowse={() => router.setParams({ tournamentId: ALL_TOURNAMENTS })}
      />
    );
  }
  return (
    <Screen title="Live" isScrollable={false}>
      <PagedList
        query={running}
        getKey={({ id }) => id}
        renderItem={(tournament) => <LiveTournamentCard tournament={tournament} />}
        empty={<NoRunningTournament />}
      />
    </Screen>
  );
}
