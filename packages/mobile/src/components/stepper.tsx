import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radius } from '@/theme';
import { IconButton } from './icon-button';
import { Text } from './text';

export interface StepperProps {
  /** The quantity, as in "Increase courts". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps): ReactElement {
  const styles = useStyles();
  const quantity = label.toLowerCase();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={`Decrease ${quantity}`}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="button" align="center" isTabular aria-live="polite" style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        icon="add"
        label={`Increase ${quantity}`}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.borderControl,
    backgroundColor: colors.surface,
  },
  value: { minWidth: 28 },
}));
