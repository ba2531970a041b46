import { isGameUpcoming } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { hasUsableData } from '@/api/query-view';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { CardsSkeleton } from '@/components/skeleton';
import { ShareButton } from '@/features/sharing/share-button';
import { useNow } from '@/platform/use-now';
import { GameActions, NextGameAction } from './game-actions';
import { GameDetails } from './game-details';
import { getCurrentStatus, getGameShareTitle } from './game-labels';
import { useGame } from './game-queries';

export function GameScreen({ id }: { id: string }): ReactElement {
  const gameQuery = useGame(id, { hasPlaceholder: true });
  const now = useNow();
  const game = hasUsableData(gameQuery) ? gameQuery.data : undefined;
  const isUpcoming = game !== undefined && isGameUpcoming(getCurrentStatus(game, now));
  return (
    <Screen
      title="Game"
      parentHref="/"
      onRefresh={gameQuery.refetch}
      actions={isUpcoming && <ShareButton title={getGameShareTitle(game)} path={`/games/${id}`} />}
      footer={game && (isUpcoming ? <GameActions game={game} /> : <NextGameAction game={game} />)}
    >
      <QueryState query={gameQuery} skeleton={<CardsSkeleton heroHeight={140} count={2} />}>
        {(game) => <GameDetails game={game} now={now} />}
      </QueryState>
    </Screen>
  );
}
