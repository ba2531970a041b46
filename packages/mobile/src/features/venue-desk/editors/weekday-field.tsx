import {
  formatWeekday,
  getItemAt,
  WEEKDAY_NAMES,
  WEEKDAYS_FROM_MONDAY,
} from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Field, type FieldProps } from '@/components/form/field';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyles, layout, radius, spacing } from '@/theme';

/** Seven toggles of this width fit one row of the narrowest phone. */
const MIN_TOGGLE_WIDTH = 36;

interface WeekdayFieldProps extends FieldProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayField({ value, onChange, ...field }: WeekdayFieldProps): ReactElement {
  const styles = useStyles();
  const flexBasis = MIN_TOGGLE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Field {...field}>
      <Row gap="xs" isWrapping>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => {
          const isSelected = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              label={getItemAt(WEEKDAY_NAMES, weekday)}
              aria-checked={isSelected}
              onPress={() =>
                onChange(
                  isSelected ? value.filter((other) => other !== weekday) : [...value, weekday],
                )
              }
              hitSlop={spacing.xs / 2}
              style={[styles.toggle, { flexBasis }, isSelected && styles.selected]}
            >
              <Text variant="label" color={isSelected ? 'onPrimary' : 'neutral'}>
                {formatWeekday(weekday)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  toggle: {
    flexGrow: 1,
    minHeight: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.primary },
}));
