import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { showToast } from '@/platform/toast';
import { formatFullAddress, type VenueDestination } from './venue-labels';

/** A browser has no map app to open, so the address is copied instead. */
export function DirectionsButton({ venue }: { venue: VenueDestination }): ReactElement {
  async function copyAddress(): Promise<void> {
    if (await setStringAsync(formatFullAddress(venue))) showToast('Address copied');
  }

  return (
    <Button variant="text" isCompact title="Copy" label="Copy address" onPress={copyAddress} />
  );
}
