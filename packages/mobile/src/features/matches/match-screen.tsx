import {
  formatMatchRound,
  formatScoring,
  formatScoringCap,
  formatTime,
  formatTimeRange,
  hasTournamentEnded,
  isMatchResolved,
  isMatchWaiting,
} from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Match } from '@/api/schema';
import { Button } from '@/components/button';
import { ListGroup, ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { CardsSkeleton } from '@/components/skeleton';
import { refetchFromNow } from '@/features/live-updates/live-subscriptions';
import { formatQueuedMatch } from '@/features/schedule/match-labels';
import { useSchedule } from '@/features/schedule/schedule-queries';
import { ShareButton } from '@/features/sharing/share-button';
import { tournamentKeys } from '@/features/tournaments/tournament-queries';
import type { MatchDetail } from './match-detail-queries';
import { MatchHero } from './match-hero';
import { getSideNames } from './match-labels';
import { MatchLoader } from './match-loader';
import { MatchPlayers } from './match-players';

function renderMainAction({ match, tournament }: MatchDetail): ReactElement | null {
  if (hasTournamentEnded(tournament.status)) return null;
  const isOrganiser = tournament.viewerRole === 'organiser';
  if (isOrganiser && match.status === 'done') {
    const openCorrection = (): void => router.push(`/matches/${match.id}/correct`);
    return <Button variant="outline" icon="edit" title="Correct result" onPress={openCorrection} />;
  }

  const staffId =
    match.staffId ?? tournament.courts.find(({ id }) => id === match.courtId)?.staffId;
  const isScorer = Boolean(staffId) && staffId === tournament.viewerStaffId;
  const isPlayable = match.entryA !== null && match.entryB !== null && !isMatchResolved(match);
  if (!isPlayable || !(isOrganiser || isScorer)) return null;
  const openCourtMode = (): void => router.push(`/matches/${match.id}/court`);
  return <Button icon="whistle" title="Score this match" onPress={openCourtMode} />;
}

function formatPlayingTime({ startedAt, finishedAt }: Match): string | null {
  if (!startedAt) return null;
  if (!finishedAt) return `Started at ${formatTime(new Date(startedAt))}`;
  const [start, end] = [new Date(startedAt), new Date(finishedAt)];
  // A paper result starts and finishes at the moment that it is entered.
  return formatTime(start) === formatTime(end)
    ? `Finished at ${formatTime(end)}`
    : formatTimeRange(start, end);
}

function StartEstimate({ match, tournament }: MatchDetail): ReactElement | null {
  const queued = useSchedule(tournament.id).data?.queue.find(({ matchId }) => matchId === match.id);
  const estimate = queued && formatQueuedMatch(queued, tournament);
  if (!estimate) return null;
  return (
    <Notice icon="clock" title={estimate} text="Times move with the pace of play, so stay close." />
  );
}

function MatchView(detail: MatchDetail): ReactElement {
  const { match, tournament } = detail;
  const sideNames = getSideNames(detail);
  const playingTime = formatPlayingTime(match);
  const tournamentHref = `/tournaments/${tournament.id}` as const;
  return (
    <Screen
      title={formatMatchRound(match)}
      subtitle={tournament.categories.find(({ id }) => id === match.categoryId)?.name}
      parentHref={tournamentHref}
      actions={<ShareButton title={tournament.name} path={`/matches/${match.id}`} />}
      footer={renderMainAction(detail)}
      onRefresh={() => refetchFromNow(tournamentKeys.scope(tournament.id))}
    >
      <MatchHero
        match={match}
        sideNames={sideNames}
        courtName={tournament.courts.find(({ id }) => id === match.courtId)?.name}
      />
      {isMatchWaiting(match) && !hasTournamentEnded(tournament.status) && (
        <StartEstimate {...detail} />
      )}
      <ListGroup>
        <ListRow
          icon="trophy"
          title={tournament.name}
          subtitle={`${tournament.venue.name}, ${tournament.venue.city}`}
          onPress={() => router.navigate(tournamentHref)}
        />
        <ListRow
          icon="scoreboard"
          title={formatScoring(match.scoring)}
          subtitle={formatScoringCap(match.scoring)}
        />
        {playingTime !== null && <ListRow icon="clock" title={playingTime} />}
      </ListGroup>
      <MatchPlayers {...detail} />
    </Screen>
  );
}

export function MatchScreen({ matchId }: { matchId: string }): ReactElement {
  return (
    <MatchLoader
      matchId={matchId}
      title="Match"
      skeleton={<CardsSkeleton heroHeight={220} count={2} />}
    >
      {(detail) => <MatchView {...detail} />}
    </MatchLoader>
  );
}
