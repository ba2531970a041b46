import { formatDate, formatTimeRange, getIndiaDate } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { notifyUsers } from '../notifications/notifications.service';
import { findBookings, type BookingRow } from './bookings.queries';

const MESSAGES = {
  created: { kind: 'bookingChanged', title: 'New booking', recipient: 'ownerId' },
  moved: { kind: 'bookingChanged', title: 'Your booking has moved', recipient: 'userId' },
  cancelledByPlayer: { kind: 'bookingCancelled', title: 'Booking cancelled', recipient: 'ownerId' },
  cancelledByOwner: {
    kind: 'bookingCancelled',
    title: 'The venue cancelled your booking',
    recipient: 'userId',
  },
} as const;

function describeBooking({ venue, courtName, start, end }: BookingRow): string {
  const time = `${formatDate(getIndiaDate(start))}, ${formatTimeRange(start, end)}`;
  return `${venue.name}, ${courtName}: ${time}.`;
}

/** Tells the other party of each app booking among `bookingIds`. Desk bookings have none. */
export async function notifyOtherParty(
  context: Context,
  bookingIds: string[],
  change: keyof typeof MESSAGES,
): Promise<void> {
  const { kind, title, recipient } = MESSAGES[change];
  for (const booking of await findBookings(context.db, bookingIds)) {
    const { id: targetId, userId, ownerId } = booking;
    if (userId === null || userId === ownerId) continue;
    const body = describeBooking(booking);
    await notifyUsers(context, [{ userId, ownerId }[recipient]], { kind, targetId, title, body });
  }
}
