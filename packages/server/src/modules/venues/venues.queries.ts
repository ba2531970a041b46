import type { OpeningPeriod, PriceRule } from '@shuttle-adda/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { execute, queryOptionalRow, queryRow, queryRows } from '../../database/query';
import type { OwnVenueQuery } from './venue-list.schemas';
import type { NewCourt, Venue, VenueCourt, VenueInput } from './venues.schemas';

export type VenueRow = Omit<Venue, 'isOwner' | 'photoUrl' | 'missingItems'> & {
  ownerId: string;
  photoId: string | null;
};

function selectVenues(condition: Sql): Sql {
  return sql`
    SELECT id, owner_id, status, name, address, area, city, state, photo_id, hours,
      CASE WHEN latitude IS NOT NULL
        THEN json_build_object('latitude', latitude, 'longitude', longitude) END AS location,
      (SELECT coalesce(json_agg(json_build_object('id', id, 'name', name, 'surface', surface,
                'active', active) ORDER BY position), '[]')
       FROM courts WHERE venue_id = venues.id) AS courts,
      (SELECT coalesce(json_agg(json_build_object('weekdays', weekdays,
                'from', to_char(from_time, 'HH24:MI'), 'to', to_char(to_time, 'HH24:MI'),
                'pricePaisePerHour', price_paise_per_hour, 'priority', priority) ORDER BY position), '[]')
       FROM price_rules WHERE venue_id = venues.id) AS price_rules
    FROM venues WHERE status <> 'unlisted' AND ${condition}`;
}

export function findVenue(db: Database, venueId: string): Promise<VenueRow | null> {
  return queryOptionalRow(db, selectVenues(sql`id = ${venueId}`));
}

export function findOwnVenues(
  db: Database,
  ownerId: string,
  { cursor, limit }: OwnVenueQuery,
): Promise<VenueRow[]> {
  const afterCursor = cursor ? sql`(name, id) > (${cursor[0]}, ${cursor[1]})` : sql`true`;
  return queryRows(
    db,
    sql`${selectVenues(sql`owner_id = ${ownerId} AND ${afterCursor}`)}
        ORDER BY name, id LIMIT ${limit + 1}`,
  );
}

export async function lockVenueRow(db: Database, venueId: string): Promise<void> {
  await execute(db, sql`SELECT FROM venues WHERE id = ${venueId} FOR NO KEY UPDATE`);
}

export function insertVenue(
  db: Database,
  venue: VenueInput & { ownerId: string; createdAt: Date },
): Promise<{ id: string }> {
  return queryRow(
    db,
    sql`INSERT INTO venues (owner_id, status, name, address, area, city, state, latitude, longitude, created_at)
        VALUES (${venue.ownerId}, 'draft', ${venue.name}, ${venue.address}, ${venue.area}, ${venue.city},
                ${venue.state}, ${venue.location?.latitude}, ${venue.location?.longitude}, ${venue.createdAt})
        RETURNING id`,
  );
}

async function updateVenue(db: Database, venueId: string, assignments: Sql): Promise<void> {
  await execute(db, sql`UPDATE venues SET ${assignments} WHERE id = ${venueId}`);
}

export function updateDetails(db: Database, venueId: string, venue: VenueInput): Promise<void> {
  return updateVenue(
    db,
    venueId,
    sql`name = ${venue.name}, address = ${venue.address}, area = ${venue.area}, city = ${venue.city},
        state = ${venue.state}, latitude = ${venue.location?.latitude}, longitude = ${venue.location?.longitude}`,
  );
}

export function updateStatus(
  db: Database,
  venueId: string,
  status: Venue['status'] | 'unlisted',
): Promise<void> {
  return updateVenue(db, venueId, sql`status = ${status}`);
}

export function updatePhoto(db: Database, venueId: string, photoId: string): Promise<void> {
  return updateVenue(db, venueId, sql`photo_id = ${photoId}`);
}

export function updateHours(db: Database, venueId: string, hours: OpeningPeriod[]): Promise<void> {
  return updateVenue(db, venueId, sql`hours = ${JSON.stringify(hours)}`);
}

export function updatePriceFrom(
  db: Database,
  venueId: string,
  pricePaise: number | null,
): Promise<void> {
  return updateVenue(db, venueId, sql`price_from_paise = ${pricePaise}`);
}

export async function replacePriceRules(
  db: Database,
  venueId: string,
  rules: PriceRule[],
): Promise<void> {
  const rows = rules.map((rule, position) => ({ ...rule, position }));
  await execute(db, sql`DELETE FROM price_rules WHERE venue_id = ${venueId}`);
  await execute(
    db,
    sql`INSERT INTO price_rules (venue_id, position, weekdays, from_time, to_time, price_paise_per_hour, priority)
        SELECT ${venueId}, rule.* FROM jsonb_to_recordset(${JSON.stringify(rows)}) AS rule (
          position integer, weekdays integer[], "from" time, "to" time, "pricePaisePerHour" integer, priority integer)`,
  );
}

export async function insertCourts(
  db: Database,
  venueId: string,
  courts: (NewCourt & { position: number })[],
): Promise<void> {
  await execute(
    db,
    sql`INSERT INTO courts (venue_id, position, name, surface)
        SELECT ${venueId}, court.* FROM jsonb_to_recordset(${JSON.stringify(courts)})
          AS court (position integer, name text, surface text)`,
  );
}

export async function updateCourt(db: Database, court: VenueCourt): Promise<void> {
  await execute(
    db,
    sql`UPDATE courts SET name = ${court.name}, surface = ${court.surface}, active = ${court.active}
        WHERE id = ${court.id}`,
  );
}
