import {
  clipToBusinessDay,
  createIndiaInstant,
  formatMinuteOfDay,
  formatTimeRange,
  getWeekday,
  listOpenMinutes,
  listSlotMinutes,
  type MinuteRange,
  type PlainDate,
} from '@shuttle-adda/domain';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Venue, VenueCourt } from '@/api/schema';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyles, radius, spacing, useColors } from '@/theme';
import { formatPayment, SOURCE_STYLES } from '../desk-labels';
import { openAddBooking } from '../desk-navigation';
import type { SheetBooking } from '../desk-queries';
import { getMinuteOffset, MAX_CELL_FONT_SCALE, SLOT_HEIGHT } from './sheet-geometry';

interface BookingBlockProps {
  booking: SheetBooking;
  courtName: string;
  top: number;
  height: number;
  onPress: () => void;
}

function BookingBlock({
  booking,
  courtName,
  top,
  height,
  onPress,
}: BookingBlockProps): ReactElement {
  const styles = useStyles();
  const { text: sourceName, tone } = SOURCE_STYLES[booking.source];
  const colors = useColors();
  const isBlock = booking.source === 'block';
  const title = isBlock ? sourceName : booking.label;
  const detail = isBlock ? booking.label : formatPayment(booking);
  const isTall = height > SLOT_HEIGHT;
  const textProps = { color: tone, numberOfLines: 1, maxFontSizeMultiplier: MAX_CELL_FONT_SCALE };
  return (
    <Touchable
      label={`${title}, ${courtName}, ${formatTimeRange(booking.start, booking.end)}, ${detail}`}
      onPress={onPress}
      style={[styles.cell, { top, height }]}
    >
      <View
        style={[
          styles.block,
          { backgroundColor: colors[`${tone}Container`], borderColor: colors[tone] },
        ]}
      >
        <Text variant="label" {...textProps} numberOfLines={isTall ? 2 : 1}>
          {title}
        </Text>
        {isTall && !isBlock && booking.source !== 'app' && (
          <Text variant="caption" {...textProps}>
            {sourceName}
          </Text>
        )}
        <Text variant="caption" {...textProps}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

interface CourtColumnProps extends MinuteRange {
  venue: Venue;
  court: VenueCourt;
  date: PlainDate;
  bookings: SheetBooking[] | undefined;
  currentSlotMinute: number;
  left: number;
  width: number;
  onOpenBooking: (bookingId: string) => void;
}

/** Its props are stable between polls, so scrolling and the clock do not render it again. */
export const CourtColumn = memo(function CourtColumn(props: CourtColumnProps): ReactElement {
  const { venue, court, date, bookings = [], currentSlotMinute, left, width } = props;
  const styles = useStyles();
  const getOffset = (minute: number): number => getMinuteOffset(props, minute);
  const blocks = bookings.map((booking) => ({
    booking,
    ...clipToBusinessDay(venue.hours, date, booking),
  }));
  const takenMinutes = new Set(blocks.flatMap(listSlotMinutes));
  const freeMinutes = listOpenMinutes(venue.hours, getWeekday(date)).filter(
    (minute) => court.active && minute >= currentSlotMinute && !takenMinutes.has(minute),
  );

  return (
    <View style={[styles.column, { left, width, height: getOffset(props.endMinute) }]}>
      {freeMinutes.map((minute) => (
        // There are hundreds of these, so they do without the animation of Touchable.
        <Pressable
          key={minute}
          role="button"
          aria-label={`Free: ${court.name}, ${formatMinuteOfDay(minute)}`}
          onPress={() => openAddBooking(venue.id, createIndiaInstant(date, minute), court.id)}
          style={({ pressed }) => [
            styles.cell,
            { top: getOffset(minute) },
            pressed && styles.pressed,
          ]}
        />
      ))}
      {blocks.map(({ booking, startMinute, endMinute }) => (
        <BookingBlock
          key={booking.id}
          booking={booking}
          courtName={court.name}
          top={getOffset(startMinute)}
          height={getOffset(endMinute) - getOffset(startMinute)}
          onPress={() => props.onOpenBooking(booking.id)}
        />
      ))}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  column: { position: 'absolute', top: 0 },
  cell: { position: 'absolute', left: 0, right: 0, height: SLOT_HEIGHT, padding: 2 },
  pressed: { borderRadius: radius.field, backgroundColor: colors.primaryContainer },
  block: {
    flex: 1,
    paddingLeft: 6,
    paddingRight: 2,
    paddingTop: spacing.xs,
    borderLeftWidth: 3,
    borderRadius: radius.tag,
    overflow: 'hidden',
  },
}));
