import { useState, type ReactElement } from 'react';
import { PickerField } from '@/components/form/field';
import { CitySheet, type CityChoice } from './city-sheet';

interface CityFieldProps {
  value: CityChoice | null;
  onChange: (city: CityChoice) => void;
  error?: string;
}

export function CityField({ value, onChange, error }: CityFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label="City"
        placeholder="Choose a city"
        valueText={value && `${value.city}, ${value.state}`}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CitySheet onSelect={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
