import { listMissingItems } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { ForbiddenError, NotFoundError } from '../../http/errors';
import { createPage, type Page } from '../../http/pagination';
import type { OwnVenueQuery } from './venue-list.schemas';
import * as queries from './venues.queries';
import type { Venue } from './venues.schemas';

/** A venue with the fields that responses leave out. */
export type VenueRecord = Venue & Pick<queries.VenueRow, 'ownerId' | 'photoId'>;

/** The image id in the query string gives a new photo a new URL. */
export function getVenuePhotoUrl(venue: { id: string; photoId: string | null }): string | null {
  return venue.photoId && `/venues/${venue.id}/photo?version=${venue.photoId}`;
}

function toVenue(row: queries.VenueRow, viewerId: string | null): VenueRecord {
  const isOwner = row.ownerId === viewerId;
  const courts = row.courts.filter((court) => isOwner || court.active);
  const venue = { ...row, isOwner, courts, photoUrl: getVenuePhotoUrl(row) };
  return { ...venue, missingItems: listMissingItems(venue) };
}

/** A draft exists for its owner only. */
export async function getVenue(
  context: Context,
  viewerId: string | null,
  venueId: string,
): Promise<VenueRecord> {
  const row = await queries.findVenue(context.db, venueId);
  if (!row || (row.status === 'draft' && row.ownerId !== viewerId)) {
    throw new NotFoundError('venue');
  }
  return toVenue(row, viewerId);
}

export async function getOwnVenue(
  context: Context,
  userId: string,
  venueId: string,
): Promise<VenueRecord> {
  const venue = await getVenue(context, userId, venueId);
  if (!venue.isOwner) throw new ForbiddenError('Only the owner of this venue can use its desk.');
  return venue;
}

/** Every change to a venue or its bookings takes this lock first, and reads after it. */
export function lockVenue(context: Context, venueId: string): Promise<void> {
  return queries.lockVenueRow(context.db, venueId);
}

export async function lockOwnVenue(
  context: Context,
  userId: string,
  venueId: string,
): Promise<VenueRecord> {
  await lockVenue(context, venueId);
  return getOwnVenue(context, userId, venueId);
}

export async function listOwnVenues(
  context: Context,
  userId: string,
  query: OwnVenueQuery,
): Promise<Page<Venue>> {
  const rows = await queries.findOwnVenues(context.db, userId, query);
  const venues = rows.map((row) => toVenue(row, userId));
  return createPage(venues, query.limit, ({ name, id }) => [name, id]);
}
