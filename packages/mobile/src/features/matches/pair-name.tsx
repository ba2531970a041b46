import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { spacing } from '@/theme';

interface PairNameProps extends Omit<ComponentProps<typeof Text>, 'children' | 'numberOfLines'> {
  /** One player's name, or two joined by ` / `. */
  name: string;
  /** The limit for all players together. Without it, no name is truncated. */
  maxLineCount?: number;
}

/** Fills the remaining width of a row, and wraps between partners before it wraps inside a name. */
export function PairName({ name, maxLineCount, ...textProps }: PairNameProps): ReactElement {
  const playerNames = name.split(' / ');
  const linesPerPlayer = maxLineCount && Math.ceil(maxLineCount / playerNames.length);
  return (
    <Row gap="none" isFlexible isWrapping style={styles.row}>
      {playerNames.map((playerName, index) => (
        <Text key={index} numberOfLines={linesPerPlayer} {...textProps}>
          {index < playerNames.length - 1 ? `${playerName}\u00A0/` : playerName}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { columnGap: spacing.xs } });
