import {
  formatDate,
  formatWeekday,
  getDayOfMonth,
  getWeekday,
  type PlainDate,
} from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { ChipRow } from '@/components/chip';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyles, radius, spacing } from '@/theme';

interface DayPickerProps {
  dates: PlainDate[];
  value: PlainDate;
  onChange: (date: PlainDate) => void;
}

export function DayPicker({ dates, value, onChange }: DayPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <ChipRow>
      {dates.map((date) => {
        const isSelected = date === value;
        const color = isSelected ? 'onPrimary' : 'neutral';
        return (
          <Touchable
            key={date}
            role="radio"
            label={formatDate(date)}
            aria-checked={isSelected}
            onPress={() => onChange(date)}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <Text variant="overline" color={color}>
              {formatWeekday(getWeekday(date))}
            </Text>
            <Text variant="heading" color={color} isTabular>
              {getDayOfMonth(date)}
            </Text>
          </Touchable>
        );
      })}
    </ChipRow>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    minWidth: 50,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: 6,
    paddingBottom: 2,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.primary },
}));
