import { addDays, getIndiaDate } from '@shuttle-adda/domain';
import { router, useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { queryClient } from '@/api/query-client';
import { Button } from '@/components/button';
import { StateMessage } from '@/components/state-message';
import { GameList } from '@/features/games/game-list';
import { gameKeys, useGames } from '@/features/games/game-queries';
import { useNow } from '@/platform/use-now';
import type { GameChipFilter } from './game-filter-chips';
import { LocationPrompt } from './location-prompt';
import { NoGamesMessage } from './no-games-message';
import type { PlayLocation } from './play-location';
import type { SearchedPlace } from './searched-place';

interface OpenGamesProps {
  location: PlayLocation;
  place: SearchedPlace | null;
  filter: GameChipFilter;
  onClearFilter: () => void;
}

/** Places fill while the user is on another screen. */
function refetchStaleLists(): void {
  void queryClient.refetchQueries(
    { queryKey: gameKeys.lists, type: 'active', stale: true },
    { cancelRefetch: false },
  );
}

export function OpenGames({
  location,
  place,
  filter,
  onClearFilter,
}: OpenGamesProps): ReactElement {
  const { dayOffset, level } = filter;
  const today = getIndiaDate(useNow());
  const city = location.isNearby ? null : location.city;
  const venue = place?.venue;
  const scope = place
    ? { city: place.city, state: place.state, area: place.area || undefined, venueId: venue?.id }
    : city;
  const date = dayOffset === undefined ? undefined : addDays(today, dayOffset);
  const gamesQuery = useGames({ ...scope, date, level }, location);
  useFocusEffect(refetchStaleLists);

  const empty =
    date || level ? (
      <StateMessage
        icon="filter"
        title="No matches for these filters"
        message="Try another day or level."
        action={{ title: 'Clear filters', onPress: onClearFilter }}
      />
    ) : (
      <NoGamesMessage place={place} city={city} />
    );

  const question = place ? null : location.question;
  let header = question && <LocationPrompt question={question} />;
  if (venue?.isListed) {
    header = (
      <Button
        variant="outline"
        icon="court"
        title="Book a court here"
        onPress={() => router.push(`/venues/${venue.id}`)}
      />
    );
  }
  return <GameList key={`${date}:${level}`} query={gamesQuery} header={header} empty={empty} />;
}
