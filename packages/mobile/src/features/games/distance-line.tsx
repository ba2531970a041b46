import { formatDistance } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import type { VenueSummary } from '@/api/schema';
import { Text } from '@/components/text';
import { formatLocality } from '@/features/venues/venue-labels';

type Locality = Pick<VenueSummary, 'area' | 'city'>;

const MAX_LOCAL_DISTANCE_KM = 25;

/** The city is left out for a venue close by. */
function formatShortLocality(venue: Locality, distanceKm: number): string {
  return distanceKm <= MAX_LOCAL_DISTANCE_KM && venue.area ? venue.area : formatLocality(venue);
}

export function describeDistance(venue: Locality, distanceKm: number | null): string {
  return distanceKm === null
    ? formatLocality(venue)
    : `${formatDistance(distanceKm)} away, ${formatShortLocality(venue, distanceKm)}`;
}

/** `1.2 km · Madhapur`, or `Madhapur, Hyderabad` without a distance. */
export function DistanceLine(props: { venue: Locality; distanceKm: number | null }): ReactElement {
  const { venue, distanceKm } = props;
  return (
    <Text variant="caption" color="textSecondary" numberOfLines={2}>
      {distanceKm === null ? (
        formatLocality(venue)
      ) : (
        <>
          <Text variant="tag" color="primary">
            {formatDistance(distanceKm)}
          </Text>
          {` · ${formatShortLocality(venue, distanceKm)}`}
        </>
      )}
    </Text>
  );
}
