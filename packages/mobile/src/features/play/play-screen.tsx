import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { SearchField } from '@/components/form/search-field';
import { Row } from '@/components/layout';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { openNewGame } from '@/features/games/game-navigation';
import { InboxButton } from '@/features/inbox/inbox-button';
import { useTileUrl } from '@/features/map/map-queries';
import { useHardwareBack } from '@/platform/use-hardware-back';
import { shadows } from '@/theme';
import { CourtViewChips } from './court-view-chips';
import { Courts } from './courts';
import { GameFilterChips, type GameChipFilter } from './game-filter-chips';
import { LocationChip } from './location-chip';
import { OpenGames } from './open-games';
import { usePlayLocation } from './play-location';
import { SearchResults } from './search-results';
import type { SearchedPlace } from './searched-place';

const TABS = [
  { value: 'games', label: 'Games' },
  { value: 'courts', label: 'Courts' },
] as const;

type PlayTab = (typeof TABS)[number]['value'];

function selectTab(tab: PlayTab): void {
  router.setParams({ tab });
}

export function PlayScreen({ tab }: { tab: PlayTab }): ReactElement {
  const location = usePlayLocation();
  const tileUrl = useTileUrl();
  const [text, setText] = useState('');
  const [place, setPlace] = useState<SearchedPlace | null>(null);
  const [filter, setFilter] = useState<GameChipFilter>({});
  const [isMapShown, setIsMapShown] = useState(false);
  const searchText = text.trim();
  const isSearching = searchText !== '';
  const isGamesTab = tab === 'games';

  function clearSearch(): void {
    if (isSearching) setText('');
    else setPlace(null);
  }
  // Play is the first screen, where Android's back button would otherwise close the app.
  useHardwareBack(isSearching || place ? clearSearch : undefined);

  function selectPlace(nextPlace: SearchedPlace): void {
    const { venue } = nextPlace;
    Keyboard.dismiss();
    if (venue?.isListed && !isGamesTab) return router.push(`/venues/${venue.id}`);
    // A typed venue has games, but no courts to book.
    if (venue) selectTab('games');
    setPlace(nextPlace);
    setText('');
  }

  const placeTitle = isGamesTab ? place?.title : place?.area || place?.city;
  const controls = (
    <>
      <SegmentedControl options={TABS} value={tab} onChange={selectTab} />
      {placeTitle !== undefined && (
        <Row>
          <Chip
            kind="button"
            icon="close"
            isSelected
            title={placeTitle}
            label={`Stop showing only ${placeTitle}`}
            onPress={() => setPlace(null)}
          />
        </Row>
      )}
      {isGamesTab && <GameFilterChips filter={filter} onChange={setFilter} />}
      {!isGamesTab && tileUrl !== null && (
        <CourtViewChips isMapShown={isMapShown} onChange={setIsMapShown} />
      )}
    </>
  );

  // A new key starts the list at its top, and the map on the new place.
  const scopeKey = JSON.stringify([location.isNearby, location.city, place]);
  const list = isGamesTab ? (
    <OpenGames
      key={scopeKey}
      location={location}
      place={place}
      filter={filter}
      onClearFilter={() => setFilter({})}
    />
  ) : (
    <Courts
      key={scopeKey}
      location={location}
      place={place}
      tileUrl={isMapShown ? tileUrl : null}
    />
  );

  return (
    <Screen
      title="Play"
      isScrollable={false}
      actions={
        <>
          <LocationChip location={location} onChange={() => setPlace(null)} />
          <InboxButton />
        </>
      }
      toolbar={
        <>
          <SearchField label="Search venue, city or area" value={text} onChangeText={setText} />
          {!isSearching && controls}
        </>
      }
      floatingAction={
        isGamesTab &&
        !isSearching && (
          <Button
            icon="add"
            title="Create game"
            style={styles.floating}
            onPress={() => openNewGame(place?.venue?.id)}
          />
        )
      }
    >
      {isSearching ? (
        <SearchResults
          text={searchText}
          preferredCity={location.city?.city}
          onSelect={selectPlace}
          onClear={clearSearch}
        />
      ) : (
        list
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ floating: { boxShadow: shadows.floating } });
