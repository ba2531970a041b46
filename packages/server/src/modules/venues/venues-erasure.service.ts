import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import {
  countUpcomingBookings,
  erasePlayerBookings,
  eraseVenueBookings,
} from '../bookings/bookings-erasure.service';
import { deleteImages } from '../images/images.service';
import { findOwnVenueIds } from './venues-erasure.queries';
import { updateStatus } from './venues.queries';
import { lockOwnVenue } from './venues.service';

/** The row stays, unlisted, because games, tournaments and past bookings name it. */
export function removeVenue(context: Context, userId: string, venueId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { photoId } = await lockOwnVenue(context, userId, venueId);
    await eraseVenueBookings(context, venueId);
    await updateStatus(context.db, venueId, 'unlisted');
    await deleteImages(context, [photoId]);
  });
}

export interface VenueErasurePreview {
  venueCount: number;
  /** The user's own upcoming bookings. */
  bookingCount: number;
  /** Upcoming bookings at the user's venues. */
  venueBookingCount: number;
}

export async function previewVenueErasure(
  context: Context,
  userId: string,
): Promise<VenueErasurePreview> {
  const venueIds = await findOwnVenueIds(context.db, userId);
  return {
    venueCount: venueIds.length,
    ...(await countUpcomingBookings(context, userId, venueIds)),
  };
}

/** Removes the user's venues and erases their bookings, in the caller's transaction. */
export async function eraseUserVenues(context: Context, userId: string): Promise<void> {
  await erasePlayerBookings(context, userId);
  for (const venueId of await findOwnVenueIds(context.db, userId)) {
    await removeVenue(context, userId, venueId);
  }
}
