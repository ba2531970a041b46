import {
  addMinutes,
  createInterval,
  findStartProblem,
  formatRupees,
  getBusinessDay,
  getItemAt,
  MAX_APP_BOOKING_MINUTES,
  MAX_UPCOMING_BOOKINGS,
  type CourtInterval,
  type PlainDate,
} from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { createOnce, type Creator } from '../../database/idempotency';
import { ConflictError } from '../../http/errors';
import { createPage, type Page } from '../../http/pagination';
import { getVenue, lockVenue } from '../venues/venues.service';
import { getVisibleBooking } from './booking-access.service';
import { notifyOtherParty } from './booking-notifications.service';
import * as queries from './bookings.queries';
import type { Booking, BookingContact, BookingInput, BookingListQuery } from './bookings.schemas';
import { refuseProblem, requireFreeSlot, requireListedPrice } from './slot-checks.service';

function toBooking(row: queries.BookingRow, viewerId: string, now: Date): Booking {
  const activeStatus = row.end > now ? 'booked' : 'completed';
  return {
    ...row,
    status: row.cancelledBy ? 'cancelled' : activeStatus,
    viewerRole: row.userId === viewerId ? 'player' : 'owner',
  };
}

export async function getBooking(
  context: Context,
  userId: string,
  bookingId: string,
): Promise<Booking> {
  const row = await getVisibleBooking(context, userId, bookingId);
  return toBooking(row, userId, context.clock.now());
}

export async function listOwnBookings(
  context: Context,
  userId: string,
  query: BookingListQuery,
): Promise<Page<Booking>> {
  const now = context.clock.now();
  const rows = await queries.findPlayerBookings(context.db, userId, query, now);
  const bookings = rows.map((row) => toBooking(row, userId, now));
  return createPage(bookings, query.limit, ({ start, id }) => [start, id]);
}

/** Read from the booking itself, so that no further copy has to be erased with it. */
export async function getLatestContact(context: Context, userId: string): Promise<BookingContact> {
  const contact = await queries.findLatestContact(context.db, userId);
  return contact ?? { contactName: null, contactPhone: null };
}

/** What a booking that starts on business day `date` could run into. */
export async function getAvailability(
  context: Context,
  viewerId: string | null,
  venueId: string,
  date: PlainDate,
): Promise<{ taken: CourtInterval[] }> {
  const { hours } = await getVenue(context, viewerId, venueId);
  const { start, end } = getBusinessDay(hours, date);
  const interval = { start, end: addMinutes(end, MAX_APP_BOOKING_MINUTES) };
  return { taken: await queries.findOccupyingBookings(context.db, venueId, interval) };
}

async function requireBookingsLeft(
  context: Context,
  userId: string,
  venueId: string,
): Promise<void> {
  const count = await queries.countPlayerBookings(context.db, userId, venueId, context.clock.now());
  if (count >= MAX_UPCOMING_BOOKINGS) {
    throw new ConflictError(
      'booking_limit',
      `You already have ${MAX_UPCOMING_BOOKINGS} upcoming bookings here. Play or cancel one first.`,
    );
  }
}

/** Books a court for a player and returns the booking's id. */
export function createBooking(
  context: Context,
  creator: Creator,
  input: BookingInput,
): Promise<string> {
  const { userId } = creator;
  return createOnce(context, 'booking', creator, async (context) => {
    const now = context.clock.now();
    await lockVenue(context, input.venueId);
    const venue = await getVenue(context, userId, input.venueId);
    if (venue.status !== 'published') {
      throw new ConflictError('venue_not_published', 'Publish this venue to take app bookings.');
    }
    const slot = { courtId: input.courtId, ...createInterval(input.start, input.durationMin) };
    refuseProblem(findStartProblem('app', slot.start, now));
    const amountPaise = requireListedPrice(venue, slot);
    await requireFreeSlot(context, venue, slot);
    await requireBookingsLeft(context, userId, venue.id);
    if (amountPaise !== input.amountPaise) {
      const message = `The price is now ${formatRupees(amountPaise)}. Check it and book again.`;
      throw new ConflictError('price_changed', message, { details: { amountPaise } });
    }

    const { contactName: label, contactPhone } = input;
    const booking = { ...slot, source: 'app', userId, label, contactPhone, amountPaise } as const;
    const bookingIds = await queries.insertBookings(context.db, venue.id, [booking], now);
    await notifyOtherParty(context, bookingIds, 'created');
    return getItemAt(bookingIds, 0);
  });
}
