import type { ReactElement } from 'react';
import type { SearchResults as Results } from '@/api/schema';
import { ListGroup, ListRow } from '@/components/list-row';
import { QueryState } from '@/components/query-state';
import { ScrollBody } from '@/components/screen';
import { Section } from '@/components/section';
import { RowsSkeleton } from '@/components/skeleton';
import { StateMessage } from '@/components/state-message';
import { Text } from '@/components/text';
import { usePlaceSearch } from '@/features/search/search-queries';
import { formatLocality } from '@/features/venues/venue-labels';
import type { SearchedPlace } from './searched-place';

interface SearchResultsProps {
  text: string;
  preferredCity: string | undefined;
  onSelect: (place: SearchedPlace) => void;
  onClear: () => void;
}

function Matches({
  results,
  onSelect,
  onClear,
}: { results: Results } & Pick<SearchResultsProps, 'onSelect' | 'onClear'>): ReactElement {
  const { places, venues, isApproximate } = results;
  if (places.length + venues.length === 0) {
    return (
      <StateMessage
        icon="search"
        title="Nothing found"
        message="No court or game is listed under that name yet. Try a nearby area or city."
        action={{ title: 'Back to the list', onPress: onClear }}
      />
    );
  }
  return (
    <>
      {isApproximate && <Text color="textSecondary">No exact match. These are close.</Text>}
      {places.length > 0 && (
        <Section title="Cities and areas">
          <ListGroup>
            {places.map((place) => (
              <ListRow
                key={`${formatLocality(place)}, ${place.state}`}
                icon={place.area ? 'location' : 'city'}
                title={place.area || place.city}
                subtitle={place.area ? place.city : place.state}
                onPress={() => onSelect({ ...place, title: place.area || place.city })}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {venues.length > 0 && (
        <Section title="Venues">
          <ListGroup>
            {venues.map((venue) => (
              <ListRow
                key={venue.id}
                icon="venue"
                title={venue.name}
                subtitle={formatLocality(venue)}
                onPress={() => onSelect({ ...venue, title: venue.name, venue })}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

export function SearchResults({
  text,
  preferredCity,
  ...handlers
}: SearchResultsProps): ReactElement {
  return (
    <ScrollBody>
      <QueryState query={usePlaceSearch(text, preferredCity)} skeleton={<RowsSkeleton />}>
        {(results) => <Matches results={results} {...handlers} />}
      </QueryState>
    </ScrollBody>
  );
}
