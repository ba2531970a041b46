import { formatCount } from '@shuttle-adda/domain';
import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import type { DrawPool } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Divider, Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyles, layout, spacing } from '@/theme';
import { formatPlayedCount } from './draw-labels';
import { EntryName } from './entry-name';
import { describeMatch, MatchSummary } from './match-summary';
import type { DrawView } from './use-draw-view';
import type { GetMatchCaption } from './use-match-caption';

interface PoolCardProps {
  pool: DrawPool;
  view: DrawView;
  getCaption: GetMatchCaption;
  isExpanded: boolean;
  onToggle: () => void;
}

/** A pool's entries, and its matches in playing order. */
export function PoolCard({
  pool,
  view,
  getCaption,
  isExpanded,
  onToggle,
}: PoolCardProps): ReactElement {
  const styles = useStyles();
  const { draw, entries } = view;
  const matches = view.matches.filter((match) => match.poolId === pool.id);
  const toggleTitle = `${isExpanded ? 'Hide' : 'Show'} ${formatCount(matches.length, 'match', 'matches')}`;

  return (
    <Card isFlush>
      <Column style={styles.entries}>
        <Row justify="space-between">
          <Text variant="cardTitle" role="heading">
            {pool.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {matches.length > 0
              ? formatPlayedCount(matches)
              : formatCount(pool.entryIds.length, 'entry', 'entries')}
          </Text>
        </Row>
        {pool.entryIds.map((entryId) => {
          const entry = entries.get(entryId);
          return (
            <Row key={entryId} gap="md">
              {entry?.players[0] && <Avatar player={entry.players[0]} size={28} />}
              <EntryName entry={entry} draw={draw} />
              {typeof entry?.seed === 'number' && <Tag text={`Seed ${entry.seed}`} />}
            </Row>
          );
        })}
      </Column>
      {isExpanded &&
        matches.map((match) => {
          const sides = {
            A: { entry: entries.get(match.entryA ?? '') },
            B: { entry: entries.get(match.entryB ?? '') },
          };
          const summary = { match, sides, caption: getCaption(match) };
          return (
            <Fragment key={match.id}>
              <Divider />
              <Touchable
                label={describeMatch(summary)}
                onPress={() => router.push(`/matches/${match.id}`)}
                style={styles.match}
              >
                <MatchSummary {...summary} />
              </Touchable>
            </Fragment>
          );
        })}
      {matches.length > 0 && (
        <Touchable
          label={`${toggleTitle} of ${pool.name}`}
          aria-expanded={isExpanded}
          onPress={onToggle}
          style={styles.toggle}
        >
          <Text variant="label" color="primary">
            {toggleTitle}
          </Text>
          <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={18} color="primary" />
        </Touchable>
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  entries: { padding: spacing.lg },
  match: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  toggle: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
