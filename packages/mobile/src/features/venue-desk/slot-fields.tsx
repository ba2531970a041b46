import {
  findCollision,
  formatDate,
  getBusinessDate,
  getBusinessInstant,
  getIndiaDate,
  getIndiaMinuteOfDay,
  createInterval,
  SLOT_MINUTES,
  SLOT_TIME_MESSAGE,
  SLOT_TIME_PATTERN,
  toClockTime,
  type PlainDate,
} from '@shuttle-adda/domain';
import type { ReactElement, ReactNode } from 'react';
import type { Venue } from '@/api/schema';
import { Chip } from '@/components/chip';
import { DateField, TimeField } from '@/components/form/date-time-fields';
import { Field } from '@/components/form/field';
import { Column, Row } from '@/components/layout';
import { isPlausibleDate } from './desk-navigation';
import { useDaySheet } from './desk-queries';

/** A start on the business day `date`, and the courts to use. */
export interface SlotValues {
  date: PlainDate;
  time: string;
  courtIds: string[];
}

export function createSlotValues(
  venue: Venue,
  start: Date,
  courtId: string | undefined,
): SlotValues {
  const time = toClockTime(getIndiaMinuteOfDay(start));
  return { date: getBusinessDate(venue.hours, start), time, courtIds: courtId ? [courtId] : [] };
}

/** Null unless the time is a full or half hour. */
export function getSlotStart(venue: Venue, { date, time }: SlotValues): Date | null {
  return SLOT_TIME_PATTERN.test(time) ? getBusinessInstant(venue.hours, date, time) : null;
}

interface SlotFieldsProps {
  venue: Venue;
  value: SlotValues;
  durationMin: number;
  onChange: (changedValues: Partial<SlotValues>) => void;
  allowsManyCourts?: boolean;
  /** A booking that is being moved does not take its own court. */
  movedBookingId?: string;
  /** Goes between the time and the courts. */
  children?: ReactNode;
}

export function SlotFields(props: SlotFieldsProps): ReactElement {
  const { venue, value, durationMin, onChange, allowsManyCourts, movedBookingId } = props;
  const { data } = useDaySheet(venue.id, value.date);
  const otherBookings = data?.bookings.filter(({ id }) => id !== movedBookingId) ?? [];
  const start = getSlotStart(venue, value);
  const startDate = start ? getIndiaDate(start) : value.date;
  const courts = venue.courts.filter((court) => court.active);

  const isTaken = (courtId: string): boolean =>
    Boolean(
      start && findCollision(otherBookings, { courtId, ...createInterval(start, durationMin) }),
    );

  function selectCourt(courtId: string): void {
    const otherIds = allowsManyCourts ? value.courtIds.filter((id) => id !== courtId) : [];
    const isRemoval = allowsManyCourts && otherIds.length < value.courtIds.length;
    onChange({ courtIds: isRemoval ? otherIds : [...otherIds, courtId] });
  }

  return (
    <>
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <DateField
            label="Date"
            value={value.date}
            minDate={getBusinessDate(venue.hours, new Date())}
            onChange={(date) => isPlausibleDate(date) && onChange({ date })}
          />
        </Column>
        <Column isFlexible>
          <TimeField
            label="Start"
            value={value.time}
            minuteInterval={SLOT_MINUTES}
            hint={startDate === value.date ? undefined : `On ${formatDate(startDate)}`}
            error={start ? undefined : SLOT_TIME_MESSAGE}
            onChange={(time) => onChange({ time })}
          />
        </Column>
      </Row>
      {props.children}
      <Field label={allowsManyCourts ? 'Courts' : 'Court'}>
        <Row isWrapping>
          {courts.map(({ id, name }) => (
            <Chip
              key={id}
              kind={allowsManyCourts ? 'checkbox' : 'radio'}
              title={isTaken(id) ? `${name} · taken` : name}
              isSelected={value.courtIds.includes(id)}
              onPress={() => selectCourt(id)}
            />
          ))}
          {allowsManyCourts && (
            <Chip
              kind="button"
              title="All courts"
              onPress={() => onChange({ courtIds: courts.map(({ id }) => id) })}
            />
          )}
        </Row>
      </Field>
    </>
  );
}
