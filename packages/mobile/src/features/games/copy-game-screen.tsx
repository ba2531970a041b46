import { getNextWeeklyStart } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { FormSkeleton } from '@/components/form/form-skeleton';
import { MissingDataState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { GameForm } from './game-form';
import { getGameValues } from './game-form-values';
import { useGame } from './game-queries';

/** Creates a game with the details of game `id`, on the next day that has the same weekday. */
export function CopyGameScreen({ id }: { id: string }): ReactElement {
  const gameQuery = useGame(id);
  const game = gameQuery.data;
  if (!game) {
    return (
      <Screen title="Create game" parentHref="/">
        <MissingDataState query={gameQuery} skeleton={<FormSkeleton fieldCount={6} />} />
      </Screen>
    );
  }
  const startsAt = getNextWeeklyStart(new Date(game.startsAt), new Date()).toISOString();
  return <GameForm defaultValues={getGameValues({ ...game, startsAt })} />;
}
