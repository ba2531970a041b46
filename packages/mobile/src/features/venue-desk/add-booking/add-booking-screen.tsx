import { zodResolver } from '@hookform/resolvers/zod';
import {
  formatDuration,
  MAX_BOOKING_WEEKS,
  MAX_DESK_BOOKING_MINUTES,
  SLOT_MINUTES,
} from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { getErrorMessage } from '@/api/errors';
import type { Venue } from '@/api/schema';
import { Button } from '@/components/button';
import { StepperField } from '@/components/form/inline-fields';
import { createSubmitHandler } from '@/components/form/submit-handler';
import { useLeaveGuard } from '@/components/form/use-leave-guard';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { VenueLoader } from '@/features/venues/venue-loader';
import { showToast } from '@/platform/toast';
import { parseInstantParam } from '../desk-navigation';
import { useCreateDeskBooking, useSeriesPreview } from '../desk-queries';
import { SlotFields } from '../slot-fields';
import { createDeskRequest, detailsSchema, EMPTY_DETAILS, KINDS } from './add-booking-form';
import { LabelField, PaymentFields } from './detail-fields';
import { SeriesPreview } from './series-preview';
import { useSchedule, type Schedule } from './use-schedule';

const KIND_OPTIONS = (['walkin', 'weekly', 'block'] as const).map((value) => ({
  value,
  label: KINDS[value].label,
}));

interface InitialSlot {
  at: string | undefined;
  courtId: string | undefined;
}

function AddBookingForm({ venue, at, courtId }: InitialSlot & { venue: Venue }): ReactElement {
  const form = useForm({ resolver: zodResolver(detailsSchema), defaultValues: EMPTY_DETAILS });
  const { control, formState } = form;
  const kind = useWatch({ control, name: 'kind' });
  const allowLeaving = useLeaveGuard(formState.isDirty);
  const { values, change, slot, listedPaise, problem } = useSchedule(venue, kind, {
    at: parseInstantParam(at),
    courtId,
  });
  const { durationMin, weekCount, courtIds } = values;
  const series = kind === 'weekly' && slot && !problem ? { ...slot, weekCount } : null;
  const preview = useSeriesPreview(venue.id, series);
  const createBooking = useCreateDeskBooking(venue.id);
  const message = problem ?? (createBooking.isError ? getErrorMessage(createBooking.error) : null);

  const changeSchedule: Schedule['change'] = (changedValues) => {
    createBooking.reset();
    change(changedValues);
  };

  const submit = createSubmitHandler(form, async (details) => {
    if (!slot) return;
    const skippedStarts = preview.data?.flatMap((week) => (week.conflict ? week.start : [])) ?? [];
    await createBooking.mutateAsync(
      createDeskRequest(details, { ...slot, courtIds, weekCount, skippedStarts }),
    );
    showToast(KINDS[kind].success);
    allowLeaving();
    router.dismissTo({
      pathname: '/venues/[id]/desk',
      params: { id: venue.id, tab: 'sheet', at: slot.start },
    });
  });

  return (
    <Screen
      title={KINDS[kind].title}
      subtitle={venue.name}
      parentHref={`/venues/${venue.id}/desk`}
      toolbar={
        <SegmentedControl
          options={KIND_OPTIONS}
          value={kind}
          onChange={(value) => form.setValue('kind', value)}
        />
      }
      footer={
        <>
          {message !== null && <Notice tone="danger" icon="error" text={message} />}
          <Button
            title="Add to day sheet"
            isDisabled={!slot || problem !== null || (series !== null && preview.isLoading)}
            isLoading={formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <LabelField control={control} kind={kind} />
      <SlotFields
        venue={venue}
        value={values}
        durationMin={durationMin}
        allowsManyCourts={kind === 'block'}
        onChange={changeSchedule}
      >
        <StepperField
          label="Length"
          value={durationMin}
          min={SLOT_MINUTES}
          max={MAX_DESK_BOOKING_MINUTES}
          step={SLOT_MINUTES}
          formatValue={formatDuration}
          onChange={(value) => changeSchedule({ durationMin: value })}
        />
      </SlotFields>
      {kind === 'weekly' && (
        <StepperField
          label="Weeks"
          value={weekCount}
          min={2}
          max={MAX_BOOKING_WEEKS}
          onChange={(value) => changeSchedule({ weekCount: value })}
        />
      )}
      {series && <SeriesPreview query={preview} />}
      {kind !== 'block' && (
        <PaymentFields control={control} kind={kind} listedPaise={listedPaise} />
      )}
    </Screen>
  );
}

export function AddBookingScreen({
  venueId,
  ...initialSlot
}: InitialSlot & { venueId: string }): ReactElement {
  return (
    <VenueLoader venueId={venueId} title="Add walk-in" isOwnerOnly>
      {(venue) => <AddBookingForm venue={venue} {...initialSlot} />}
    </VenueLoader>
  );
}
