import { randomUUID } from 'node:crypto';
import {
  addMinutes,
  createInterval,
  findCollision,
  findStartProblem,
  formatDate,
  getIndiaDate,
  getItemAt,
  listWeeklyStarts,
} from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { createOnce, type Creator } from '../../database/idempotency';
import { ConflictError } from '../../http/errors';
import type { Venue } from '../venues/venues.schemas';
import { getOwnVenue, lockOwnVenue } from '../venues/venues.service';
import { findOccupyingBookings, insertBookings, type NewBooking } from './bookings.queries';
import type {
  BlockInput,
  Series,
  SeriesWeek,
  WalkInInput,
  WeeklyBookingInput,
} from './desk.schemas';
import {
  describeCollision,
  refuseProblem,
  requireActiveCourt,
  requireFreeSlot,
  requireListedPrice,
} from './slot-checks.service';

/** Inserts what `prepareBookings` returns under the venue's lock, and returns the first new id. */
function createDeskBookings(
  context: Context,
  creator: Creator,
  venueId: string,
  prepareBookings: (context: Context, venue: Venue) => Promise<NewBooking[]>,
): Promise<string> {
  return createOnce(context, 'deskBooking', creator, async (context) => {
    const venue = await lockOwnVenue(context, creator.userId, venueId);
    const bookings = await prepareBookings(context, venue);
    return getItemAt(await insertBookings(context.db, venueId, bookings, context.clock.now()), 0);
  });
}

export function createWalkIn(
  context: Context,
  creator: Creator,
  venueId: string,
  input: WalkInInput,
): Promise<string> {
  return createDeskBookings(context, creator, venueId, async (context, venue) => {
    const { courtId, contactName: label, contactPhone, isPaid } = input;
    const slot = { courtId, ...createInterval(input.start, input.durationMin) };
    refuseProblem(findStartProblem('walkin', slot.start, context.clock.now()));
    const listedPaise = requireListedPrice(venue, slot);
    await requireFreeSlot(context, venue, slot);
    const amountPaise = input.amountPaise ?? listedPaise;
    return [{ ...slot, source: 'walkin', label, contactPhone, amountPaise, isPaid }];
  });
}

/** A block needs neither opening hours nor a price. */
export function createBlocks(
  context: Context,
  creator: Creator,
  venueId: string,
  input: BlockInput,
): Promise<string> {
  return createDeskBookings(context, creator, venueId, async (context, venue) => {
    refuseProblem(findStartProblem('block', input.start, context.clock.now()));
    const interval = createInterval(input.start, input.durationMin);
    const slots = [...new Set(input.courtIds)].map((courtId) => ({ courtId, ...interval }));
    for (const slot of slots) await requireFreeSlot(context, venue, slot);
    const block = { source: 'block', label: input.reason, contactPhone: null } as const;
    return slots.map((slot) => ({ ...slot, ...block, amountPaise: 0 }));
  });
}

/** Hours and prices repeat every week, so only other bookings can differ between the weeks. */
async function listSeriesWeeks(
  context: Context,
  venue: Venue,
  { courtId, start, durationMin, weekCount }: Series,
): Promise<SeriesWeek[]> {
  refuseProblem(findStartProblem('weekly', start, context.clock.now()));
  requireListedPrice(venue, createInterval(start, durationMin));
  requireActiveCourt(venue, courtId);

  const starts = listWeeklyStarts(start, weekCount);
  const end = addMinutes(getItemAt(starts, weekCount - 1), durationMin);
  const bookings = await findOccupyingBookings(context.db, venue.id, { start, end });
  return starts.map((weekStart) => {
    const interval = createInterval(weekStart, durationMin);
    const collision = findCollision(bookings, { courtId, ...interval });
    return { ...interval, conflict: collision ? describeCollision(venue, collision) : null };
  });
}

export async function previewSeries(
  context: Context,
  userId: string,
  venueId: string,
  series: Series,
): Promise<SeriesWeek[]> {
  return listSeriesWeeks(context, await getOwnVenue(context, userId, venueId), series);
}

export function createSeries(
  context: Context,
  creator: Creator,
  venueId: string,
  input: WeeklyBookingInput,
): Promise<string> {
  return createDeskBookings(context, creator, venueId, async (context, venue) => {
    const skippedTimes = input.skippedStarts.map((start) => start.getTime());
    const allWeeks = await listSeriesWeeks(context, venue, input);
    const weeks = allWeeks.filter(({ start }) => !skippedTimes.includes(start.getTime()));
    if (weeks.length === 0) {
      throw new ConflictError('no_free_week', 'Every week is taken. Pick another court or time.');
    }
    const { courtId, contactName: label, contactPhone } = input;
    const series = { source: 'weekly', seriesId: randomUUID(), label, contactPhone } as const;
    return weeks.map(({ conflict, ...interval }) => {
      if (conflict) {
        const date = formatDate(getIndiaDate(interval.start));
        throw new ConflictError('booking_overlap', `${date}: ${conflict}`);
      }
      const amountPaise = input.amountPaise ?? requireListedPrice(venue, interval);
      return { ...series, ...interval, courtId, amountPaise };
    });
  });
}
