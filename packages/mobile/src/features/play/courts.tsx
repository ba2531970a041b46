import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { VenueCard } from '@/api/schema';
import { runIfSignedIn } from '@/api/sign-in-guard';
import { Column } from '@/components/layout';
import { Notice } from '@/components/notice';
import { PagedList } from '@/components/paged-list';
import { Section } from '@/components/section';
import { StateMessage } from '@/components/state-message';
import { CourtCard, CourtCardsSkeleton } from './court-card';
import { CourtMap } from './court-map';
import { useCourts } from './court-queries';
import { LocationPrompt } from './location-prompt';
import type { PlayLocation } from './play-location';
import type { SearchedPlace } from './searched-place';

interface CourtsProps {
  location: PlayLocation;
  place: SearchedPlace | null;
  /** Null shows the list. */
  tileUrl: string | null;
}

function openNewVenue(): void {
  runIfSignedIn(() => router.push('/venues/new'));
}

export function Courts({ location, place, tileUrl }: CourtsProps): ReactElement {
  const courtsQuery = useCourts(location, place);
  const venues = courtsQuery.data ?? [];
  const isGroupedByCity = !location.isNearby && !place;
  const question = place ? null : location.question;
  const [firstVenue] = venues;
  const cityName = location.city?.city;
  const isCityEmpty = isGroupedByCity && cityName && firstVenue && firstVenue.city !== cityName;

  const renderVenue = (venue: VenueCard, index: number): ReactElement => (
    <Column>
      {isGroupedByCity && venue.city !== venues[index - 1]?.city && <Section title={venue.city} />}
      <CourtCard venue={venue} />
    </Column>
  );

  function renderList(notice: string | null): ReactElement {
    const header = (
      <>
        {question && <LocationPrompt question={question} />}
        {notice !== null && <Notice text={notice} />}
      </>
    );
    return (
      <PagedList
        query={courtsQuery}
        getKey={(venue) => venue.id}
        renderItem={renderVenue}
        skeleton={<CourtCardsSkeleton />}
        header={question || notice ? header : null}
        empty={
          <StateMessage
            icon="court"
            title={
              place ? `No courts listed in ${place.area || place.city}` : 'No courts listed yet'
            }
            message="Run a badminton venue? List it, and players can book it here."
            action={{ title: 'List your venue', onPress: openNewVenue }}
          />
        }
      />
    );
  }

  if (!tileUrl || !firstVenue) {
    return renderList(isCityEmpty ? `No courts are listed in ${cityName} yet.` : null);
  }
  return (
    <CourtMap
      tileUrl={tileUrl}
      venues={venues}
      canLoadMore={!place}
      fallback={renderList('The map did not load, so here is the list.')}
    />
  );
}
