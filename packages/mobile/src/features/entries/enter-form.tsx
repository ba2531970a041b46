import { zodResolver } from '@hookform/resolvers/zod';
import { isCategoryFull } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { Category, Entry, Tournament } from '@/api/schema';
import { runIfSignedIn } from '@/api/sign-in-guard';
import { Button } from '@/components/button';
import { createSubmitHandler } from '@/components/form/submit-handler';
import { useLeaveGuard } from '@/components/form/use-leave-guard';
import { Column } from '@/components/layout';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { Screen } from '@/components/screen';
import { CategoryChoice } from './category-choice';
import { useCreateEntry, useOwnEntries } from './entry-queries';
import { countEntrySteps } from './entry-steps';
import { MyTournamentEntries } from './my-tournament-entries';
import { isDraftEmpty, optionalPlayerSchema } from './player-draft';
import { PlayerField } from './player-field';

const enterFormSchema = z.object({ partner: optionalPlayerSchema });

function getRefusal(category: Category, ownEntry: Entry | undefined): string | null {
  if (ownEntry && ownEntry.viewerRole !== 'invitee') return 'Already entered';
  if (category.isDrawn) return 'Draw made';
  return isCategoryFull(category) ? 'Full' : null;
}

/** The category and partner steps. The entry is then created, and its own screen takes the payment. */
export function EnterForm({
  tournament,
  initialCategoryId,
}: {
  tournament: Tournament;
  initialCategoryId?: string;
}): ReactElement {
  const { categories } = tournament;
  const [categoryId, setCategoryId] = useState(
    categories.length === 1 ? categories[0]?.id : initialCategoryId,
  );
  const [step, setStep] = useState<1 | 2>(1);
  const { data: ownEntries = [] } = useOwnEntries('upcoming', tournament.id);
  const createEntry = useCreateEntry(tournament.id);
  const form = useForm({
    resolver: zodResolver(enterFormSchema),
    defaultValues: { partner: { kind: 'account', text: '' } },
  });
  const hasPartner = !isDraftEmpty(useWatch({ control: form.control, name: 'partner' }));
  const allowLeaving = useLeaveGuard(hasPartner);

  const findOwnEntry = (id?: string): Entry | undefined =>
    ownEntries.find((entry) => entry.category.id === id);
  const category = categories.find(
    (category) => category.id === categoryId && !getRefusal(category, findOwnEntry(category.id)),
  );
  const isPartnerStep = step === 2 && category !== undefined;
  const isPartnerStepNext = !isPartnerStep && category?.type === 'doubles';
  const stepNumber = isPartnerStep ? 2 : 1;
  const stepCount = countEntrySteps(category ?? { type: 'doubles', feePaise: 1 });

  const submitEntry = createSubmitHandler(form, async ({ partner }) => {
    if (!category) return;
    const entry = await createEntry.mutateAsync({ categoryId: category.id, partner });
    allowLeaving();
    router.replace(`/entries/${entry.id}`);
  });

  function selectCategory({ id, type }: Category): void {
    setCategoryId(id);
    if (type === 'singles') form.reset();
  }

  const submitTitle = category?.feePaise === 0 ? 'Submit entry' : 'Continue to payment';
  return (
    <Screen
      title={isPartnerStep ? 'Add your partner' : 'Pick a category'}
      subtitle={`Step ${stepNumber} of ${stepCount} · ${isPartnerStep ? category.name : tournament.name}`}
      parentHref={`/tournaments/${tournament.id}`}
      onBack={isPartnerStep ? () => setStep(1) : undefined}
      width="form"
      toolbar={<ProgressBar label="Entry progress" value={stepNumber} max={stepCount} />}
      footer={
        <Button
          title={category && !isPartnerStepNext ? submitTitle : 'Continue'}
          isDisabled={!category}
          isLoading={createEntry.isPending}
          onPress={() => runIfSignedIn(isPartnerStepNext ? () => setStep(2) : submitEntry)}
        />
      }
    >
      {isPartnerStep ? (
        <>
          <PlayerField control={form.control} name="partner" subject="Partner" />
          <Notice text="No partner yet? Leave this empty and add one before the draw. One fee covers the pair." />
        </>
      ) : (
        <>
          <Column role="radiogroup" aria-label="Category">
            {categories.map((option) => (
              <CategoryChoice
                key={option.id}
                category={option}
                isSelected={option === category}
                refusal={getRefusal(option, findOwnEntry(option.id))}
                onSelect={() => selectCategory(option)}
              />
            ))}
          </Column>
          <MyTournamentEntries tournament={tournament} />
        </>
      )}
      {findOwnEntry(category?.id) && (
        <Notice
          tone="warning"
          icon="alert"
          text="You are invited to another entry in this category. Entering declines that invitation."
        />
      )}
    </Screen>
  );
}
