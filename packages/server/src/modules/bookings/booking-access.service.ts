import type { Context } from '../../context';
import { NotFoundError } from '../../http/errors';
import { lockVenue } from '../venues/venues.service';
import { findBooking, type BookingRow } from './bookings.queries';

/** A booking exists for its player and for the owner of its venue only. */
export async function getVisibleBooking(
  context: Context,
  userId: string,
  bookingId: string,
): Promise<BookingRow> {
  const booking = await findBooking(context.db, bookingId);
  if (!booking || (booking.userId !== userId && booking.ownerId !== userId)) {
    throw new NotFoundError('booking');
  }
  return booking;
}

/** Takes the lock of the booking's venue, and returns the booking as it is under that lock. */
export async function lockBooking(
  context: Context,
  userId: string,
  bookingId: string,
): Promise<BookingRow> {
  const { venue } = await getVisibleBooking(context, userId, bookingId);
  await lockVenue(context, venue.id);
  return getVisibleBooking(context, userId, bookingId);
}
