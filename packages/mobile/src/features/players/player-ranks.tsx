import { groupBy, type RankingScope } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PlayerPage, PlayerRank } from '@/api/schema';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Section } from '@/components/section';
import { LevelTag } from '@/components/tag';
import { Text } from '@/components/text';

function RankCell({ rank, areaName }: { rank: PlayerRank; areaName: string | null }): ReactElement {
  return (
    <Column gap="none" style={styles.cell}>
      <Text variant="heading" color="primary">
        #{rank.rank}
        <Text variant="caption" color="textSecondary">
          {' '}
          of {rank.playerCount}
        </Text>
      </Text>
      <Text variant="caption" color="textSecondary">
        {areaName}
      </Text>
    </Column>
  );
}

/** One card for each level at which the player has points, with the most points first. */
export function PlayerRanks({ page }: { page: PlayerPage }): ReactElement | null {
  const areaNames: Record<RankingScope, string | null> = {
    city: page.player.city,
    state: page.state,
    country: 'India',
  };
  const ranksByLevel = groupBy(page.ranks, (rank) => rank.level);
  const nationalRanks = page.ranks
    .filter((rank) => rank.scope === 'country')
    .sort((first, second) => second.points - first.points);
  if (nationalRanks.length === 0) return null;
  return (
    <Section title="Ranking">
      {nationalRanks.map(({ level, points }) => (
        <Card key={level}>
          <Row justify="space-between" isWrapping>
            <LevelTag level={level} />
            <Text variant="cardTitle" isTabular>
              {points} points
            </Text>
          </Row>
          <Row gap="md" align="flex-start" isWrapping>
            {ranksByLevel.get(level)?.map((rank) => (
              <RankCell key={rank.scope} rank={rank} areaName={areaNames[rank.scope]} />
            ))}
          </Row>
        </Card>
      ))}
    </Section>
  );
}

// A cell is as wide as its text, and moves to the next line instead of breaking a long name.
const styles = StyleSheet.create({ cell: { flexGrow: 1, maxWidth: '100%' } });
