import type { ReactElement } from 'react';
import { ListRow } from '@/components/list-row';
import { DirectionsButton } from './directions-button';
import { formatAddress, type VenueDestination } from './venue-labels';

export function AddressRow({ venue }: { venue: VenueDestination }): ReactElement {
  return (
    <ListRow
      icon="location"
      title="Address"
      subtitle={formatAddress(venue)}
      trailing={<DirectionsButton venue={venue} />}
    />
  );
}
