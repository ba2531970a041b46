import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, radius, shadows, spacing } from '@/theme';
import { Touchable } from './touchable';

/** A card that can be tapped needs a label, and must hold no other control. */
export type CardAction =
  { onPress: () => void; label: string } | { onPress?: undefined; label?: undefined };

type CardProps = CardAction & {
  /** Marks the viewer's own item, or a selected one. */
  isHighlighted?: boolean;
  /** Removes the padding and gap, for rows that reach the edges. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
};

export function Card({
  onPress,
  label,
  isHighlighted,
  isFlush,
  style,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    isFlush ? styles.flush : styles.padded,
    isHighlighted && styles.highlighted,
    style,
  ];
  return onPress ? (
    <Touchable label={label} onPress={() => onPress()} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const useStyles = createStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.card, boxShadow: shadows.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  flush: { overflow: 'hidden' },
  highlighted: { backgroundColor: colors.highlight, boxShadow: `0 0 0 2px ${colors.primary}` },
}));
