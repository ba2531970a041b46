import {
  formatWeekday,
  getItemAt,
  WEEKDAY_NAMES,
  WEEKDAYS_FROM_MONDAY,
} from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { Field, type FieldProps } from '@/components/form/field';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyles, layout, radius } from '@/theme';

interface WeekdayFieldProps extends FieldProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayField({ value, onChange, ...field }: WeekdayFieldProps): ReactElement {
  const styles = useStyles();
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
              style={[styles.toggle, isSelected && styles.selected]}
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
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.primary },
}));
