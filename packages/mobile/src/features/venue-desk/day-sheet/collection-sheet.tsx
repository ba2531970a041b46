import { formatDate, formatRupees, formatTime, sumBy, type PlainDate } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Venue } from '@/api/schema';
import { Button } from '@/components/button';
import { Column, Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { formatPayment, getCourtName } from '../desk-labels';
import { useSetBookingPaid, type SheetBooking } from '../desk-queries';

function CollectionRow({ venue, booking }: { venue: Venue; booking: SheetBooking }): ReactElement {
  const { id, label, courtId, start, isPaid } = booking;
  const setPaid = useSetBookingPaid(id);
  const title = isPaid ? 'Undo' : 'Mark paid';
  const slotText = `${formatTime(start)} · ${getCourtName(venue, courtId)}`;
  return (
    <Row gap="md" justify="flex-end" isWrapping>
      <Column gap="none" isFlexible style={styles.name}>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {slotText}
        </Text>
      </Column>
      <Text variant="label" color={isPaid ? 'success' : 'text'} isTabular>
        {isPaid ? formatPayment(booking) : formatRupees(booking.amountPaise)}
      </Text>
      <Button
        variant={isPaid ? 'text' : 'outline'}
        isCompact
        title={title}
        label={`${title}: ${label}, ${slotText}`}
        isLoading={setPaid.isPending}
        onPress={() => setPaid.mutate(!isPaid)}
      />
    </Row>
  );
}

interface CollectionSheetProps {
  venue: Venue;
  date: PlainDate;
  /** The bookings whose amount counts on `date`. */
  bookings: SheetBooking[];
  onClose: () => void;
}

/** A booking stays listed after it is marked as paid, so that no row moves under the next tap. */
export function CollectionSheet(props: CollectionSheetProps): ReactElement {
  const { venue, date, bookings, onClose } = props;
  const dueBookings = bookings.filter(({ isPaid }) => !isPaid);
  const [initialDueIds] = useState(() => new Set(dueBookings.map(({ id }) => id)));
  const duePaise = sumBy(dueBookings, ({ amountPaise }) => amountPaise);
  return (
    <Sheet
      title={duePaise > 0 ? `${formatRupees(duePaise)} to collect` : 'Everyone has paid'}
      subtitle={formatDate(date)}
      onClose={onClose}
    >
      {bookings
        .filter(({ id, isPaid }) => !isPaid || initialDueIds.has(id))
        .map((booking) => (
          <CollectionRow key={booking.id} venue={venue} booking={booking} />
        ))}
    </Sheet>
  );
}

// With large text, the button moves to a second line instead of squeezing the name.
const styles = StyleSheet.create({ name: { minWidth: '35%' } });
