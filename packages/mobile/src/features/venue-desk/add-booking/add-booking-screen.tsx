import { zodResolver } from '@hookform/resolvers/zod';
import { formatTime, getIndiaMinuteOfDay, toClockTime } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { getErrorMessage } from '@/api/errors';
import type { Venue } from '@/api/schema';
import { Button } from '@/components/button';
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
import { LengthFields } from './length-fields';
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
  const { values, change, slot, listedPaise, problem, nextFreeStart } = useSchedule(venue, kind, {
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

  const nextStartButton = nextFreeStart && (
    <Button
      variant="outline"
      isCompact
      title={`Use ${formatTime(nextFreeStart)}`}
      onPress={() =>
        changeSchedule({ time: toClockTime(getIndiaMinuteOfDay(nextFreeStart)), courtIds: [] })
      }
    />
  );

  const submit = createSubmitHandler(form, async (details) => {
    if (!slot) return;
    // After a lost response the court looks taken, and a retry must not book the next free one.
    change({ courtIds });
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
          {message !== null && (
            <Notice tone="danger" icon="error" text={message} action={nextStartButton} />
          )}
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
        <LengthFields venue={venue} kind={kind} values={values} change={changeSchedule} />
      </SlotFields>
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
