import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BrandMark } from '@/components/brand-mark';
import { HeroCard } from '@/components/hero-card';
import { Text } from '@/components/text';
import { spacing } from '@/theme';

export function BrandHero({ message }: { message: string }): ReactElement {
  return (
    <HeroCard contentStyle={styles.content}>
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
    gap: spacing.sm,
    paddingVertical: spacing.xxxl,
    paddingHorizontal: spacing.xxl,
  },
});
