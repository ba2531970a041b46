import { getIntervalMinutes } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '@/api/errors';
import type { Venue } from '@/api/schema';
import { Button } from '@/components/button';
import { FieldMessage } from '@/components/form/field';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { showToast } from '@/platform/toast';
import { useMoveBooking, type SheetBooking } from '../desk-queries';
import { createSlotValues, getSlotStart, SlotFields, type SlotValues } from '../slot-fields';

interface MoveFormProps {
  venue: Venue;
  booking: SheetBooking;
  onDone: () => void;
  onBack: () => void;
}

export function MoveForm({ venue, booking, onDone, onBack }: MoveFormProps): ReactElement {
  const [slot, setSlot] = useState(() => createSlotValues(venue, booking.start, booking.courtId));
  const moveBooking = useMoveBooking(booking.id);
  const start = getSlotStart(venue, slot);
  const [courtId] = slot.courtIds;

  function changeSlot(nextSlot: SlotValues): void {
    moveBooking.reset();
    setSlot(nextSlot);
  }

  function submit(): void {
    if (!start || !courtId) return;
    const onSuccess = (): void => {
      showToast('Booking moved');
      onDone();
    };
    moveBooking.mutate({ courtId, start: start.toISOString() }, { onSuccess });
  }

  return (
    <>
      <SlotFields
        venue={venue}
        value={slot}
        durationMin={getIntervalMinutes(booking)}
        movedBookingId={booking.id}
        onChange={changeSlot}
      />
      <FieldMessage
        hint={`The length and amount stay the same.${booking.source === 'app' ? ' The player is told.' : ''}`}
      />
      {moveBooking.isError && (
        <Notice tone="danger" icon="error" text={getErrorMessage(moveBooking.error)} />
      )}
      <Row>
        <Button variant="tonal" isFlexible title="Go back" onPress={onBack} />
        <Button
          isFlexible
          title="Move here"
          isDisabled={!start}
          isLoading={moveBooking.isPending}
          onPress={submit}
        />
      </Row>
    </>
  );
}
