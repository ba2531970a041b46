import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radius } from '@/theme';

export function ProgressBar({
  value,
  max,
  label,
}: {
  value: number;
  max: number;
  label: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <View
        style={[styles.fill, { width: `${Math.min(100, (100 * value) / Math.max(1, max))}%` }]}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 6, borderRadius: radius.full, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radius.full, backgroundColor: colors.primary },
}));
