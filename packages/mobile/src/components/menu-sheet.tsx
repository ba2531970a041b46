import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { Icon, type IconName } from './icon';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

export interface MenuItem {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  /** `false` leaves an item out, so that a condition can be written in place. */
  items: (MenuItem | false)[];
  onClose: () => void;
}

/** A sheet of actions or options. It closes before the chosen item's action runs. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View style={styles.items}>
        {items
          .filter((item) => item !== false)
          .map(({ isSelected, onPress, ...row }, index) => (
            <ListRow
              key={index}
              {...row}
              label={isSelected ? `${row.title}, selected` : undefined}
              trailing={isSelected ? <Icon name="check" color="primary" /> : null}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ items: { marginHorizontal: -spacing.lg } });
