import {
  formatRupees,
  formatTimeRange,
  formatWeekday,
  getIndiaDate,
  getWeekday,
} from '@shuttle-adda/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Booking } from '@/api/schema';
import { Card } from '@/components/card';
import { DateTile } from '@/components/date-tile';
import { Column, Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { BOOKING_STATUS_TAGS, formatBookingTime, parseInterval } from './booking-labels';

export function BookingCard({ booking }: { booking: Booking }): ReactElement {
  const { id, venue, start, end } = parseInterval(booking);
  const date = getIndiaDate(start);
  const statusTag = BOOKING_STATUS_TAGS[booking.status];
  return (
    <Card
      label={`${venue.name}, ${formatBookingTime({ start, end })}, ${statusTag.text}`}
      onPress={() => router.push(`/bookings/${id}`)}
    >
      <Row gap="md">
        <DateTile date={date} />
        <Column gap="none" isFlexible>
          <Text variant="cardTitle">
            {formatWeekday(getWeekday(date))}, {formatTimeRange(start, end)}
          </Text>
          <Text>{venue.name}</Text>
        </Column>
      </Row>
      <Row justify="space-between">
        <Row isWrapping isFlexible>
          <Tag {...statusTag} />
          <Tag text={booking.courtName} />
        </Row>
        <Text variant="cardTitle" isTabular>
          {formatRupees(booking.amountPaise)}
        </Text>
      </Row>
    </Card>
  );
}
