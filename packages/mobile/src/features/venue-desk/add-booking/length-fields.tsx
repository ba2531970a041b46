import {
  addMinutes,
  findClosingInstant,
  formatDuration,
  formatTime,
  getIntervalMinutes,
  MAX_BOOKING_WEEKS,
  MAX_DESK_BOOKING_MINUTES,
  SLOT_MINUTES,
} from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import type { Venue } from '@/api/schema';
import { Chip } from '@/components/chip';
import { StepperField } from '@/components/form/inline-fields';
import { Row } from '@/components/layout';
import { getSlotStart } from '../slot-fields';
import type { BookingKind } from './add-booking-form';
import type { Schedule } from './use-schedule';

interface LengthFieldsProps extends Pick<Schedule, 'values' | 'change'> {
  venue: Venue;
  kind: BookingKind;
}

export function LengthFields({ venue, kind, values, change }: LengthFieldsProps): ReactElement {
  const start = getSlotStart(venue, values);
  const end = findClosingInstant(venue.hours, values.date);
  const minutesUntilClosing =
    start && end ? Math.min(getIntervalMinutes({ start, end }), MAX_DESK_BOOKING_MINUTES) : 0;
  return (
    <>
      <StepperField
        label="Length"
        hint={start ? `Until ${formatTime(addMinutes(start, values.durationMin))}` : undefined}
        value={values.durationMin}
        min={SLOT_MINUTES}
        max={MAX_DESK_BOOKING_MINUTES}
        step={SLOT_MINUTES}
        formatValue={formatDuration}
        onChange={(durationMin) => change({ durationMin })}
      />
      {kind === 'block' && minutesUntilClosing > 0 && (
        <Row justify="flex-end">
          <Chip
            kind="button"
            icon="clock"
            title="Until closing"
            isSelected={values.durationMin === minutesUntilClosing}
            onPress={() => change({ durationMin: minutesUntilClosing })}
          />
        </Row>
      )}
      {kind === 'weekly' && (
        <StepperField
          label="Weeks"
          value={values.weekCount}
          min={2}
          max={MAX_BOOKING_WEEKS}
          onChange={(weekCount) => change({ weekCount })}
        />
      )}
    </>
  );
}
