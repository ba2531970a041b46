import { formatDateRange, formatRupees } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { queryClient } from '@/api/query-client';
import type { Tournament } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { HeroCard } from '@/components/hero-card';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { ListGroup, ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { ScrollBody } from '@/components/screen';
import { Section } from '@/components/section';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { MyTournamentEntries } from '@/features/entries/my-tournament-entries';
import { NextMatchCard } from '@/features/schedule/next-match-card';
import { formatLocality } from '@/features/venues/venue-labels';
import { CategoryCard } from './category-card';
import { getStatusTag } from './tournament-labels';
import { tournamentKeys } from './tournament-queries';

function SummaryHero({ tournament }: { tournament: Tournament }): ReactElement {
  const { startDate, endDate, venue, prizePaise } = tournament;
  return (
    <HeroCard>
      <Row justify="space-between" isWrapping>
        <Text variant="heading" color="onHero">
          {formatDateRange(startDate, endDate)} {endDate.slice(0, 4)}
        </Text>
        <Tag {...getStatusTag(tournament)} />
      </Row>
      <Text color="onHeroSecondary">{venue.name}</Text>
      {prizePaise !== null && prizePaise > 0 && (
        <Row gap="xs">
          <Icon name="trophy" size={18} color="gold" />
          <Text variant="bodyStrong" color="onHero">
            {formatRupees(prizePaise)} in prizes
          </Text>
        </Row>
      )}
    </HeroCard>
  );
}

function AboutSection({
  tournament: { venue, organiser, prizeText },
}: {
  tournament: Tournament;
}): ReactElement {
  return (
    <Section title="About">
      <ListGroup>
        <ListRow
          icon="location"
          title={venue.name}
          subtitle={[venue.address, formatLocality(venue)].filter(Boolean).join(', ')}
          onPress={venue.isListed ? () => router.push(`/venues/${venue.id}`) : undefined}
        />
        {prizeText !== '' && <ListRow icon="trophy" title="Prizes" subtitle={prizeText} />}
        <ListRow
          leading={<Avatar player={organiser} size={32} />}
          title={organiser.name}
          subtitle="Organiser"
          onPress={organiser.id ? () => router.push(`/players/${organiser.id}`) : undefined}
        />
      </ListGroup>
    </Section>
  );
}

export function CategoriesTab({ tournament }: { tournament: Tournament }): ReactElement {
  return (
    <ScrollBody
      onRefresh={() =>
        queryClient.invalidateQueries({ queryKey: tournamentKeys.scope(tournament.id) })
      }
    >
      {tournament.status === 'cancelled' && (
        <Notice
          tone="danger"
          icon="block"
          text="The organiser has cancelled this tournament. Ask them about any fee that you paid."
        />
      )}
      {tournament.status === 'draft' && (
        <Notice
          tone="warning"
          icon="eyeOff"
          text="This is a draft. Only you can see it until you publish it."
        />
      )}
      <NextMatchCard tournamentId={tournament.id} />
      <SummaryHero tournament={tournament} />
      <MyTournamentEntries tournament={tournament} />
      {tournament.categories.map((category) => (
        <CategoryCard key={category.id} tournament={tournament} category={category} />
      ))}
      <AboutSection tournament={tournament} />
    </ScrollBody>
  );
}
