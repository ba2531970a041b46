import { formatDateRange, hasTournamentEnded } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { hasUsableData } from '@/api/query-view';
import type { Tournament } from '@/api/schema';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { MissingDataState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { CardsSkeleton } from '@/components/skeleton';
import { UnderlineTabs } from '@/components/underline-tabs';
import { DrawTab } from '@/features/draws/draw-tab';
import { PodiumTab } from '@/features/draws/podium-tab';
import { StandingsTab } from '@/features/draws/standings-tab';
import { ScheduleTab } from '@/features/schedule/schedule-tab';
import { ShareButton } from '@/features/sharing/share-button';
import { formatLocality } from '@/features/venues/venue-labels';
import { CategoriesTab } from './categories-tab';
import { useTournament } from './tournament-queries';

const TABS = [
  { value: 'categories', label: 'Categories', Content: CategoriesTab },
  { value: 'draw', label: 'Draw', Content: DrawTab },
  { value: 'schedule', label: 'Schedule', Content: ScheduleTab },
  { value: 'standings', label: 'Standings', Content: StandingsTab },
  { value: 'podium', label: 'Podium', Content: PodiumTab },
] as const;

/** The way to the viewer's own job in the tournament, and to the live scores. */
function renderFooter({ id, status, viewerRole }: Tournament): ReactElement | null {
  if (status === 'draft')
    return (
      <Button
        title="Continue setup"
        icon="edit"
        onPress={() => router.push(`/tournaments/${id}/edit`)}
      />
    );
  const isOrganiser = viewerRole === 'organiser';
  const isScoring = viewerRole === 'scorer' && !hasTournamentEnded(status);
  if (!isOrganiser && !isScoring && status !== 'live') return null;
  return (
    <Row>
      {status === 'live' && (
        <Button
          title="Live scores"
          icon="live"
          variant={viewerRole === 'viewer' ? 'filled' : 'outline'}
          isFlexible
          onPress={() => router.push(`/tournaments/${id}/live`)}
        />
      )}
      {isOrganiser && (
        <Button
          title="Organiser desk"
          icon="clipboard"
          isFlexible
          onPress={() => router.push(`/tournaments/${id}/desk`)}
        />
      )}
      {isScoring && (
        <Button
          title="Matches to score"
          icon="whistle"
          isFlexible
          onPress={() => router.push('/me/scoring')}
        />
      )}
    </Row>
  );
}

export function TournamentScreen({ id, tab }: { id: string; tab?: string }): ReactElement {
  const tournamentQuery = useTournament(id);
  if (!hasUsableData(tournamentQuery)) {
    return (
      <Screen title="Tournament" parentHref="/tournaments">
        <MissingDataState query={tournamentQuery} skeleton={<CardsSkeleton heroHeight={110} />} />
      </Screen>
    );
  }

  const tournament = tournamentQuery.data;
  const { value, Content } = TABS.find((candidate) => candidate.value === tab) ?? TABS[0];
  return (
    <Screen
      title={tournament.name}
      subtitle={`${formatDateRange(tournament.startDate, tournament.endDate)} · ${formatLocality(tournament.venue)}`}
      parentHref="/tournaments"
      isScrollable={false}
      actions={
        tournament.status !== 'draft' && (
          <ShareButton title={tournament.name} path={`/tournaments/${id}`} />
        )
      }
      toolbar={
        <UnderlineTabs tabs={TABS} value={value} onChange={(tab) => router.setParams({ tab })} />
      }
      footer={renderFooter(tournament)}
    >
      <Content tournament={tournament} />
    </Screen>
  );
}
