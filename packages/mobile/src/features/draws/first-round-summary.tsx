import type { ReactElement } from 'react';
import type { DrawSlot } from '@/api/schema';
import { Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { formatEntryName, type EntriesById } from '@/features/tournaments/named-entry-queries';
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
  return (
    <Row gap="md" isWrapping>
      {nodes.slice(0, MAX_PAIR_COUNT).map(({ position, sideA, sideB }) => (
        <Row key={position} gap="xs" isWrapping style={{ maxWidth: '100%' }}>
          <Tag tone="primary" text={formatSide(sideA ?? sideB)} />
          <Text color="textSecondary">{sideA && sideB ? 'vs' : 'bye'}</Text>
          {sideA && sideB && <Tag text={formatSide(sideB)} />}
        </Row>
      ))}
      {nodes.length > MAX_PAIR_COUNT && (
        <Text color="textSecondary">and {nodes.length - MAX_PAIR_COUNT} more</Text>
      )}
    </Row>
  );
}
