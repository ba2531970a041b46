import type { Coordinates } from '@shuttle-adda/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { guestApi, getResponseBody } from '@/api/client';
import { usePagedQuery, type PagedQuery } from '@/api/paging';
import type { VenueCard } from '@/api/schema';
import { formatNearParameter } from '@/features/map/map-region';
import { venueKeys } from '@/features/venues/venue-queries';
import { getNearParameter } from './device-position';
import type { PlayLocation } from './play-location';
import type { SearchedPlace } from './searched-place';

const MAP_VENUE_COUNT = 50;

export function useCourts(
  { isReady, isNearby, city }: PlayLocation,
  place: SearchedPlace | null,
): PagedQuery<VenueCard> {
  const filter = place
    ? { onlyCity: 'true', city: place.city, state: place.state, area: place.area || undefined }
    : { ...(!isNearby && city) };
  return usePagedQuery({
    queryKey: [...venueKeys.lists, { ...filter, isNearby }],
    enabled: isReady,
    async fetchPage(cursor) {
      const near = isNearby ? await getNearParameter(cursor) : undefined;
      return getResponseBody(
        guestApi.GET('/venues', { params: { query: { ...filter, near, cursor } } }),
      );
    },
  });
}

/** The venues around the centre of the map, without distances, which would be from that centre. */
export function useCourtsAround(centre: Coordinates | null): VenueCard[] | undefined {
  const query = { near: centre ? formatNearParameter(centre) : undefined, limit: MAP_VENUE_COUNT };
  return useQuery({
    queryKey: [...venueKeys.lists, 'map', query],
    async queryFn() {
      const { items } = await getResponseBody(guestApi.GET('/venues', { params: { query } }));
      return items.map((venue) => ({ ...venue, distanceKm: null }));
    },
    enabled: centre !== null,
    placeholderData: keepPreviousData,
    gcTime: 60_000,
    meta: { isTransient: true },
  }).data;
}
