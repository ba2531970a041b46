import { createInterval, findStartProblem, getIntervalMinutes } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { ConflictError, InvalidFieldsError } from '../../http/errors';
import type { Venue } from '../venues/venues.schemas';
import { getOwnVenue } from '../venues/venues.service';
import { lockBooking } from './booking-access.service';
import { notifyOtherParty } from './booking-notifications.service';
import * as queries from './bookings.queries';
import type { Cancellation } from './bookings.schemas';
import type { Move } from './desk.schemas';
import { refuseProblem, requireFreeSlot, requireListedPrice } from './slot-checks.service';

export async function cancelAsPlayer(
  context: Context,
  scope: queries.CancellationScope,
): Promise<void> {
  const bookingIds = await queries.markCancelled(context.db, scope, 'player', null);
  await notifyOtherParty(context, bookingIds, 'cancelledByPlayer');
}

export async function cancelAsOwner(
  context: Context,
  scope: queries.CancellationScope,
  reason: string,
): Promise<void> {
  const bookingIds = await queries.markCancelled(context.db, scope, 'owner', reason || null);
  await notifyOtherParty(context, bookingIds, 'cancelledByOwner');
}

/** Cancelling a cancelled booking has no effect, so that a request can be repeated. */
export function cancelBooking(
  context: Context,
  userId: string,
  id: string,
  { reason, includeFollowing }: Cancellation,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const booking = await lockBooking(context, userId, id);
    if (booking.cancelledBy) return;

    const isPlayer = booking.userId === userId;
    if (isPlayer && booking.start > context.clock.now()) return cancelAsPlayer(context, { id });
    if (booking.ownerId !== userId) {
      throw new ConflictError(
        'booking_started',
        'This booking has started, so only the venue can cancel it.',
      );
    }
    if (booking.source === 'app' && reason === '') {
      throw new InvalidFieldsError({ reason: 'Tell the player why you are cancelling.' });
    }
    const { seriesId, start: startingFrom } = booking;
    const scope = includeFollowing && seriesId ? { seriesId, startingFrom } : { id };
    return cancelAsOwner(context, scope, reason);
  });
}

async function lockDeskBooking(
  context: Context,
  userId: string,
  bookingId: string,
): Promise<{ booking: queries.BookingRow; venue: Venue }> {
  const booking = await lockBooking(context, userId, bookingId);
  const venue = await getOwnVenue(context, userId, booking.venue.id);
  if (booking.cancelledBy) {
    throw new ConflictError('booking_cancelled', 'This booking has been cancelled.');
  }
  return { booking, venue };
}

/** The booking keeps its length and amount. One under way can still change its court. */
export function moveBooking(
  context: Context,
  userId: string,
  bookingId: string,
  { courtId, start }: Move,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { booking, venue } = await lockDeskBooking(context, userId, bookingId);
    const slot = { courtId, ...createInterval(start, getIntervalMinutes(booking)) };
    const isSameTime = start.getTime() === booking.start.getTime();
    if (isSameTime && courtId === booking.courtId) return;
    if (!isSameTime) {
      refuseProblem(findStartProblem('walkin', start, context.clock.now()));
      if (booking.source !== 'block') requireListedPrice(venue, slot);
    }
    await requireFreeSlot(context, venue, slot, bookingId);
    await queries.updateSlot(context.db, bookingId, slot);
    await notifyOtherParty(context, [bookingId], 'moved');
  });
}

export function setBookingPaid(
  context: Context,
  userId: string,
  bookingId: string,
  isPaid: boolean,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    await lockDeskBooking(context, userId, bookingId);
    await queries.updatePayment(context.db, bookingId, isPaid);
  });
}
