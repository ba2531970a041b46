import { getDistanceKm, type Coordinates } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { createPage, type Page } from '../../http/pagination';
import { resolveCity } from '../cities/cities.service';
import * as queries from './venue-list.queries';
import type { VenueCard, VenueListQuery } from './venue-list.schemas';
import { getVenuePhotoUrl } from './venues.service';

/** The cards of the published venues among `venueIds`, in that order. */
async function loadVenueCards(
  context: Context,
  venueIds: string[],
  near?: Coordinates,
): Promise<VenueCard[]> {
  const rows = await queries.findCards(context.db, venueIds);
  return rows.map((row) => ({
    ...row,
    photoUrl: getVenuePhotoUrl(row),
    distanceKm: near ? getDistanceKm(near, row) : null,
  }));
}

function findVenueIds({ db }: Context, query: VenueListQuery): Promise<string[]> {
  if (query.onlyCity) return queries.findIdsInCity(db, query);
  return query.near
    ? queries.findNearestIds(db, query.near, query)
    : queries.findIdsByCity(db, query);
}

export async function listVenues(
  context: Context,
  query: VenueListQuery,
): Promise<Page<VenueCard>> {
  const { near, city, state } = query;
  const listedCityName = city && state ? resolveCity(city, state).city : city;
  const venueIds = await findVenueIds(context, { ...query, city: listedCityName });
  const { items, nextCursor } = createPage(venueIds, query.limit, (venueId) => venueId);
  return { items: await loadVenueCards(context, items, near), nextCursor };
}
