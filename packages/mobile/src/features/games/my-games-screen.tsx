import type { ReactElement } from 'react';
import { PeriodListScreen, type Period } from '@/components/period-list-screen';
import { StateMessage } from '@/components/state-message';
import { GameList } from './game-list';
import { openGameList } from './game-navigation';
import { useJoinedGames } from './game-queries';

const EMPTY_TEXTS = {
  upcoming: { title: 'No games coming up', message: 'Games that you join or host appear here.' },
  past: { title: 'No past games', message: 'A game moves here once it has started.' },
};

function JoinedGames({ period }: { period: Period }): ReactElement {
  const action = { title: 'Find a game', onPress: openGameList };
  return (
    <GameList
      query={useJoinedGames(period)}
      empty={<StateMessage icon="shuttle" {...EMPTY_TEXTS[period]} action={action} />}
    />
  );
}

export function MyGamesScreen(): ReactElement {
  return (
    <PeriodListScreen title="My games" signInMessage="See the games that you have joined or host.">
      {(period) => <JoinedGames key={period} period={period} />}
    </PeriodListScreen>
  );
}
