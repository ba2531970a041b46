import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Button } from '@/components/button';
import { showErrorToast } from '@/platform/toast';
import { formatFullAddress, type VenueDestination } from './venue-labels';

const MAP_LINK_PREFIX = Platform.OS === 'ios' ? 'maps:0,0?q=' : 'geo:0,0?q=';

/** Hands the venue's position, or else its address, to the phone's map app. */
export function DirectionsButton({ venue }: { venue: VenueDestination }): ReactElement {
  const query = venue.location
    ? `${venue.location.latitude},${venue.location.longitude}`
    : encodeURIComponent(formatFullAddress(venue));

  function openMapApp(): void {
    Linking.openURL(MAP_LINK_PREFIX + query).catch(() =>
      showErrorToast('No map app is installed on this phone.'),
    );
  }

  return <Button variant="text" isCompact title="Directions" onPress={openMapApp} />;
}
