import sql from 'sql-template-tag';

/** A `VenueSummary`, for a statement that joins `venues`. */
export const VENUE_SUMMARY = sql`
  json_build_object('id', venues.id, 'name', venues.name, 'address', venues.address, 'area', venues.area,
    'city', venues.city, 'state', venues.state, 'isListed', venues.status = 'published')`;

/** NULL unless the venue is published, because an unlisted venue has only its city's coordinates. */
export const VENUE_POSITION = sql`
  CASE WHEN venues.status = 'published'
       THEN json_build_object('latitude', venues.latitude, 'longitude', venues.longitude) END`;
