import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { Game } from '@/api/schema';
import { Button } from '@/components/button';
import { createSubmitHandler } from '@/components/form/submit-handler';
import { useLeaveGuard } from '@/components/form/use-leave-guard';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { goBack } from '@/platform/navigation';
import { showToast } from '@/platform/toast';
import { GameFields } from './game-fields';
import { gameFormSchema, type GameFormValues } from './game-form-values';
import { useSaveGame } from './game-queries';

interface GameFormProps {
  defaultValues: GameFormValues;
  /** The game to edit. Without it, the form creates one. */
  game?: Game;
  /** Whether the default venue and time are those of a court that the host has booked. */
  isFromBooking?: boolean;
}

export function GameForm({
  defaultValues,
  game,
  isFromBooking = false,
}: GameFormProps): ReactElement {
  const form = useForm({ resolver: zodResolver(gameFormSchema), defaultValues });
  const { dirtyFields, isDirty, isSubmitting } = form.formState;
  const { mutateAsync: saveGame } = useSaveGame(game?.id);
  const allowLeaving = useLeaveGuard(isDirty);
  const playerCount = game?.playerCount ?? 1;
  const isCourtBooked = isFromBooking && !dirtyFields.venue && !dirtyFields.startsAt;

  const submit = createSubmitHandler(form, async (input) => {
    const { id } = await saveGame(input);
    allowLeaving();
    showToast(game ? 'Game updated' : 'Game created');
    if (game) goBack(`/games/${id}`);
    else router.replace(`/games/${id}`);
  });

  return (
    <Screen
      title={game ? 'Edit game' : 'Create game'}
      parentHref={game ? `/games/${game.id}` : '/'}
      footer={
        <Button
          title={game ? 'Save changes' : 'Create game'}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      {playerCount > 1 && (
        <Notice tone="info" icon="bell" text="Players who joined are told what you change." />
      )}
      <GameFields control={form.control} playerCount={playerCount} isCourtBooked={isCourtBooked} />
    </Screen>
  );
}
