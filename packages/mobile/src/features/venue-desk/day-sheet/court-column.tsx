import {
  clipToBusinessDay,
  createIndiaInstant,
  formatMinuteOfDay,
  getWeekday,
  listOpenMinutes,
  listSlotMinutes,
  type MinuteRange,
  type PlainDate,
} from '@shuttle-adda/domain';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Venue, VenueCourt } from '@/api/schema';
import { createStyles, radius } from '@/theme';
import { openAddBooking } from '../desk-navigation';
import type { SheetBooking } from '../desk-queries';
import { BookingBlock } from './booking-block';
import { getMinuteOffset, SLOT_HEIGHT } from './sheet-geometry';

interface CourtDay extends MinuteRange {
  venue: Venue;
  court: VenueCourt;
  date: PlainDate;
  bookings: SheetBooking[] | undefined;
}

interface BookingBlocksProps extends CourtDay {
  onOpenBooking: (bookingId: string) => void;
}

interface FreeSlotsProps extends CourtDay {
  currentSlotMinute: number;
}

interface CourtColumnProps extends BookingBlocksProps, FreeSlotsProps {
  left: number;
  width: number;
  hasFreeSlots: boolean;
}

const BookingBlocks = memo(function BookingBlocks(props: BookingBlocksProps): ReactElement[] {
  const { venue, court, date, bookings = [], onOpenBooking } = props;
  return bookings.map((booking) => {
    const { startMinute, endMinute } = clipToBusinessDay(venue.hours, date, booking);
    const top = getMinuteOffset(props, startMinute);
    return (
      <BookingBlock
        key={booking.id}
        booking={booking}
        courtName={court.name}
        top={top}
        height={getMinuteOffset(props, endMinute) - top}
        onPress={() => onOpenBooking(booking.id)}
      />
    );
  });
});

function FreeSlots(props: FreeSlotsProps): ReactElement[] {
  const { venue, court, date, bookings = [], currentSlotMinute } = props;
  const styles = useStyles();
  const takenMinutes = new Set(
    bookings.flatMap((booking) => listSlotMinutes(clipToBusinessDay(venue.hours, date, booking))),
  );
  return listOpenMinutes(venue.hours, getWeekday(date))
    .filter((minute) => minute >= currentSlotMinute && !takenMinutes.has(minute))
    .map((minute) => (
      // There are hundreds of these, so they do without the animation of Touchable.
      <Pressable
        key={minute}
        role="button"
        aria-label={`Free: ${court.name}, ${formatMinuteOfDay(minute)}`}
        onPress={() => openAddBooking(venue.id, createIndiaInstant(date, minute), court.id)}
        style={({ pressed }) => [
          styles.slot,
          { top: getMinuteOffset(props, minute) },
          pressed && styles.pressed,
        ]}
      />
    ));
}

/** Its props are stable between polls, so the clock does not render it again. */
export const CourtColumn = memo(function CourtColumn(props: CourtColumnProps): ReactElement {
  const { left, width, hasFreeSlots, currentSlotMinute, onOpenBooking, ...courtDay } = props;
  const styles = useStyles();
  return (
    <View style={[styles.column, { left, width, height: getMinuteOffset(props, props.endMinute) }]}>
      <BookingBlocks {...courtDay} onOpenBooking={onOpenBooking} />
      {hasFreeSlots && <FreeSlots {...courtDay} currentSlotMinute={currentSlotMinute} />}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  column: { position: 'absolute', top: 0, borderRightWidth: 1, borderColor: colors.border },
  slot: { position: 'absolute', left: 0, right: 0, height: SLOT_HEIGHT },
  pressed: { borderRadius: radius.field, backgroundColor: colors.primaryContainer },
}));
