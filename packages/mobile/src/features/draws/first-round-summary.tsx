import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DrawSlot } from '@/api/schema';
import { Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { formatEntryName, type EntriesById } from '@/features/tournaments/named-entry-queries';
import { spacing } from '@/theme';
import { buildBracketRounds, type BracketSide } from './bracket/bracket-nodes';

const MAX_PAIR_COUNT = 8;

/** The first knockout round as `A1 vs B2`, with names in a knockout-only draw. */
export function FirstRoundSummary({
  slots,
  entries,
}: {
  slots: (DrawSlot | null)[];
  entries: EntriesById;
}): ReactElement {
  const nodes = buildBracketRounds(slots, [])[0]?.nodes ?? [];
  const formatSide = (side: BracketSide | null): string =>
    side?.label || formatEntryName(entries.get(side?.entryId ?? ''));
  const describeSide = (side: BracketSide | null): string => side?.placeholder || formatSide(side);
  const hasNames = slots.some((slot) => slot && !slot.qualifier);
  return (
    <Row isWrapping gap="none">
      {nodes.slice(0, MAX_PAIR_COUNT).map(({ position, sideA, sideB }) => (
        <Row
          key={position}
          gap="xs"
          isWrapping
          accessible
          role="group"
          aria-label={
            sideA && sideB
              ? `${describeSide(sideA)} versus ${describeSide(sideB)}`
              : `${describeSide(sideA ?? sideB)} has a bye`
          }
          style={[styles.pair, hasNames && styles.fullWidth]}
        >
          <Tag tone="primary" text={formatSide(sideA ?? sideB)} />
          <Text color="textSecondary">{sideA && sideB ? 'vs' : 'has a bye'}</Text>
          {sideA && sideB && <Tag text={formatSide(sideB)} />}
        </Row>
      ))}
      {nodes.length > MAX_PAIR_COUNT && (
        <Text color="textSecondary">and {nodes.length - MAX_PAIR_COUNT} more</Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: { width: '50%', paddingVertical: spacing.xs },
  fullWidth: { width: '100%' },
});
