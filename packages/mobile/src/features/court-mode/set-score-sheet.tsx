import { zodResolver } from '@hookform/resolvers/zod';
import { formatScoring, type MatchLog } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { GamesField } from '@/features/matches/games-field';
import { createGamesSchema, toGameInputs } from '@/features/matches/games-schema';
import { formatSideNames } from './court-labels';
import { recordEvent } from './record-event';
import { getMatchState } from './scoring-store';

export function SetScoreSheet({
  log,
  onClose,
}: {
  log: MatchLog;
  onClose: () => void;
}): ReactElement {
  const form = useForm({
    resolver: zodResolver(z.object({ games: createGamesSchema(log.scoring) })),
    defaultValues: { games: toGameInputs(log.scoring, getMatchState(log).games) },
  });
  const saveScore = form.handleSubmit(({ games }) => {
    recordEvent(log, { type: 'setScore', games });
    onClose();
  });

  return (
    <Sheet
      title="Set score"
      subtitle={`${formatScoring(log.scoring)}. Enter the score so far, or the final result.`}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={<Button title="Save score" onPress={() => void saveScore()} />}
    >
      <GamesField control={form.control} name="games" sideNames={formatSideNames(log)} />
    </Sheet>
  );
}
