import type { ReactElement } from 'react';
import { StateMessage } from '@/components/state-message';
import { openNewGame } from '@/features/games/game-navigation';
import { shareLocation, type PlayCity } from './play-location';
import type { SearchedPlace } from './searched-place';

interface NoGamesMessageProps {
  place: SearchedPlace | null;
  /** The city to which the list is limited when no place is searched. */
  city: PlayCity | null;
}

export function NoGamesMessage({ place, city }: NoGamesMessageProps): ReactElement {
  if (city && !place) {
    return (
      <StateMessage
        icon="shuttle"
        title={`No open games in ${city.city}`}
        message="Create the first one, or use your location to see the closest games elsewhere."
        action={{ title: 'See games near me', onPress: shareLocation }}
      />
    );
  }
  const venue = place?.venue;
  return (
    <StateMessage
      icon="shuttle"
      title={place ? `No open games ${venue ? 'at' : 'in'} ${place.title}` : 'No open games yet'}
      message="Create one, and players nearby can join you."
      action={{ title: 'Create the first game', onPress: () => openNewGame(venue?.id) }}
    />
  );
}
