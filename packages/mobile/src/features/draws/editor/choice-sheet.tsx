import { normaliseSearchText } from '@shuttle-adda/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '@/components/form/search-field';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { spacing } from '@/theme';

const MAX_UNSEARCHED_COUNT = 8;
const MAX_SHOWN_COUNT = 40;

export interface Choice {
  key: string;
  title: string;
  subtitle?: string;
  label?: string;
  isChecked?: boolean;
  trailing?: ReactNode;
  onPress: () => void;
}

interface ChoiceSheetProps {
  title: string;
  subtitle?: string;
  choices: Choice[];
  emptyText: string;
  footer?: ReactNode;
  hasUnsavedInput?: boolean;
  onClose: () => void;
}

/** A list of up to a few hundred entries or pools, of which a search narrows what is rendered. */
export function ChoiceSheet({ choices, emptyText, ...sheetProps }: ChoiceSheetProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const isSearchable = choices.length > MAX_UNSEARCHED_COUNT;
  const query = normaliseSearchText(searchText);
  const matches = choices.filter(({ title, subtitle = '' }) =>
    normaliseSearchText(`${title} ${subtitle}`).includes(query),
  );
  return (
    <Sheet isTall={isSearchable} {...sheetProps}>
      {isSearchable && (
        <SearchField label="Search by name" value={searchText} onChangeText={setSearchText} />
      )}
      <View style={styles.rows}>
        {matches.slice(0, MAX_SHOWN_COUNT).map(({ key, ...row }) => (
          <ListRow key={key} {...row} />
        ))}
      </View>
      {matches.length === 0 && (
        <Text color="textSecondary">
          {choices.length > 0 ? 'Nothing matches this search.' : emptyText}
        </Text>
      )}
      {matches.length > MAX_SHOWN_COUNT && (
        <Text color="textSecondary">
          Search to find the other {matches.length - MAX_SHOWN_COUNT}.
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.lg } });
