import { formatPhoneNumber } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import type { Venue } from '@/api/schema';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { Tag } from '@/components/tag';
import { formatBookingTime } from '@/features/bookings/booking-labels';
import { callNumber } from '@/features/bookings/call-number';
import { showToast } from '@/platform/toast';
import { formatPayment, getCourtName, SOURCE_STYLES } from '../desk-labels';
import { useSetBookingPaid, type SheetBooking } from '../desk-queries';
import { createSlotValues } from '../slot-fields';
import { CancelForm } from './cancel-form';
import { isSlotChanged, MoveForm } from './move-form';

interface BookingSheetProps {
  venue: Venue;
  booking: SheetBooking;
  onClose: () => void;
}

function PaymentButton({
  booking,
  onDone,
}: {
  booking: SheetBooking;
  onDone: () => void;
}): ReactElement {
  const setPaid = useSetBookingPaid(booking.id);
  const onSuccess = (): void => {
    showToast(booking.isPaid ? 'Marked as due' : 'Marked as paid');
    onDone();
  };
  return (
    <Button
      variant={booking.isPaid ? 'tonal' : 'filled'}
      icon={booking.isPaid ? 'undo' : 'check'}
      title={booking.isPaid ? 'Mark as due' : 'Mark as paid'}
      isLoading={setPaid.isPending}
      onPress={() => setPaid.mutate(!booking.isPaid, { onSuccess })}
    />
  );
}

export function BookingSheet({ venue, booking, onClose }: BookingSheetProps): ReactElement {
  const [step, setStep] = useState<'actions' | 'move' | 'cancel'>('actions');
  const [cancelReason, setCancelReason] = useState('');
  const [slot, setSlot] = useState(() => createSlotValues(venue, booking.start, booking.courtId));
  const { contactPhone } = booking;
  const isBlock = booking.source === 'block';
  const formProps = { booking, onDone: onClose, onBack: () => setStep('actions') };
  return (
    <Sheet
      title={booking.label}
      subtitle={`${getCourtName(venue, booking.courtId)} · ${formatBookingTime(booking)}`}
      hasUnsavedInput={
        (step === 'move' && isSlotChanged(venue, booking, slot)) ||
        (step === 'cancel' && cancelReason !== '')
      }
      onClose={onClose}
    >
      {step === 'move' && (
        <MoveForm venue={venue} slot={slot} onChangeSlot={setSlot} {...formProps} />
      )}
      {step === 'cancel' && (
        <CancelForm reason={cancelReason} onChangeReason={setCancelReason} {...formProps} />
      )}
      {step === 'actions' && (
        <>
          <Row isWrapping>
            <Tag {...SOURCE_STYLES[booking.source]} />
            {!isBlock && (
              <Tag text={formatPayment(booking)} tone={booking.isPaid ? 'success' : 'danger'} />
            )}
          </Row>
          {!isBlock && <PaymentButton booking={booking} onDone={onClose} />}
          {contactPhone !== null && (
            <Button
              variant="outline"
              icon="phone"
              title={`Call ${formatPhoneNumber(contactPhone)}`}
              onPress={() => callNumber(contactPhone)}
            />
          )}
          <Row>
            <Button
              variant="tonal"
              isFlexible
              icon="swapHorizontal"
              title="Move"
              onPress={() => setStep('move')}
            />
            <Button
              variant="danger"
              isFlexible
              title={isBlock ? 'Remove block' : 'Cancel booking'}
              onPress={() => setStep('cancel')}
            />
          </Row>
        </>
      )}
    </Sheet>
  );
}
