import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/chip';
import { MenuSheet } from '@/components/menu-sheet';
import { CitySheet } from '@/features/cities/city-sheet';
import { chooseCity, shareLocation, type PlayLocation } from './play-location';

interface LocationChipProps {
  location: PlayLocation;
  /** Called when the user picks a location. */
  onChange: () => void;
}

export function LocationChip({ location, onChange }: LocationChipProps): ReactElement {
  const { isNearby, isPositionUnavailable, city, profileCity } = location;
  const [openSheet, setOpenSheet] = useState<'menu' | 'city' | null>(null);
  const title = isNearby ? 'Near me' : (city?.city ?? 'All of India');
  const closeSheet = (): void => setOpenSheet(null);

  function selectCity(cityChoice: Parameters<typeof chooseCity>[0]): void {
    chooseCity(cityChoice);
    onChange();
  }

  function selectNearby(): void {
    void shareLocation();
    onChange();
  }

  return (
    <>
      <Chip
        kind="menu"
        icon={isNearby ? 'locate' : 'location'}
        title={title}
        label={`Location: ${title}`}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title="Where do you play?"
          onClose={closeSheet}
          items={[
            {
              icon: 'locate',
              title: 'Near me',
              subtitle: isPositionUnavailable
                ? 'Your phone gave no location. Switch it on and try again.'
                : 'Needs your location, which is never stored',
              isSelected: isNearby,
              onPress: selectNearby,
            },
            profileCity !== null && {
              icon: 'account',
              title: profileCity.city,
              subtitle: 'The city in your profile',
              isSelected: title === profileCity.city,
              onPress: () => selectCity('profile'),
            },
            { icon: 'city', title: 'Choose a city', onPress: () => setOpenSheet('city') },
          ]}
        />
      )}
      {openSheet === 'city' && (
        <CitySheet
          onSelect={({ city, state }) => selectCity({ city, state })}
          onClear={() => selectCity('all')}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
