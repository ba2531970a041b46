import { hasTournamentEnded } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Tournament } from '@/api/schema';
import { confirmAction } from '@/components/confirm-dialog';
import { NotAllowedState } from '@/components/error-state';
import { FormSkeleton } from '@/components/form/form-skeleton';
import { IconButton } from '@/components/icon-button';
import { ProgressBar } from '@/components/progress-bar';
import { Screen } from '@/components/screen';
import { OrganiserGate } from '@/features/tournaments/organiser-gate';
import { useDeleteDraft } from '@/features/tournaments/tournament-queries';
import { showToast } from '@/platform/toast';
import { BasicsStep } from './basics-step';
import { CategoriesStep } from './categories-step';
import { FormatStep } from './format-step';
import { ReviewStep } from './review-step';
import { ScoringStep } from './scoring-step';
import { useWizard } from './use-wizard';
import { WizardFooter } from './wizard-footer';
import { STEP_TITLES } from './wizard-form';

const EDIT_TITLE = 'Edit tournament';
const STEP_COMPONENTS = {
  Basics: BasicsStep,
  Categories: CategoriesStep,
  Format: FormatStep,
  Scoring: ScoringStep,
  Review: ReviewStep,
};

function DeleteDraftButton({
  tournamentId,
  allowLeaving,
}: {
  tournamentId: string;
  allowLeaving: () => void;
}): ReactElement {
  const deleteDraft = useDeleteDraft(tournamentId);
  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this draft?',
      message: 'Its categories and settings are deleted too.',
      confirmTitle: 'Delete draft',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteDraft.mutate(undefined, {
      onSuccess: () => {
        allowLeaving();
        showToast('Draft deleted');
        router.dismissTo('/me/tournaments');
      },
    });
  }
  return <IconButton icon="delete" label="Delete draft" onPress={() => void confirmDeletion()} />;
}

export function WizardScreen({ tournament }: { tournament?: Tournament }): ReactElement {
  const wizard = useWizard(tournament);
  const { form, step, setStep, tournamentId, isDraft, allowLeaving } = wizard;
  const stepIndex = STEP_TITLES.indexOf(step);
  const previousStep = STEP_TITLES[stepIndex - 1];
  const StepContent = STEP_COMPONENTS[step];
  const stepText = `Step ${stepIndex + 1} of ${STEP_TITLES.length} · ${step}`;
  const isDraftSaved = isDraft && tournamentId !== null && !form.formState.isDirty;

  return (
    <Screen
      title={isDraft ? 'New tournament' : EDIT_TITLE}
      subtitle={isDraftSaved ? `${stepText} · Draft saved` : stepText}
      parentHref="/tournaments"
      onBack={previousStep && (() => setStep(previousStep))}
      actions={
        isDraft &&
        tournamentId !== null && (
          <DeleteDraftButton tournamentId={tournamentId} allowLeaving={allowLeaving} />
        )
      }
      toolbar={<ProgressBar label={stepText} value={stepIndex + 1} max={STEP_TITLES.length} />}
      scrollKey={step}
      footer={<WizardFooter wizard={wizard} />}
    >
      <StepContent form={form} onOpenStep={setStep} />
    </Screen>
  );
}

export function EditTournamentScreen({ id }: { id: string }): ReactElement {
  return (
    <OrganiserGate tournamentId={id} title={EDIT_TITLE} skeleton={<FormSkeleton fieldCount={6} />}>
      {(tournament) =>
        hasTournamentEnded(tournament.status) ? (
          <Screen title={EDIT_TITLE} parentHref={`/tournaments/${id}`}>
            <NotAllowedState
              message={`This tournament is ${tournament.status}, so it can no longer be edited.`}
            />
          </Screen>
        ) : (
          <WizardScreen tournament={tournament} />
        )
      }
    </OrganiserGate>
  );
}
