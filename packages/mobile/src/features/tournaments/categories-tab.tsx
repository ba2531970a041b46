import { formatCount, formatDateRange, formatRupees } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { queryClient } from '@/api/query-client';
import type { Tournament } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { HeroCard } from '@/components/hero-card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { ListGroup, ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { ScrollBody } from '@/components/screen';
import { Section } from '@/components/section';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { MyTournamentEntries } from '@/features/entries/my-tournament-entries';
import { NextMatchCard } from '@/features/schedule/next-match-card';
import { DirectionsButton } from '@/features/venues/directions-button';
import { formatAddress } from '@/features/venues/venue-labels';
import { CategoryCard } from './category-card';
import { getStatusTag } from './tournament-labels';
import { tournamentKeys } from './tournament-queries';
import { useInviteAction } from './use-invite-action';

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

/** The organiser's next step after publishing, until the first entry arrives. */
function InviteCard({ tournament }: { tournament: Tournament }): ReactElement | null {
  const inviteAction = useInviteAction(tournament);
  if (!inviteAction || tournament.categories.some(({ entryCount }) => entryCount > 0)) return null;
  return (
    <Card>
      <Column gap="xs">
        <Text variant="cardTitle" role="heading">
          Get your first entries
        </Text>
        <Text color="textSecondary">
          Send the link to your club’s groups. It opens in the app or in any browser.
        </Text>
      </Column>
      <Button variant="outline" icon="share" isCompact {...inviteAction} />
    </Card>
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
          subtitle={formatAddress(venue)}
          trailing={venue.isListed ? undefined : <DirectionsButton venue={venue} />}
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
      {tournament.viewerRole === 'organiser' && <InviteCard tournament={tournament} />}
      <MyTournamentEntries tournament={tournament} />
      <Section title={formatCount(tournament.categories.length, 'category', 'categories')} />
      {tournament.categories.map((category) => (
        <CategoryCard key={category.id} tournament={tournament} category={category} />
      ))}
      <AboutSection tournament={tournament} />
    </ScrollBody>
  );
}
