import { zodResolver } from '@hookform/resolvers/zod';
import {
  COURT_SURFACES,
  formatCount,
  MAX_VENUE_COURT_NAME_LENGTH,
  MAX_VENUE_COURTS,
  normaliseSearchText,
} from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import type { VenueCourt } from '@/api/schema';
import { Button } from '@/components/button';
import { ChoiceField, FormChoiceField } from '@/components/form/choice-field';
import { createTextSchema } from '@/components/form/field-schemas';
import { StepperField, SwitchField } from '@/components/form/inline-fields';
import { createSubmitHandler } from '@/components/form/submit-handler';
import { FormTextField } from '@/components/form/text-field';
import { Sheet } from '@/components/sheet';
import { SURFACE_LABELS } from '@/features/venues/venue-labels';
import { useAddCourts, useUpdateCourt } from '@/features/venues/venue-mutations';
import { finishEdit, type EditorSheetProps } from './editor-props';

const SURFACE_OPTIONS = COURT_SURFACES.map((value) => ({ value, label: SURFACE_LABELS[value] }));

const courtSchema = z.object({
  id: z.string(),
  name: createTextSchema(MAX_VENUE_COURT_NAME_LENGTH).min(1, 'Enter a name for the court.'),
  surface: z.enum(COURT_SURFACES),
  active: z.boolean(),
});

/** Numbered names that follow the existing courts and repeat none of theirs. */
function listNewCourtNames(courts: VenueCourt[], count: number): string[] {
  const usedNames = courts.map((court) => normaliseSearchText(court.name));
  return Array.from(
    { length: courts.length + count },
    (_item, index) => `Court ${courts.length + index + 1}`,
  )
    .filter((name) => !usedNames.includes(normaliseSearchText(name)))
    .slice(0, count);
}

export function AddCourtsSheet(props: EditorSheetProps): ReactElement {
  // The names stay the same while the sheet is open, so the server refuses a retry after a lost
  // response instead of adding further courts.
  const [{ id, courts }] = useState(props.venue);
  const initialSurface = courts.at(-1)?.surface ?? 'wood';
  const [count, setCount] = useState(1);
  const [surface, setSurface] = useState(initialSurface);
  const addCourts = useAddCourts(id);
  const names = listNewCourtNames(courts, count);

  function submit(): void {
    const newCourts = names.map((name) => ({ name, surface }));
    addCourts.mutate(newCourts, { onSuccess: (edit) => finishEdit(props, edit) });
  }

  return (
    <Sheet
      title="Add courts"
      hasUnsavedInput={count !== 1 || surface !== initialSurface}
      onClose={props.onClose}
      footer={
        <Button
          title={`Add ${formatCount(count, 'court')}`}
          isLoading={addCourts.isPending}
          onPress={submit}
        />
      }
    >
      <StepperField
        label="Number of courts"
        hint={count === 1 ? names[0] : `${names[0]} to ${names.at(-1)}`}
        value={count}
        min={1}
        max={MAX_VENUE_COURTS - courts.length}
        onChange={setCount}
      />
      <ChoiceField
        label="Surface"
        options={SURFACE_OPTIONS}
        value={surface}
        onChange={setSurface}
      />
    </Sheet>
  );
}

export function CourtSheet(props: EditorSheetProps & { court: VenueCourt }): ReactElement {
  const form = useForm({ resolver: zodResolver(courtSchema), defaultValues: props.court });
  const { control, formState } = form;
  const updateCourt = useUpdateCourt(props.venue.id);
  const submit = createSubmitHandler(form, async (court) =>
    finishEdit(props, await updateCourt.mutateAsync(court)),
  );
  return (
    <Sheet
      title={props.court.name}
      hasUnsavedInput={formState.isDirty}
      onClose={props.onClose}
      footer={<Button title="Save" isLoading={formState.isSubmitting} onPress={submit} />}
    >
      <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
      <FormChoiceField control={control} name="surface" label="Surface" options={SURFACE_OPTIONS} />
      <Controller
        control={control}
        name="active"
        render={({ field }) => (
          <SwitchField
            label="Active"
            hint="An inactive court takes no new bookings and keeps the ones it has."
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Sheet>
  );
}
