import { createContext, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, spacing } from '@/theme';
import { Card, type CardAction } from './card';
import { CourtLines } from './court-lines';

type HeroCardProps = CardAction & { contentStyle?: StyleProp<ViewStyle>; children: ReactNode };

export const IsOnHeroContext = createContext(false);

/** A teal card for the most important item of a screen. Its text uses the `onHero` colours. */
export function HeroCard({ contentStyle, children, ...action }: HeroCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card isFlush style={styles.card} {...action}>
      <CourtLines />
      <View style={[styles.content, contentStyle]}>
        <IsOnHeroContext value>{children}</IsOnHeroContext>
      </View>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { backgroundColor: colors.heroEnd },
  content: { padding: spacing.lg, gap: spacing.xs },
}));
