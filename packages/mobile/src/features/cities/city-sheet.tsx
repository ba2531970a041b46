import { INDIAN_STATES } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { City } from '@/api/schema';
import { SearchField } from '@/components/form/search-field';
import { ListRow } from '@/components/list-row';
import { QueryState } from '@/components/query-state';
import { Sheet } from '@/components/sheet';
import { RowsSkeleton } from '@/components/skeleton';
import { useDebouncedValue } from '@/platform/use-debounced-value';
import { spacing } from '@/theme';
import { useCitySearch } from './city-queries';

/** A typed town has no coordinates. */
export type CityChoice = Pick<City, 'city' | 'state'> & Partial<City>;

interface CitySheetProps {
  onSelect: (city: CityChoice) => void;
  /** Offers "All of India", for a filter. */
  onClear?: () => void;
  onClose: () => void;
}

export function CitySheet({ onSelect, onClear, onClose }: CitySheetProps): ReactElement {
  const [text, setText] = useState('');
  const [isChoosingState, setIsChoosingState] = useState(false);
  const town = text.trim();
  const citiesQuery = useCitySearch(useDebouncedValue(town));

  function selectCity(city: CityChoice): void {
    onClose();
    onSelect(city);
  }

  if (isChoosingState) {
    return (
      <Sheet title={`Which state is ${town} in?`} isTall onClose={onClose}>
        <View style={styles.rows}>
          {INDIAN_STATES.map((state) => (
            <ListRow
              key={state}
              title={state}
              trailing={null}
              onPress={() => selectCity({ city: town, state })}
            />
          ))}
        </View>
      </Sheet>
    );
  }
  return (
    <Sheet title="Choose a city" isTall onClose={onClose}>
      <SearchField label="Search city or town" value={text} onChangeText={setText} />
      <View style={styles.rows}>
        {onClear && town === '' && (
          <ListRow
            icon="earth"
            title="All of India"
            trailing={null}
            onPress={() => {
              onClose();
              onClear();
            }}
          />
        )}
        <QueryState query={citiesQuery} skeleton={<RowsSkeleton />}>
          {(cities) =>
            cities.map((city) => (
              <ListRow
                key={`${city.city}, ${city.state}`}
                icon="location"
                title={city.city}
                subtitle={city.state}
                trailing={null}
                onPress={() => selectCity(city)}
              />
            ))
          }
        </QueryState>
        {town.length > 1 && (
          <ListRow
            icon="add"
            title={`Use “${town}”`}
            subtitle="My town is not listed"
            onPress={() => setIsChoosingState(true)}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.lg } });
