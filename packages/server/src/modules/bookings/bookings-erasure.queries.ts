import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryRow } from '../../database/query';

export interface UpcomingCounts {
  bookingCount: number;
  venueBookingCount: number;
}

export function countUpcoming(
  db: Database,
  userId: string,
  venueIds: string[],
  now: Date,
): Promise<UpcomingCounts> {
  return queryRow(
    db,
    sql`SELECT count(*) FILTER (WHERE user_id = ${userId}) AS booking_count,
               count(*) FILTER (WHERE user_id IS DISTINCT FROM ${userId}) AS venue_booking_count
        FROM bookings
        WHERE (user_id = ${userId} OR venue_id = ANY(${venueIds}))
          AND source <> 'block' AND cancelled_by IS NULL AND starts_at >= ${now}`,
  );
}

export async function eraseContacts(
  db: Database,
  column: 'userId' | 'venueId',
  id: string,
): Promise<void> {
  const condition = column === 'userId' ? sql`user_id = ${id}` : sql`venue_id = ${id}`;
  await execute(db, sql`UPDATE bookings SET label = NULL, contact_phone = NULL WHERE ${condition}`);
}
