import sql from 'sql-template-tag';
import type { Database } from '../../database/pool';
import { queryOptionalRow, queryRow } from '../../database/query';
import type { City } from '../cities/cities.schemas';
import type { VenueAddress } from './venue-choice.schemas';

export function findSelectableVenue(
  db: Database,
  venueId: string,
  userId: string,
): Promise<{ id: string } | null> {
  return queryOptionalRow(
    db,
    sql`SELECT id FROM venues
        WHERE id = ${venueId} AND (status = 'published' OR (status = 'unlisted' AND owner_id = ${userId}))`,
  );
}

export function insertUnlistedVenue(
  db: Database,
  venue: VenueAddress & City & { ownerId: string; createdAt: Date },
): Promise<{ id: string }> {
  return queryRow(
    db,
    sql`INSERT INTO venues (owner_id, status, name, address, area, city, state, latitude, longitude, created_at)
        VALUES (${venue.ownerId}, 'unlisted', ${venue.name}, ${venue.address}, ${venue.area}, ${venue.city},
                ${venue.state}, ${venue.latitude}, ${venue.longitude}, ${venue.createdAt})
        RETURNING id`,
  );
}
