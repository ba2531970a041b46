import { MAX_BOOKING_REASON_LENGTH } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { ChoiceField } from '@/components/form/choice-field';
import { TextField } from '@/components/form/text-field';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useCancelBooking } from '@/features/bookings/booking-queries';
import { showToast } from '@/platform/toast';
import type { SheetBooking } from '../desk-queries';

const SCOPES = [
  { value: false, label: 'This week only', description: 'The other weeks stay booked.' },
  {
    value: true,
    label: 'This and all later weeks',
    description: 'Earlier weeks stay as they are.',
  },
];

interface CancelFormProps {
  booking: SheetBooking;
  reason: string;
  onChangeReason: (reason: string) => void;
  onDone: () => void;
  onBack: () => void;
}

export function CancelForm(props: CancelFormProps): ReactElement {
  const { booking, reason, onChangeReason, onDone, onBack } = props;
  const [includeFollowing, setIncludeFollowing] = useState(false);
  const cancelBooking = useCancelBooking(booking.id);
  const needsReason = booking.source === 'app';
  const isBlock = booking.source === 'block';

  function submit(): void {
    const onSuccess = (): void => {
      showToast(isBlock ? 'Block removed' : 'Booking cancelled');
      onDone();
    };
    cancelBooking.mutate({ reason, includeFollowing }, { onSuccess });
  }

  return (
    <>
      <Text variant="bodyLarge">
        {isBlock ? 'Remove this block?' : 'Cancel this booking?'} The court becomes free for others.
        {booking.isPaid && ' It is marked as paid, so settle any refund yourself.'}
      </Text>
      {needsReason && (
        <TextField
          label="Reason"
          hint="Needed to cancel. The player sees it."
          value={reason}
          maxLength={MAX_BOOKING_REASON_LENGTH}
          onChangeText={onChangeReason}
        />
      )}
      {booking.source === 'weekly' && (
        <ChoiceField
          label="Weeks to cancel"
          options={SCOPES}
          value={includeFollowing}
          onChange={setIncludeFollowing}
        />
      )}
      <Row>
        <Button variant="tonal" isFlexible title="Keep it" onPress={onBack} />
        <Button
          variant="danger"
          isFlexible
          title={isBlock ? 'Yes, remove' : 'Yes, cancel'}
          isDisabled={needsReason && reason.trim() === ''}
          isLoading={cancelBooking.isPending}
          onPress={submit}
        />
      </Row>
    </>
  );
}
