import { zodResolver } from '@hookform/resolvers/zod';
import { MISSING_UPI_ID_MESSAGE, needsUpiId } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { ApiError } from '@/api/errors';
import type { Tournament, TournamentInput } from '@/api/schema';
import { createSubmitHandler } from '@/components/form/submit-handler';
import { useLeaveGuard } from '@/components/form/use-leave-guard';
import {
  useChangeTournamentStatus,
  useSaveTournament,
} from '@/features/tournaments/tournament-queries';
import { goBack } from '@/platform/navigation';
import { showErrorToast, showToast } from '@/platform/toast';
import {
  createWizardValues,
  STEP_TITLES,
  wizardSchema,
  type Step,
  type WizardForm,
} from './wizard-form';

export interface Wizard {
  form: WizardForm;
  step: Step;
  setStep(step: Step): void;
  /** Null until the first step is saved. */
  tournamentId: string | null;
  isDraft: boolean;
  isSaving: boolean;
  submitStep(): void;
  /** Saves and leaves from any step, and publishes a draft. */
  submitAll(): void;
  allowLeaving(): void;
}

function getFormPath(apiPath: string): string {
  return apiPath.replace(/^(venue|courtNames)\..*/, '$1');
}

function findStepOfError(error: unknown): Step | undefined {
  const [apiPath] = error instanceof ApiError ? Object.keys(error.fields) : [];
  if (!apiPath) return undefined;
  return apiPath.startsWith('categories') ? 'Categories' : 'Basics';
}

/** A draft is saved after every step. A published tournament changes only on `submitAll`. */
export function useWizard(tournament?: Tournament): Wizard {
  const form = useForm({
    resolver: zodResolver(wizardSchema),
    defaultValues: createWizardValues(tournament),
  });
  const [step, setStep] = useState<Step>('Basics');
  const [tournamentId, setTournamentId] = useState(tournament?.id ?? null);
  const [isDraft] = useState(!tournament || tournament.status === 'draft');
  const saveTournament = useSaveTournament();
  const changeStatus = useChangeTournamentStatus();
  const { isDirty } = form.formState;
  const allowLeaving = useLeaveGuard(isDirty);

  // The form can open on a cached copy, and saving that would undo edits from another device.
  const formVersion = useRef(tournament?.version ?? 0);
  useEffect(() => {
    if (!tournament || isDirty || tournament.version <= formVersion.current) return;
    formVersion.current = tournament.version;
    form.reset(createWizardValues(tournament), { keepErrors: true });
  }, [form, tournament, isDirty]);

  async function save(body: TournamentInput): Promise<string> {
    // A repeated creation returns the draft as it was first sent, without the edits since.
    const isRepeatedCreation = tournamentId === null && saveTournament.isError;
    const id = isRepeatedCreation
      ? (await saveTournament.mutateAsync({ id: null, body })).id
      : tournamentId;
    const saved = await saveTournament.mutateAsync({ id, body });
    formVersion.current = saved.version;
    const { venue, categories } = createWizardValues(saved);
    form.reset({ ...form.getValues(), venue, categories });
    setTournamentId(saved.id);
    return saved.id;
  }

  async function finish(body: TournamentInput): Promise<void> {
    const id = await save(body);
    if (isDraft) await changeStatus.mutateAsync({ id, status: 'open' });
    allowLeaving();
    showToast(isDraft ? 'Published. Entries are open.' : 'Changes saved');
    if (isDraft) router.replace(`/tournaments/${id}`);
    else goBack(`/tournaments/${id}`);
  }

  async function advance(body: TournamentInput): Promise<void> {
    if (step === 'Categories' && !body.categories?.length) {
      form.setError('categories', { message: 'Add at least one category.' });
      return;
    }
    const nextStep = STEP_TITLES[STEP_TITLES.indexOf(step) + 1];
    if (isDraft && isDirty) await save(body);
    // Checked after the save, so that the categories are kept while the organiser finds the ID.
    if (step === 'Categories' && !body.upiId && needsUpiId(body.categories ?? [])) {
      form.setError('upiId', { message: MISSING_UPI_ID_MESSAGE }, { shouldFocus: true });
      showErrorToast('An entry fee needs a UPI ID.');
      return;
    }
    setStep(nextStep ?? step);
  }

  /** A refusal opens the step that holds its field. */
  function createStepHandler(submit: (body: TournamentInput) => Promise<void>): () => void {
    return createSubmitHandler(
      form,
      (body) =>
        submit(body).catch((error: unknown) => {
          setStep(findStepOfError(error) ?? step);
          throw error;
        }),
      getFormPath,
    );
  }

  return {
    form,
    step,
    setStep,
    tournamentId,
    isDraft,
    isSaving: saveTournament.isPending || changeStatus.isPending,
    submitStep: createStepHandler(advance),
    submitAll: createStepHandler(finish),
    allowLeaving,
  };
}
