import {
  formatDate,
  formatWeekday,
  getDayOfMonth,
  getWeekday,
  type PlainDate,
} from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { ChipRow } from '@/components/chip';
import { useCenterWhenSelected } from '@/components/horizontal-scroller';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyles, radius, spacing } from '@/theme';

interface DayPickerProps {
  dates: PlainDate[];
  value: PlainDate;
  onChange: (date: PlainDate) => void;
}

interface DayTileProps {
  date: PlainDate;
  isSelected: boolean;
  onPress: () => void;
}

function DayTile({ date, isSelected, onPress }: DayTileProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'neutral';
  return (
    <Touchable
      role="radio"
      label={formatDate(date)}
      aria-checked={isSelected}
      onPress={onPress}
      onLayout={useCenterWhenSelected(isSelected)}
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
}

export function DayPicker({ dates, value, onChange }: DayPickerProps): ReactElement {
  return (
    <ChipRow>
      {dates.map((date) => (
        <DayTile
          key={date}
          date={date}
          isSelected={date === value}
          onPress={() => onChange(date)}
        />
      ))}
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
