import { zodResolver } from '@hookform/resolvers/zod';
import { formatRupees, getIndiaDate, isCategoryFull } from '@shuttle-adda/domain';
import { useEffect, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { Tournament } from '@/api/schema';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FormChoiceField } from '@/components/form/choice-field';
import { SwitchField } from '@/components/form/inline-fields';
import { createSubmitHandler } from '@/components/form/submit-handler';
import { useLeaveGuard } from '@/components/form/use-leave-guard';
import { Screen } from '@/components/screen';
import { formatSlots } from '@/features/entries/entry-labels';
import {
  isDraftEmpty,
  optionalPlayerSchema,
  requiredPlayerSchema,
  type PlayerDraft,
} from '@/features/entries/player-draft';
import { PlayerField } from '@/features/entries/player-field';
import { formatFee } from '@/features/tournaments/tournament-labels';
import { showToast } from '@/platform/toast';
import { useCreateDeskEntry, useDeskEntries } from '../desk-queries';
import { CategoryNotice } from './category-notice';

const EMPTY_PLAYER: PlayerDraft = { kind: 'typed', text: '' };
const FORM_PATHS: Record<string, string> = { 'players.0': 'player', 'players.1': 'partner' };

const deskEntrySchema = z.object({
  categoryId: z.string().min(1, 'Choose a category.'),
  player: requiredPlayerSchema,
  partner: optionalPlayerSchema,
  checkedIn: z.boolean(),
});

interface DeskEntryFormProps {
  tournament: Tournament;
  initialCategoryId?: string;
}

/** Stays open after a save, with the category kept, since walk-ins come in a queue. */
export function DeskEntryForm({ tournament, initialCategoryId }: DeskEntryFormProps): ReactElement {
  const { categories } = tournament;
  const { data: deskEntries } = useDeskEntries(tournament.id);
  const createEntry = useCreateDeskEntry(tournament.id);
  const initialCategory =
    categories.length === 1 ? categories[0] : categories.find(({ id }) => id === initialCategoryId);
  const form = useForm({
    resolver: zodResolver(deskEntrySchema),
    defaultValues: {
      categoryId: initialCategory?.id ?? '',
      player: EMPTY_PLAYER,
      partner: EMPTY_PLAYER,
      checkedIn: tournament.startDate <= getIndiaDate(new Date()),
    },
  });
  const { control } = form;
  const [categoryId, player, partner] = useWatch({
    control,
    name: ['categoryId', 'player', 'partner'],
  });
  const category = categories.find(({ id }) => id === categoryId);
  const isDoubles = category?.type === 'doubles';
  const isFull = category !== undefined && isCategoryFull(category);
  useLeaveGuard(!isDraftEmpty(player) || !isDraftEmpty(partner));

  // A hidden partner field must neither be sent nor fail validation.
  useEffect(() => {
    if (!isDoubles) form.setValue('partner', EMPTY_PLAYER);
  }, [form, isDoubles]);

  const addEntry = createSubmitHandler(
    form,
    async ({ categoryId, player, partner, checkedIn }) => {
      await createEntry.mutateAsync({
        categoryId,
        checkedIn,
        players: partner ? [player, partner] : [player],
      });
      showToast(`${form.getValues('player').text.trim()} added to ${category?.name}`);
      form.reset({ categoryId, checkedIn, player: EMPTY_PLAYER, partner: EMPTY_PLAYER });
    },
    (apiPath) => FORM_PATHS[apiPath] ?? apiPath,
  );

  return (
    <Screen
      title="Desk entry"
      subtitle={tournament.name}
      parentHref={`/tournaments/${tournament.id}/desk`}
      width="form"
      footer={
        <Button
          icon="accountAdd"
          title={
            category?.feePaise ? `Add entry · ${formatRupees(category.feePaise)} cash` : 'Add entry'
          }
          isDisabled={isFull}
          isLoading={createEntry.isPending}
          onPress={addEntry}
        />
      }
    >
      <FormChoiceField
        control={control}
        name="categoryId"
        label="Category"
        hint={category && `${formatFee(category.feePaise)} · ${formatSlots(category)}`}
        options={categories.map(({ id, name }) => ({ value: id, label: name }))}
      />
      {category && <CategoryNotice category={category} />}
      <Card>
        <PlayerField control={control} name="player" subject="Player" deskEntries={deskEntries} />
      </Card>
      {isDoubles && (
        <Card>
          <PlayerField
            control={control}
            name="partner"
            subject="Partner"
            deskEntries={deskEntries}
          />
        </Card>
      )}
      <Controller
        control={control}
        name="checkedIn"
        render={({ field }) => (
          <SwitchField
            label="Check in now"
            hint="The players are here at the hall."
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Screen>
  );
}
