import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Card } from './card';
import { Column } from './layout';
import { Text } from './text';

/** A card of two to four headline figures. */
export function StatRow({ stats }: { stats: { label: string; value: string }[] }): ReactElement {
  return (
    <Card style={styles.card}>
      {stats.map(({ label, value }) => (
        <Column key={label} gap="none" align="center" style={styles.stat}>
          <Text variant="heading" isTabular>
            {value}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {label}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    columnGap: spacing.lg,
    padding: spacing.md,
  },
  stat: { flexGrow: 1 },
});
