import {
  computeDayTotals,
  findEditImpact,
  getBusinessDay,
  type PlainDate,
} from '@shuttle-adda/domain';
import type { Context } from '../../context';
import type { Venue } from '../venues/venues.schemas';
import { getOwnVenue } from '../venues/venues.service';
import { findOccupyingBookings } from './bookings.queries';
import type { DaySheet, VenueEdit } from './desk.schemas';

const MAX_LISTED_AFFECTED_BOOKINGS = 50;

export async function getDaySheet(
  context: Context,
  userId: string,
  venueId: string,
  date: PlainDate,
): Promise<DaySheet> {
  const venue = await getOwnVenue(context, userId, venueId);
  const day = getBusinessDay(venue.hours, date);
  const bookings = await findOccupyingBookings(context.db, venueId, day);
  return { bookings, totals: computeDayTotals(venue, date, bookings) };
}

/** The upcoming bookings that an edit from `before` to `after` affects. */
export async function findAffectedBookings(
  context: Context,
  before: Venue,
  after: Venue,
): Promise<Omit<VenueEdit, 'venue'>> {
  const upcoming = await findOccupyingBookings(context.db, after.id, {
    start: context.clock.now(),
  });
  const affected = upcoming.flatMap((booking) => {
    const impact = booking.source !== 'block' && findEditImpact(before, after, booking);
    return impact ? { booking, impact } : [];
  });
  return {
    affectedCount: affected.length,
    affectedBookings: affected.slice(0, MAX_LISTED_AFFECTED_BOOKINGS),
  };
}
