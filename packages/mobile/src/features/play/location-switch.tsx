import type { ReactElement } from 'react';
import { SwitchRow } from '@/components/switch-row';
import { declineLocation, shareLocation, useLocationStore } from './play-location';

export function LocationSwitch(): ReactElement {
  return (
    <SwitchRow
      icon="location"
      label="Share my location"
      hint="Sorts games and courts by distance. It is never stored."
      value={useLocationStore((state) => state.sharing === 'shared')}
      onChange={(shouldShare) => (shouldShare ? shareLocation() : declineLocation())}
    />
  );
}
