import { formatGames, isMatchResolved, type Side } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Match, NamedEntry } from '@/api/schema';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { formatEntryName } from '@/features/tournaments/named-entry-queries';
import type { ColorName } from '@/theme';

export interface SideSummary {
  entry: NamedEntry | undefined;
  /** Shown while the side has no entry. */
  placeholder?: string;
  /** Such as `A1`. Undefined omits the column. */
  label?: string;
}

export interface MatchSummaryProps {
  /** Undefined for a bye. */
  match: Match | undefined;
  sides: Record<Side, SideSummary>;
  caption: string;
  /** Such as `QF 2`, by which the next round refers to the match. */
  shortName?: string;
}

function getNameColor(entry: NamedEntry | undefined, hasLost: boolean): ColorName {
  if (!entry || hasLost) return 'textSecondary';
  return entry.isMine ? 'primary' : 'text';
}

function SideLine({ match, sides, side }: MatchSummaryProps & { side: Side }): ReactElement {
  const { entry, placeholder, label } = sides[side];
  const hasWon = entry !== undefined && match?.winner === entry.id;
  const hasLost = match !== undefined && isMatchResolved(match) && !hasWon;
  const variant = hasWon || entry?.isMine ? 'bodyStrong' : 'body';
  return (
    <Row gap="xs">
      {label !== undefined && (
        <Text variant="caption" color="textSecondary" isTabular style={styles.label}>
          {label}
        </Text>
      )}
      <Text
        variant={variant}
        color={getNameColor(entry, hasLost)}
        numberOfLines={1}
        style={[styles.name, entry && hasLost && match.status === 'walkover' && styles.absent]}
      >
        {formatEntryName(entry, placeholder)}
      </Text>
      {match?.games.map((game, index) => (
        <Text
          key={index}
          variant={hasWon ? 'bodyStrong' : 'body'}
          color={hasWon ? 'primary' : 'textSecondary'}
          align="right"
          isTabular
          style={styles.points}
        >
          {side === 'A' ? game.a : game.b}
        </Text>
      ))}
    </Row>
  );
}

/** What a screen reader says for a match. */
export function describeMatch({ match, sides, caption }: MatchSummaryProps): string {
  const names = [sides.A, sides.B].map(({ entry, placeholder }) =>
    formatEntryName(entry, placeholder),
  );
  return [names.join(' versus '), caption, match && formatGames(match.games)]
    .filter(Boolean)
    .join(', ');
}

/** A match in three lines: its state, then each side with its points. */
export function MatchSummary(props: MatchSummaryProps): ReactElement {
  const { match, caption, shortName } = props;
  const isLive = match?.status === 'live';
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Text variant="caption" color={isLive ? 'danger' : 'textSecondary'} numberOfLines={1}>
          {isLive ? `● ${caption}` : caption}
        </Text>
        <Text variant="caption" color="textSecondary" isTabular>
          {shortName}
        </Text>
      </Row>
      <SideLine {...props} side="A" />
      <SideLine {...props} side="B" />
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 20 },
  name: { flex: 1 },
  absent: { textDecorationLine: 'line-through' },
  points: { minWidth: 19 },
});
