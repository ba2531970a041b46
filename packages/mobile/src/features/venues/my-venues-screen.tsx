import { formatCount } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Venue } from '@/api/schema';
import { Card } from '@/components/card';
import { DashedTile } from '@/components/form/dashed-tile';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { SignInGate } from '@/components/sign-in-gate';
import { StateMessage } from '@/components/state-message';
import { Tag, type TagProps } from '@/components/tag';
import { Text } from '@/components/text';
import { formatLocality } from './venue-labels';
import { VenuePhoto } from './venue-photo';
import { useOwnVenues } from './venue-queries';

const LIST_VENUE = { title: 'List a venue', onPress: () => router.push('/venues/new') };

function getStatusTag({ status, missingItems }: Venue): TagProps {
  if (status === 'published') return { text: 'Published', tone: 'success' };
  if (missingItems.length === 0) return { text: 'Ready to publish', tone: 'primary' };
  return { text: `Draft · ${formatCount(missingItems.length, 'step')} left`, tone: 'warning' };
}

function OwnVenueCard({ venue }: { venue: Venue }): ReactElement {
  const statusTag = getStatusTag(venue);
  return (
    <Card
      label={`${venue.name}, ${statusTag.text}`}
      onPress={() => router.push(`/venues/${venue.id}/desk`)}
    >
      <Row gap="md">
        <VenuePhoto venue={venue} isThumbnail />
        <Column gap="xs" align="flex-start" isFlexible>
          <Text variant="cardTitle">{venue.name}</Text>
          <Text variant="caption" color="textSecondary">
            {formatLocality(venue)}
          </Text>
          <Tag {...statusTag} />
        </Column>
        <Icon name="chevronRight" size={20} color="textSecondary" />
      </Row>
    </Card>
  );
}

function OwnVenueList(): ReactElement {
  const query = useOwnVenues();
  return (
    <PagedList
      query={query}
      getKey={(venue) => venue.id}
      renderItem={(venue) => <OwnVenueCard venue={venue} />}
      footer={query.data?.length ? <DashedTile icon="add" {...LIST_VENUE} /> : null}
      empty={
        <StateMessage
          icon="venue"
          title="Do you run a venue?"
          message="List your courts, take bookings from players, and replace the paper register."
          action={LIST_VENUE}
        />
      }
    />
  );
}

export function MyVenuesScreen(): ReactElement {
  return (
    <Screen title="My venues" parentHref="/me" isScrollable={false}>
      <SignInGate message="Sign in to list a venue or open its desk.">
        <OwnVenueList />
      </SignInGate>
    </Screen>
  );
}
