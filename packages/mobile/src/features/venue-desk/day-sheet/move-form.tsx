import { getIntervalMinutes } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { getErrorMessage } from '@/api/errors';
import type { Venue } from '@/api/schema';
import { Button } from '@/components/button';
import { FieldMessage } from '@/components/form/field';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { showToast } from '@/platform/toast';
import { showDaySheet } from '../desk-navigation';
import { useMoveBooking, type SheetBooking } from '../desk-queries';
import { getSlotStart, SlotFields, type SlotValues } from '../slot-fields';

interface MoveFormProps {
  venue: Venue;
  booking: SheetBooking;
  slot: SlotValues;
  onChangeSlot: (slot: SlotValues) => void;
  onDone: () => void;
  onBack: () => void;
}

export function isSlotChanged(venue: Venue, booking: SheetBooking, slot: SlotValues): boolean {
  const isSameStart = getSlotStart(venue, slot)?.getTime() === booking.start.getTime();
  return !isSameStart || !slot.courtIds.includes(booking.courtId);
}

export function MoveForm(props: MoveFormProps): ReactElement {
  const { venue, booking, slot, onChangeSlot, onDone, onBack } = props;
  const moveBooking = useMoveBooking(booking.id);
  const start = getSlotStart(venue, slot);
  const [courtId] = slot.courtIds;

  function changeSlot(changedValues: Partial<SlotValues>): void {
    moveBooking.reset();
    onChangeSlot({ ...slot, ...changedValues });
  }

  function submit(): void {
    if (!start || !courtId) return;
    const onSuccess = (): void => {
      showToast('Booking moved');
      onDone();
      showDaySheet(start);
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
          isDisabled={!start || !isSlotChanged(venue, booking, slot)}
          isLoading={moveBooking.isPending}
          onPress={submit}
        />
      </Row>
    </>
  );
}
