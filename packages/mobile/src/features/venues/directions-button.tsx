import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/button';
import { openUrl } from '@/platform/open-url';
import { formatFullAddress, type VenueDestination } from './venue-labels';

const MAP_LINK_PREFIX = Platform.OS === 'ios' ? 'maps:0,0?q=' : 'geo:0,0?q=';

/** Hands the venue's position, or else its address, to the phone's map app. */
export function DirectionsButton({ venue }: { venue: VenueDestination }): ReactElement {
  const query = venue.location
    ? `${venue.location.latitude},${venue.location.longitude}`
    : encodeURIComponent(formatFullAddress(venue));

  function openMapApp(): void {
    openUrl(MAP_LINK_PREFIX + query, 'No map app is installed on this phone.');
  }

  return <Button variant="text" isCompact title="Directions" onPress={openMapApp} />;
}
