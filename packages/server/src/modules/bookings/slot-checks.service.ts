import {
  findCollision,
  formatTimeRange,
  quoteInterval,
  type CourtInterval,
  type SlotProblem,
  type TimeInterval,
} from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { ConflictError, HttpError } from '../../http/errors';
import type { Venue } from '../venues/venues.schemas';
import { findOccupyingBookings } from './bookings.queries';
import type { DeskBooking } from './desk.schemas';

export function refuseProblem(problem: SlotProblem | null): void {
  if (problem) throw new HttpError(400, problem.code, problem.message);
}

/** The listed price of an interval that is within opening hours and has a price. */
export function requireListedPrice(venue: Venue, interval: TimeInterval): number {
  const quote = quoteInterval(venue, interval);
  if (quote.problem) throw new HttpError(400, quote.problem.code, quote.problem.message);
  return quote.amountPaise;
}

export function requireActiveCourt(venue: Venue, courtId: string): void {
  if (!venue.courts.some((court) => court.id === courtId && court.active)) {
    throw new ConflictError('court_unavailable', 'That court is not in use. Pick another.');
  }
}

/** Players learn the time of the booking in their way; the owner also learns whose it is. */
export function describeCollision(venue: Venue, collision: DeskBooking): string {
  const courtName = venue.courts.find((court) => court.id === collision.courtId)?.name;
  const time = formatTimeRange(collision.start, collision.end);
  const holder = collision.source === 'block' ? 'a block' : `${collision.label}’s booking`;
  return `That overlaps ${venue.isOwner ? holder : 'a booking'} on ${courtName}, ${time}.`;
}

/**
 * Call it under the venue's lock. The exclusion constraint is what guards the table; this check
 * names the booking in the way. `movedBookingId` does not collide with itself.
 */
export async function requireFreeSlot(
  context: Context,
  venue: Venue,
  slot: CourtInterval,
  movedBookingId?: string,
): Promise<void> {
  requireActiveCourt(venue, slot.courtId);
  const bookings = await findOccupyingBookings(context.db, venue.id, slot);
  const collision = findCollision(
    bookings.filter((booking) => booking.id !== movedBookingId),
    slot,
  );
  if (collision) throw new ConflictError('booking_overlap', describeCollision(venue, collision));
}
