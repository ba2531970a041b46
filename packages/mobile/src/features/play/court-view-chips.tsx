import type { ReactElement } from 'react';
import { Chip, ChipRow } from '@/components/chip';

interface CourtViewChipsProps {
  isMapShown: boolean;
  onChange: (isMapShown: boolean) => void;
}

export function CourtViewChips({ isMapShown, onChange }: CourtViewChipsProps): ReactElement {
  return (
    <ChipRow>
      <Chip icon="list" title="List" isSelected={!isMapShown} onPress={() => onChange(false)} />
      <Chip icon="map" title="Map" isSelected={isMapShown} onPress={() => onChange(true)} />
    </ChipRow>
  );
}
