import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { createStyles, radius, spacing } from '@/theme';

/** Indexed by rank, from 1. */
const STEP_HEIGHTS = [72, 52, 40];

/** The numbered block that ranks 1 to 3 stand on, at the bottom edge of a `HeroCard`. */
export function PodiumStep({ rank }: { rank: number }): ReactElement {
  return (
    <View style={[useStyles().step, { minHeight: STEP_HEIGHTS[rank - 1] }]}>
      <Text variant="heading" color="onHero" isTabular>
        {rank}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.xs,
    borderTopLeftRadius: radius.field,
    borderTopRightRadius: radius.field,
    backgroundColor: colors.heroOverlay,
  },
}));
