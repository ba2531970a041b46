import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VenueSummary } from '@/api/schema';
import { SearchField } from '@/components/form/search-field';
import { ListRow } from '@/components/list-row';
import { QueryState } from '@/components/query-state';
import { Sheet } from '@/components/sheet';
import { RowsSkeleton } from '@/components/skeleton';
import { StateMessage } from '@/components/state-message';
import { useCourts } from '@/features/play/court-queries';
import { usePlayLocation } from '@/features/play/play-location';
import { usePlaceSearch } from '@/features/search/search-queries';
import { formatLocality } from '@/features/venues/venue-labels';
import { spacing } from '@/theme';
import { createChosenVenue, type ChosenVenue } from './chosen-venue';

type OnSelect = (venue: ChosenVenue) => void;

interface VenueRowsProps {
  venues: Omit<VenueSummary, 'isListed'>[];
  onSelect: OnSelect;
}

function VenueRows({ venues, onSelect }: VenueRowsProps): ReactElement | ReactElement[] {
  if (venues.length === 0) {
    return (
      <StateMessage
        icon="venue"
        title="No listed venue found"
        message="Only venues that take bookings in Shuttle Adda are listed."
      />
    );
  }
  return venues.map((venue) => (
    <ListRow
      key={venue.id}
      icon="venue"
      title={venue.name}
      subtitle={formatLocality(venue)}
      trailing={null}
      onPress={() => onSelect(createChosenVenue({ ...venue, isListed: true }))}
    />
  ));
}

function SuggestedVenues({ onSelect }: { onSelect: OnSelect }): ReactElement {
  return (
    <QueryState query={useCourts(usePlayLocation(), null)} skeleton={<RowsSkeleton />}>
      {(venues) => <VenueRows venues={venues} onSelect={onSelect} />}
    </QueryState>
  );
}

function MatchingVenues({ text, onSelect }: { text: string; onSelect: OnSelect }): ReactElement {
  const searchQuery = usePlaceSearch(text, usePlayLocation().city?.city);
  return (
    <QueryState query={searchQuery} skeleton={<RowsSkeleton />}>
      {({ venues }) => (
        <VenueRows venues={venues.filter((venue) => venue.isListed)} onSelect={onSelect} />
      )}
    </QueryState>
  );
}

interface VenueListSheetProps {
  title: string;
  onSelect: OnSelect;
  onTypeVenue?: (searchText: string) => void;
  onClose: () => void;
}

export function VenueListSheet(props: VenueListSheetProps): ReactElement {
  const { title, onSelect, onTypeVenue, onClose } = props;
  const [text, setText] = useState('');
  const searchText = text.trim();
  return (
    <Sheet title={title} isTall onClose={onClose}>
      <SearchField label="Search venues" value={text} onChangeText={setText} />
      <View style={styles.rows}>
        {onTypeVenue && (
          <ListRow
            icon="edit"
            title="Type in a venue"
            subtitle="For a hall or club that is not listed"
            onPress={() => onTypeVenue(searchText)}
          />
        )}
        {searchText === '' ? (
          <SuggestedVenues onSelect={onSelect} />
        ) : (
          <MatchingVenues text={searchText} onSelect={onSelect} />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg },
});
