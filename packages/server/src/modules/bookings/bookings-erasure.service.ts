import type { Context } from '../../context';
import { cancelAsOwner, cancelAsPlayer } from './booking-changes.service';
import * as queries from './bookings-erasure.queries';

export function countUpcomingBookings(
  context: Context,
  userId: string,
  venueIds: string[],
): Promise<queries.UpcomingCounts> {
  return queries.countUpcoming(context.db, userId, venueIds, context.clock.now());
}

/** Cancels a player's future bookings, and erases the contact details of all of them. */
export async function erasePlayerBookings(context: Context, userId: string): Promise<void> {
  await cancelAsPlayer(context, { userId, startingFrom: context.clock.now() });
  await queries.eraseContacts(context.db, 'userId', userId);
}

/** Cancels a venue's future bookings, and erases the contact details of all of them. */
export async function eraseVenueBookings(context: Context, venueId: string): Promise<void> {
  const scope = { venueId, startingFrom: context.clock.now() };
  await cancelAsOwner(context, scope, 'The venue is no longer on Shuttle Adda.');
  await queries.eraseContacts(context.db, 'venueId', venueId);
}
