import type { ReactElement } from 'react';
import { Card } from '@/components/card';
import { SwitchField } from '@/components/form/inline-fields';
import { declineLocation, shareLocation, useLocationStore } from './play-location';

export function LocationSwitch(): ReactElement {
  return (
    <Card>
      <SwitchField
        label="Share my location"
        hint="Sorts games and courts by distance. It is never stored."
        value={useLocationStore((state) => state.sharing === 'shared')}
        onChange={(shouldShare) => (shouldShare ? shareLocation() : declineLocation())}
      />
    </Card>
  );
}
