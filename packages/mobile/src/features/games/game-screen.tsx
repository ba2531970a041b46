import { isGameUpcoming } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { CardsSkeleton } from '@/components/skeleton';
import { ShareButton } from '@/features/sharing/share-button';
import { useNow } from '@/platform/use-now';
import { GameActions } from './game-actions';
import { GameDetails } from './game-details';
import { describeGameTime, getCurrentStatus } from './game-labels';
import { useGame } from './game-queries';

export function GameScreen({ id }: { id: string }): ReactElement {
  const gameQuery = useGame(id);
  const now = useNow();
  const game = gameQuery.data;
  const isUpcoming = game !== undefined && isGameUpcoming(getCurrentStatus(game, now));
  return (
    <Screen
      title="Game"
      parentHref="/"
      onRefresh={gameQuery.refetch}
      actions={
        isUpcoming && (
          <ShareButton
            title={`Badminton at ${game.venue.name}, ${describeGameTime(game)}`}
            path={`/games/${id}`}
          />
        )
      }
      footer={isUpcoming && <GameActions game={game} />}
    >
      <QueryState query={gameQuery} skeleton={<CardsSkeleton heroHeight={140} count={2} />}>
        {(game) => <GameDetails game={game} now={now} />}
      </QueryState>
    </Screen>
  );
}
