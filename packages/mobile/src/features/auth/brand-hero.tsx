import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { BrandMark } from '@/components/brand-mark';
import { HeroCard } from '@/components/hero-card';
import { Text } from '@/components/text';
import { spacing } from '@/theme';

// On a tall phone this brings the buttons below it within reach of a thumb.
const WINDOW_HEIGHT_FRACTION = 0.38;

export function BrandHero({ message }: { message: string }): ReactElement {
  const minHeight = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  return (
    <HeroCard contentStyle={[styles.content, { minHeight }]}>
      <BrandMark size={72} />
      <Text variant="title" color="onHero" align="center">
        Shuttle Adda
      </Text>
      <Text variant="bodyLarge" color="onHeroSecondary" align="center">
        {message}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxxl,
    paddingHorizontal: spacing.xxl,
  },
});
