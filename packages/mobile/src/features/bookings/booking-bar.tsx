import {
  findLowestPrice,
  formatRupees,
  formatTimeRange,
  formatWeekday,
  getIndiaDate,
  getWeekday,
} from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import type { Venue } from '@/api/schema';
import { Button } from '@/components/button';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import type { SlotSelection } from './use-slot-selection';

interface BookingBarProps {
  venue: Venue;
  slot: SlotSelection['slot'];
  isBooking: boolean;
  onBook: () => void;
}

function describeSlot({ venue, slot }: BookingBarProps): { price: string; detail: string } {
  if (slot) {
    const weekday = formatWeekday(getWeekday(getIndiaDate(slot.start)));
    const detail = `${weekday}, ${formatTimeRange(slot.start, slot.end)} · ${slot.court.name}`;
    return { price: formatRupees(slot.amountPaise), detail };
  }
  const lowestPrice = findLowestPrice(venue.hours, venue.priceRules);
  const price = lowestPrice === null ? 'No prices yet' : `From ${formatRupees(lowestPrice)}/hr`;
  return { price, detail: 'Pick a start time' };
}

export function BookingBar(props: BookingBarProps): ReactElement {
  const { venue, slot, isBooking, onBook } = props;
  const { price, detail } = describeSlot(props);
  return (
    <Row gap="md">
      <Column gap="none" isFlexible aria-live="polite">
        <Row align="baseline" isWrapping>
          <Text variant={slot ? 'heading' : 'cardTitle'}>{price}</Text>
          {slot && (
            <Text variant="caption" color="textSecondary">
              Pay at venue
            </Text>
          )}
        </Row>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </Column>
      <Button
        title="Book court"
        isDisabled={!slot || venue.status !== 'published'}
        isLoading={isBooking}
        onPress={onBook}
      />
    </Row>
  );
}
