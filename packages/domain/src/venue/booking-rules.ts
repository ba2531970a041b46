import {
  addDays,
  addMinutes,
  countDaysBetween,
  getIndiaDate,
  MINUTES_PER_DAY,
  type PlainDate,
} from '../common';
import { getBusinessDate, isOpenDuring } from './hours';
import { computeBookingPrice } from './pricing';
import { floorToSlot } from './slots';
import type { BookingSource, OpeningPeriod, TimeInterval, VenueSetup } from './types';

export const MIN_APP_BOOKING_MINUTES = 60;
export const MAX_APP_BOOKING_MINUTES = 6 * 60;
export const MAX_DESK_BOOKING_MINUTES = MINUTES_PER_DAY;
export const MAX_UPCOMING_BOOKINGS = 3;
export const MAX_BOOKING_WEEKS = 26;
export const MAX_BOOKING_REASON_LENGTH = 200;

const MAX_APP_DAYS_AHEAD = 30;
const MAX_DESK_DAYS_AHEAD = 365;

export interface SlotProblem {
  code: 'slot_in_past' | 'slot_too_far_ahead' | 'outside_hours' | 'no_price';
  message: string;
}

/** A player's booking starts in the future. The desk may also use the current slot. */
export function findStartProblem(
  source: BookingSource,
  start: Date,
  now: Date,
): SlotProblem | null {
  const isPast = source === 'app' ? start <= now : start < floorToSlot(now);
  if (isPast) return { code: 'slot_in_past', message: 'That time has passed. Pick a later one.' };

  const maxDaysAhead = source === 'app' ? MAX_APP_DAYS_AHEAD : MAX_DESK_DAYS_AHEAD;
  if (countDaysBetween(getIndiaDate(now), getIndiaDate(start)) <= maxDaysAhead) return null;
  return {
    code: 'slot_too_far_ahead',
    message: `Courts can be booked up to ${maxDaysAhead} days ahead.`,
  };
}

/** The listed price of `interval`, or the reason why it cannot be booked. */
export function quoteInterval(
  venue: Pick<VenueSetup, 'hours' | 'priceRules'>,
  interval: TimeInterval,
): { amountPaise: number; problem: null } | { amountPaise: null; problem: SlotProblem } {
  if (!isOpenDuring(venue.hours, interval)) {
    const message = 'That time is outside the opening hours.';
    return { amountPaise: null, problem: { code: 'outside_hours', message } };
  }
  const amountPaise = computeBookingPrice(venue.priceRules, interval.start, interval.end);
  if (amountPaise === null) {
    const message = 'No price is set for that time, so it cannot be booked.';
    return { amountPaise, problem: { code: 'no_price', message } };
  }
  return { amountPaise, problem: null };
}

/** The business days on which a player can book, from the current one. */
export function listBookableDates(hours: OpeningPeriod[], now: Date): PlainDate[] {
  const firstDate = getBusinessDate(hours, now);
  const length = countDaysBetween(firstDate, getIndiaDate(now)) + MAX_APP_DAYS_AHEAD + 1;
  return Array.from({ length }, (_item, dayOffset) => addDays(firstDate, dayOffset));
}

export function listWeeklyStarts(firstStart: Date, weekCount: number): Date[] {
  return Array.from({ length: weekCount }, (_item, weekIndex) =>
    addMinutes(firstStart, weekIndex * 7 * MINUTES_PER_DAY),
  );
}
