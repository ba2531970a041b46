import { formatGames, isMatchResolved, type Side } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Match, NamedEntry, TournamentCourt } from '@/api/schema';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { formatEntryName } from '@/features/tournaments/named-entry-queries';
import type { ColorName } from '@/theme';
import { formatMatchCaption } from './draw-labels';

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
  courts: readonly TournamentCourt[];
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
export function describeMatch({ match, sides, courts }: MatchSummaryProps): string {
  const names = [sides.A, sides.B].map(({ entry, placeholder }) =>
    formatEntryName(entry, placeholder),
  );
  return [
    names.join(' versus '),
    match && formatMatchCaption(match, courts),
    match && formatGames(match.games),
  ]
    .filter(Boolean)
    .join(', ');
}

/** A match in three lines: its state, then each side with its points. */
export function MatchSummary(props: MatchSummaryProps): ReactElement {
  const { match, courts } = props;
  const isLive = match?.status === 'live';
  return (
    <Column gap="xs">
      <Text variant="caption" color={isLive ? 'danger' : 'textSecondary'} numberOfLines={1}>
        {match ? `${isLive ? '● ' : ''}${formatMatchCaption(match, courts)}` : 'No match'}
      </Text>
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
