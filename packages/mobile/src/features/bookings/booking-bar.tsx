import {
  findLowestPrice,
  formatDuration,
  formatPhoneNumber,
  formatRupees,
  formatTime,
} from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import type { Venue } from '@/api/schema';
import { Button } from '@/components/button';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { formatBookingTime } from './booking-labels';
import type { SlotSelection } from './use-slot-selection';

/** At larger text sizes the bar would cover a quarter of the screen. */
const TEXT_PROPS = { maxFontSizeMultiplier: 1.3 };

interface BookingBarProps {
  venue: Venue;
  selection: SlotSelection;
  /** Empty if the booking has no number. */
  contactPhone: string;
  isBooking: boolean;
  onBook: () => void;
}

function formatLowestPrice({ hours, priceRules }: Venue): string {
  const lowestPrice = findLowestPrice(hours, priceRules);
  return lowestPrice === null ? 'No prices yet' : `From ${formatRupees(lowestPrice)} an hour`;
}

export function BookingBar(props: BookingBarProps): ReactElement {
  const { venue, contactPhone, isBooking, onBook } = props;
  const { slot, unavailableStart, durationMin } = props.selection;
  return (
    <Column gap="sm" aria-live="polite">
      {slot && (
        <Column gap="none">
          <Text
            {...TEXT_PROPS}
            variant="label"
          >{`${formatBookingTime(slot)} · ${slot.court.name}`}</Text>
          {contactPhone !== '' && (
            <Text {...TEXT_PROPS} variant="caption" color="textSecondary">
              {`The venue gets your number, ${formatPhoneNumber(contactPhone)}`}
            </Text>
          )}
        </Column>
      )}
      {unavailableStart && (
        <Text {...TEXT_PROPS} variant="label" color="warning">
          {`${formatTime(unavailableStart)} is not available for ${formatDuration(durationMin)}`}
        </Text>
      )}
      <Row gap="md">
        <Column gap="none" isFlexible>
          <Text {...TEXT_PROPS} variant={slot ? 'heading' : 'cardTitle'} isTabular>
            {slot ? formatRupees(slot.amountPaise) : formatLowestPrice(venue)}
          </Text>
          <Text {...TEXT_PROPS} variant="caption" color="textSecondary">
            {slot ? 'Pay at the venue' : 'Pick a start time'}
          </Text>
        </Column>
        <Button
          title="Book court"
          isDisabled={!slot || venue.status !== 'published'}
          isLoading={isBooking}
          onPress={onBook}
        />
      </Row>
    </Column>
  );
}
