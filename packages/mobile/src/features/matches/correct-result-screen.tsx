import { zodResolver } from '@hookform/resolvers/zod';
import {
  formatGames,
  hasTournamentEnded,
  MAX_CORRECTION_REASON_LENGTH,
  SIDES,
} from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { NotAllowedState } from '@/components/error-state';
import { FormChoiceField } from '@/components/form/choice-field';
import { FormSkeleton } from '@/components/form/form-skeleton';
import { createSubmitHandler } from '@/components/form/submit-handler';
import { FormTextField } from '@/components/form/text-field';
import { useLeaveGuard } from '@/components/form/use-leave-guard';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { SignInGate } from '@/components/sign-in-gate';
import { goBack } from '@/platform/navigation';
import { showToast } from '@/platform/toast';
import { GamesField } from './games-field';
import { createGamesSchema, toGameInputs } from './games-schema';
import { useCorrectResult, type MatchDetail } from './match-detail-queries';
import { getSideNames } from './match-labels';
import { MatchLoader } from './match-loader';

const TITLE = 'Correct result';

const correctionFields = {
  retiredSide: z.enum(SIDES).nullable(),
  reason: z.string().trim().min(1, 'Say why the result changes.'),
};

function CorrectionForm(detail: MatchDetail): ReactElement {
  const { match } = detail;
  const matchHref = `/matches/${match.id}` as const;
  const sideNames = getSideNames(detail);
  const correction = useCorrectResult(match);
  const form = useForm({
    resolver: zodResolver(
      z.object({ ...correctionFields, games: createGamesSchema(match.scoring) }),
    ),
    defaultValues: {
      games: toGameInputs(match.scoring, match.games),
      retiredSide: match.retiredSide,
      reason: '',
    },
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  const saveCorrection = createSubmitHandler(form, async (values) => {
    const isUnchanged =
      formatGames(values.games) === formatGames(match.games) &&
      values.retiredSide === match.retiredSide;
    if (isUnchanged) {
      form.setError('games', { message: 'This is the same as the confirmed result.' });
      return;
    }
    await correction.mutateAsync(values);
    showToast('Result corrected');
    allowLeaving();
    goBack(matchHref);
  });

  return (
    <Screen
      title={TITLE}
      subtitle={`Confirmed as ${formatGames(match.games)}`}
      parentHref={matchHref}
      width="form"
      footer={
        <>
          {correction.error && (
            <Notice tone="danger" icon="alert" text={getErrorMessage(correction.error)} />
          )}
          <Button
            title="Save correction"
            isLoading={correction.isPending}
            onPress={saveCorrection}
          />
        </>
      }
    >
      <Notice text="Standings and later rounds follow the new result. Everyone sees it marked “Corrected”." />
      <Card>
        <GamesField control={form.control} name="games" sideNames={sideNames} />
      </Card>
      <FormChoiceField
        control={form.control}
        name="retiredSide"
        label="Did a side retire?"
        hint="If so, enter the score at that moment."
        options={[
          { value: null, label: 'No' },
          ...SIDES.map((side) => ({ value: side, label: sideNames[side] })),
        ]}
      />
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="Kept in the category's history, with your name."
        placeholder="The scorer swapped the sides"
        maxLength={MAX_CORRECTION_REASON_LENGTH}
        multiline
      />
    </Screen>
  );
}

function findAccessProblem({ match, tournament }: MatchDetail): string | null {
  if (tournament.viewerRole !== 'organiser') return 'Only the organiser can correct a result.';
  if (hasTournamentEnded(tournament.status))
    return 'Results are final once a tournament has ended.';
  return match.status === 'done' ? null : 'Only a confirmed result can be corrected.';
}

export function CorrectResultScreen({ matchId }: { matchId: string }): ReactElement {
  return (
    <MatchLoader matchId={matchId} title={TITLE} skeleton={<FormSkeleton fieldCount={4} />}>
      {(detail) => {
        const problem = findAccessProblem(detail);
        if (problem === null) return <CorrectionForm {...detail} />;
        return (
          <Screen title={TITLE} parentHref={`/matches/${matchId}`}>
            <SignInGate message="Sign in as the organiser to correct this result.">
              <NotAllowedState message={problem} />
            </SignInGate>
          </Screen>
        );
      }}
    </MatchLoader>
  );
}
