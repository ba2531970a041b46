import type { CourtInterval, TimeInterval } from '@shuttle-adda/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryColumn, queryOptionalRow, queryRow, queryRows } from '../../database/query';
import { VENUE_POSITION, VENUE_SUMMARY } from '../../database/venue-columns';
import type { Booking, BookingContact, BookingListQuery } from './bookings.schemas';
import type { DeskBooking } from './desk.schemas';

export type BookingRow = Omit<Booking, 'status' | 'viewerRole'> &
  Pick<DeskBooking, 'source'> & { userId: string | null; ownerId: string; seriesId: string | null };

export type NewBooking = Omit<DeskBooking, 'id' | 'isPaid'> & {
  isPaid?: boolean;
  userId?: string;
  seriesId?: string;
};

const SELECT_BOOKINGS = sql`
  SELECT bookings.id, court_id, courts.name AS court_name, starts_at AS start, ends_at AS "end", source,
         amount_paise, is_paid, cancelled_by, cancel_reason, user_id, owner_id, series_id,
         label AS contact_name, contact_phone,
         ${VENUE_SUMMARY} AS venue, ${VENUE_POSITION} AS position
  FROM bookings JOIN venues ON venues.id = bookings.venue_id JOIN courts ON courts.id = court_id`;

export function findBooking(db: Database, bookingId: string): Promise<BookingRow | null> {
  return queryOptionalRow(db, sql`${SELECT_BOOKINGS} WHERE bookings.id = ${bookingId}`);
}

export function findBookings(db: Database, bookingIds: string[]): Promise<BookingRow[]> {
  return queryRows(db, sql`${SELECT_BOOKINGS} WHERE bookings.id = ANY(${bookingIds})`);
}

/** Upcoming bookings earliest first; completed and cancelled ones latest first. */
export function findPlayerBookings(
  db: Database,
  userId: string,
  { period, cursor, limit }: BookingListQuery,
  now: Date,
): Promise<BookingRow[]> {
  const isUpcoming = sql`(cancelled_by IS NULL AND ends_at > ${now})`;
  const [isInPeriod, comparison, direction] =
    period === 'upcoming'
      ? [isUpcoming, sql`>`, sql`ASC`]
      : [sql`NOT ${isUpcoming}`, sql`<`, sql`DESC`];
  const isAfterCursor = cursor
    ? sql`(starts_at, bookings.id) ${comparison} (${cursor[0]}, ${cursor[1]})`
    : sql`true`;
  return queryRows(
    db,
    sql`${SELECT_BOOKINGS} WHERE user_id = ${userId} AND ${isInPeriod} AND ${isAfterCursor}
        ORDER BY starts_at ${direction}, bookings.id ${direction} LIMIT ${limit + 1}`,
  );
}

export function findLatestContact(db: Database, userId: string): Promise<BookingContact | null> {
  return queryOptionalRow(
    db,
    sql`SELECT label AS contact_name, contact_phone FROM bookings
        WHERE user_id = ${userId} ORDER BY created_at DESC LIMIT 1`,
  );
}

/** The bookings and blocks of a venue that end after `start`, and begin before `end` if given. */
export function findOccupyingBookings(
  db: Database,
  venueId: string,
  { start, end }: Pick<TimeInterval, 'start'> & Partial<TimeInterval>,
): Promise<DeskBooking[]> {
  return queryRows(
    db,
    sql`SELECT id, court_id, starts_at AS start, ends_at AS "end", source, contact_phone, amount_paise,
               is_paid, coalesce(label, 'Deleted player') AS label
        FROM bookings
        WHERE venue_id = ${venueId} AND cancelled_by IS NULL AND ends_at > ${start}
          AND starts_at > ${start}::timestamptz - interval '24 hours'
          AND starts_at < ${end ?? 'infinity'}
        ORDER BY starts_at, id`,
  );
}

export async function countPlayerBookings(
  db: Database,
  userId: string,
  venueId: string,
  now: Date,
): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    db,
    sql`SELECT count(*) FROM bookings
        WHERE user_id = ${userId} AND venue_id = ${venueId} AND cancelled_by IS NULL AND starts_at > ${now}`,
  );
  return count;
}

/** Returns the new ids. */
export function insertBookings(
  db: Database,
  venueId: string,
  bookings: NewBooking[],
  createdAt: Date,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`INSERT INTO bookings (venue_id, court_id, source, user_id, series_id, label, contact_phone,
                              starts_at, ends_at, amount_paise, is_paid, created_at)
        SELECT ${venueId}, "courtId", source, "userId", "seriesId", label, "contactPhone",
               start, "end", "amountPaise", coalesce("isPaid", false), ${createdAt}
        FROM jsonb_to_recordset(${JSON.stringify(bookings)}) AS booking (
          "courtId" uuid, source text, "userId" uuid, "seriesId" uuid, label text, "contactPhone" text,
          start timestamptz, "end" timestamptz, "amountPaise" integer, "isPaid" boolean)
        RETURNING id`,
  );
}

export async function updateSlot(db: Database, id: string, slot: CourtInterval): Promise<void> {
  await execute(
    db,
    sql`UPDATE bookings SET court_id = ${slot.courtId}, starts_at = ${slot.start}, ends_at = ${slot.end}
        WHERE id = ${id}`,
  );
}

export async function updatePayment(db: Database, id: string, isPaid: boolean): Promise<void> {
  await execute(db, sql`UPDATE bookings SET is_paid = ${isPaid} WHERE id = ${id}`);
}

/** The bookings to cancel: one, the rest of a series, or all of a venue's or a player's. */
export type CancellationScope =
  | { id: string }
  | ({ startingFrom: Date } & ({ seriesId: string } | { venueId: string } | { userId: string }));

function getScopeCondition(scope: CancellationScope): Sql {
  if ('id' in scope) return sql`id = ${scope.id}`;
  const isLater = sql`starts_at >= ${scope.startingFrom}`;
  if ('seriesId' in scope) return sql`series_id = ${scope.seriesId} AND ${isLater}`;
  if ('venueId' in scope) return sql`venue_id = ${scope.venueId} AND ${isLater}`;
  return sql`user_id = ${scope.userId} AND ${isLater}`;
}

/** Returns the ids of the bookings that were not cancelled already. */
export function markCancelled(
  db: Database,
  scope: CancellationScope,
  cancelledBy: Booking['viewerRole'],
  reason: string | null,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`UPDATE bookings SET cancelled_by = ${cancelledBy}, cancel_reason = ${reason}
        WHERE cancelled_by IS NULL AND ${getScopeCondition(scope)} RETURNING id`,
  );
}
