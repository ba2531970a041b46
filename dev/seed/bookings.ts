import {
  addDays,
  createIndiaInstant,
  createInterval,
  getIndiaDate,
  getItemAt,
  parseClockTime,
} from '@shuttle-adda/domain';
import type { Context } from '../../packages/server/src/context';
import { setBookingPaid } from '../../packages/server/src/modules/bookings/booking-changes.service';
import { createBooking } from '../../packages/server/src/modules/bookings/bookings.service';
import * as desk from '../../packages/server/src/modules/bookings/desk-bookings.service';
import { requireListedPrice } from '../../packages/server/src/modules/bookings/slot-checks.service';
import type { Venue } from '../../packages/server/src/modules/venues/venues.schemas';
import type { SeedUsers } from './users';

type SeedSlot = [courtIndex: number, clockTime: string, durationMin: number];

const DAY_OFFSETS = [-1, 0, 1, 2];
const APP_SLOTS: SeedSlot[] = [
  [1, '06:00', 60],
  [2, '07:00', 90],
  [4, '06:30', 60],
  [1, '11:00', 60],
  [3, '14:00', 60],
  [1, '17:00', 60],
  [0, '18:00', 60],
  [0, '20:00', 120],
  [2, '20:00', 60],
  [4, '18:00', 120],
  [3, '19:30', 90],
];
const WALK_INS: [name: string, slot: SeedSlot][] = [
  ['Srinivas', [1, '07:30', 90]],
  ['Office group', [3, '08:00', 120]],
  ['Kavitha', [0, '12:30', 60]],
  ['Lata', [3, '17:00', 120]],
  ['Ramesh', [1, '18:30', 90]],
  ['Naveen', [4, '21:00', 90]],
];
const WEEKLY_BOOKINGS: [name: string, slot: SeedSlot][] = [
  ['Morning members', [0, '06:00', 120]],
  ['Junior batch', [0, '16:00', 120]],
];
const BLOCK_SLOT: SeedSlot = [2, '16:00', 180];

/** Fills the day sheets of `venue` from yesterday to the day after tomorrow. */
export async function seedBookings(
  context: Context,
  users: SeedUsers,
  venue: Venue,
): Promise<void> {
  const now = context.clock.now();
  const owner = { userId: users.owner.id };

  for (const [dayIndex, dayOffset] of DAY_OFFSETS.entries()) {
    const date = addDays(getIndiaDate(now), dayOffset);
    // Bookings cannot start in the past, so each day's are made at its midnight.
    const dayContext = { ...context, clock: { now: () => createIndiaInstant(date) } };
    const toSlot = ([courtIndex, clockTime, durationMin]: SeedSlot): {
      courtId: string;
      start: Date;
      durationMin: number;
    } => ({
      courtId: getItemAt(venue.courts, courtIndex).id,
      start: createIndiaInstant(date, parseClockTime(clockTime)),
      durationMin,
    });

    for (const [index, slot] of APP_SLOTS.map(toSlot).entries()) {
      const isTestPlayer = Math.abs(dayOffset) === 1 && index === 6;
      const otherPlayer = getItemAt(
        users.community,
        (dayIndex * 7 + index) % users.community.length,
      );
      const player = isTestPlayer ? users.player : otherPlayer;
      const bookingId = await createBooking(
        dayContext,
        { userId: player.id },
        {
          ...slot,
          venueId: venue.id,
          contactName: player.name,
          contactPhone: null,
          amountPaise: requireListedPrice(venue, createInterval(slot.start, slot.durationMin)),
        },
      );
      if (slot.start < now) await setBookingPaid(context, owner.userId, bookingId, true);
    }
    for (const [contactName, slot] of WALK_INS) {
      const input = { ...toSlot(slot), contactName, contactPhone: null };
      await desk.createWalkIn(dayContext, owner, venue.id, { ...input, isPaid: input.start < now });
    }
    for (const [contactName, slot] of WEEKLY_BOOKINGS) {
      const input = { ...toSlot(slot), contactName, contactPhone: null, amountPaise: 60_000 };
      await desk.createSeries(dayContext, owner, venue.id, {
        ...input,
        weekCount: 8,
        skippedStarts: [],
      });
    }
    if (dayOffset === 0) {
      const block = toSlot(BLOCK_SLOT);
      await desk.createBlocks(dayContext, owner, venue.id, {
        ...block,
        courtIds: [block.courtId],
        reason: 'Floor repair',
      });
    }
  }
}
