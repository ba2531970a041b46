import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { VenueCourt } from '@/api/schema';
import { Text } from '@/components/text';
import { createStyles, spacing } from '@/theme';
import { MAX_CELL_FONT_SCALE } from './sheet-geometry';

interface CourtNamesProps {
  courts: VenueCourt[];
  courtWidth: number;
}

export function CourtNames({ courts, courtWidth }: CourtNamesProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {courts.map(({ id, name, active }) => (
        <Text
          key={id}
          variant="bodyStrong"
          color={active ? 'text' : 'textSecondary'}
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={{ width: courtWidth }}
        >
          {active ? name : `${name} (inactive)`}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
