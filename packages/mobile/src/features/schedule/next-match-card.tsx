import { formatCount, formatRound } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { NextMatch } from '@/api/schema';
import { HeroCard } from '@/components/hero-card';
import { Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { formatCourtAndTime } from './match-labels';
import { useNextMatches } from './next-match-queries';

function formatHeadline({ state, courtName, estimatedStartAt }: NextMatch): string {
  if (state === 'called') return `Go to ${courtName ?? 'your court'}`;
  if (state === 'playing') return courtName ? `Playing on ${courtName}` : 'Playing now';
  if (state === 'held') return 'On hold for now';
  return formatCourtAndTime(courtName, estimatedStartAt) || 'Time to be announced';
}

function formatDetails({
  opponentName,
  categoryName,
  poolName,
  round,
  matchesAheadCount,
}: NextMatch): string {
  const details = [
    opponentName ? `vs ${opponentName}` : 'Opponent to be decided',
    `${categoryName}, ${poolName ?? formatRound(round).toLowerCase()}`,
  ];
  if (matchesAheadCount === 0) details.push('You are next');
  else if (matchesAheadCount !== null)
    details.push(`${formatCount(matchesAheadCount, 'match', 'matches')} ahead`);
  return details.join(' · ');
}

/** The viewer's next match in one tournament, or without `tournamentId` in the nearest that has one. */
export function NextMatchCard({ tournamentId }: { tournamentId?: string }): ReactElement | null {
  const tournament = useNextMatches().data?.find(
    ({ id, nextMatch }) => nextMatch && id === (tournamentId ?? id),
  );
  const match = tournament?.nextMatch;
  if (!match) return null;

  const title = match.state === 'playing' ? 'Your match' : 'Your next match';
  const headline = formatHeadline(match);
  const details = formatDetails(match);
  return (
    <HeroCard
      label={`${title}: ${headline}, ${details}${match.needsCheckIn ? '. Check in at the desk' : ''}`}
      onPress={() =>
        router.push(tournamentId ? `/matches/${match.id}` : `/live?tournamentId=${tournament.id}`)
      }
    >
      <Text variant="overline" color="onHeroSecondary" numberOfLines={1}>
        {tournamentId ? title : `${title} · ${tournament.name}`}
      </Text>
      <Text variant="heading" color="onHero">
        {headline}
      </Text>
      <Text variant="caption" color="onHeroSecondary">
        {details}
      </Text>
      {match.needsCheckIn && (
        <Row>
          <Tag text="Check in at the desk" tone="warning" icon="alert" />
        </Row>
      )}
    </HeroCard>
  );
}
