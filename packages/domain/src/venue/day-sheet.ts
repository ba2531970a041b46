import { createIndiaInstant, getWeekday, sumBy, type PlainDate } from '../common';
import { getBusinessDay, listOpenMinutes, listOpenRanges } from './hours';
import { getIntervalMinutes, listSlotMinutes } from './slots';
import type {
  BookingSource,
  CourtInterval,
  MinuteRange,
  OpeningPeriod,
  TimeInterval,
  VenueSetup,
} from './types';

interface SheetBooking extends CourtInterval {
  source: BookingSource;
  amountPaise: number;
  isPaid: boolean;
}

export interface DayTotals {
  occupancyPercent: number;
  paidPaise: number;
  toCollectPaise: number;
}

/** Minutes from the midnight that starts `date` to `instant`. */
export function getMinuteOnDate(date: PlainDate, instant: Date): number {
  return getIntervalMinutes({ start: createIndiaInstant(date), end: instant });
}

/** The part of `interval` that lies within business day `date`. */
export function clipToBusinessDay(
  hours: OpeningPeriod[],
  date: PlainDate,
  interval: TimeInterval,
): MinuteRange {
  const day = getBusinessDay(hours, date);
  return {
    startMinute: getMinuteOnDate(date, interval.start > day.start ? interval.start : day.start),
    endMinute: getMinuteOnDate(date, interval.end < day.end ? interval.end : day.end),
  };
}

/**
 * From opening to closing, widened for bookings that a change of hours left outside.
 * Null for a closed day without bookings.
 */
export function getSheetRange(
  hours: OpeningPeriod[],
  date: PlainDate,
  bookings: TimeInterval[],
): MinuteRange | null {
  const ranges = [
    ...listOpenRanges(hours, getWeekday(date)),
    ...bookings.map((booking) => clipToBusinessDay(hours, date, booking)),
  ];
  if (ranges.length === 0) return null;
  return {
    startMinute: Math.min(...ranges.map((range) => range.startMinute)),
    endMinute: Math.max(...ranges.map((range) => range.endMinute)),
  };
}

/** Booked slots as a share of the open slots of active courts, leaving out blocked slots. */
function computeOccupancyPercent(
  { hours, courts }: VenueSetup,
  date: PlainDate,
  bookings: SheetBooking[],
): number {
  const openMinutes = new Set(listOpenMinutes(hours, getWeekday(date)));
  const activeCourtIds = new Set(courts.filter((court) => court.active).map((court) => court.id));
  const countOpenSlots = (booking: SheetBooking): number =>
    listSlotMinutes(clipToBusinessDay(hours, date, booking)).filter(
      (minute) => activeCourtIds.has(booking.courtId) && openMinutes.has(minute),
    ).length;

  const blocks = bookings.filter((booking) => booking.source === 'block');
  const blockedCount = sumBy(blocks, countOpenSlots);
  const bookedCount = sumBy(bookings, countOpenSlots) - blockedCount;
  const bookableCount = openMinutes.size * activeCourtIds.size - blockedCount;
  return bookableCount === 0 ? 0 : Math.round((100 * bookedCount) / bookableCount);
}

/** Of the `bookings` that overlap business day `date`, those whose amount counts on it. */
export function listChargedBookings<Booking extends SheetBooking>(
  hours: OpeningPeriod[],
  date: PlainDate,
  bookings: Booking[],
): Booking[] {
  const dayStart = getBusinessDay(hours, date).start;
  return bookings.filter(({ start, amountPaise }) => start >= dayStart && amountPaise > 0);
}

/** `bookings` are those that overlap the business day. An amount counts on its starting day. */
export function computeDayTotals(
  venue: VenueSetup,
  date: PlainDate,
  bookings: SheetBooking[],
): DayTotals {
  const chargedBookings = listChargedBookings(venue.hours, date, bookings);
  const sumAmounts = (isPaid: boolean): number =>
    sumBy(
      chargedBookings.filter((booking) => booking.isPaid === isPaid),
      (booking) => booking.amountPaise,
    );
  return {
    occupancyPercent: computeOccupancyPercent(venue, date, bookings),
    paidPaise: sumAmounts(true),
    toCollectPaise: sumAmounts(false),
  };
}
