import { isGameUpcoming } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { NotAllowedState } from '@/components/error-state';
import { FormSkeleton } from '@/components/form/form-skeleton';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { SignInGate } from '@/components/sign-in-gate';
import { GameForm } from './game-form';
import { getGameValues } from './game-form-values';
import { useGame } from './game-queries';

export function EditGameScreen({ id }: { id: string }): ReactElement {
  const gameQuery = useGame(id);
  const game = gameQuery.data;
  // Once open, the form stays, so that an expired session does not discard the input.
  const [isFormOpen, setIsFormOpen] = useState(false);
  if (!isFormOpen && game?.viewerRole === 'host' && isGameUpcoming(game.status))
    setIsFormOpen(true);

  if (game && isFormOpen) return <GameForm game={game} defaultValues={getGameValues(game)} />;
  return (
    <Screen title="Edit game" parentHref={`/games/${id}`}>
      <SignInGate message="Only the host can edit this game.">
        <QueryState query={gameQuery} skeleton={<FormSkeleton fieldCount={6} />}>
          {({ viewerRole }) => (
            <NotAllowedState
              message={
                viewerRole === 'host'
                  ? 'A game that has started or was cancelled cannot be edited.'
                  : 'Only the host can edit this game.'
              }
            />
          )}
        </QueryState>
      </SignInGate>
    </Screen>
  );
}
