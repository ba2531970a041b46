import { formatCount, sumBy } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { TournamentSummary } from '@/api/schema';
import { HeroCard } from '@/components/hero-card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { formatLocality } from '@/features/venues/venue-labels';
import { STATUS_TAGS } from './tournament-labels';

export function LiveTournamentCard({
  tournament,
}: {
  tournament: TournamentSummary;
}): ReactElement {
  const { id, name, venue, categories, liveMatchCount } = tournament;
  const entryCount = sumBy(categories, (category) => category.approvedCount);
  return (
    <HeroCard
      label={`Watch ${name} live`}
      onPress={() => router.navigate(`/live?tournamentId=${id}`)}
    >
      <Column gap="sm">
        <Row>
          <Tag {...STATUS_TAGS.live} />
          <Text variant="caption" color="onHeroSecondary">
            {liveMatchCount > 0
              ? `${formatCount(liveMatchCount, 'court')} in play`
              : 'Between matches'}
          </Text>
        </Row>
        <Column gap="none">
          <Text variant="heading" color="onHero" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="onHeroSecondary">
            {formatLocality(venue)}
          </Text>
        </Column>
        <Row justify="space-between">
          <Text variant="bodyStrong" color="onHero">
            {formatCount(categories.length, 'category', 'categories')} ·{' '}
            {formatCount(entryCount, 'entry', 'entries')}
          </Text>
          <Row gap="xs">
            <Text variant="bodyStrong" color="onHero">
              Watch
            </Text>
            <Icon name="arrowRight" size={18} color="onHero" />
          </Row>
        </Row>
      </Column>
    </HeroCard>
  );
}
