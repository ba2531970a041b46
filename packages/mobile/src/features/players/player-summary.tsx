import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PlayerPage } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { HeroCard } from '@/components/hero-card';
import { Column } from '@/components/layout';
import { Notice } from '@/components/notice';
import { StatRow } from '@/components/stat-row';
import { LevelTag } from '@/components/tag';
import { Text } from '@/components/text';
import { spacing } from '@/theme';

/** `record` is the player's, so their losses are the viewer's wins. */
function describeHeadToHead({ winCount, lossCount }: PlayerPage['record']): string {
  if (winCount === lossCount) return `You are level at ${lossCount}–${winCount}`;
  return `You ${lossCount > winCount ? 'lead' : 'trail'} ${lossCount}–${winCount}`;
}

export function PlayerSummary({ page }: { page: PlayerPage }): ReactElement {
  const { player, state, level, record, recordAgainstViewer, titleCount } = page;
  const matchCount = record.winCount + record.lossCount;
  const winRateText = matchCount > 0 ? `${Math.round((100 * record.winCount) / matchCount)}%` : '–';
  return (
    <>
      <HeroCard contentStyle={styles.hero}>
        <Avatar player={player} size={72} />
        <Column gap="xs" align="flex-start" isFlexible>
          <Text variant="heading" color="onHero" role="heading">
            {player.name}
          </Text>
          {player.city && (
            <Text color="onHeroSecondary">
              {player.city}, {state}
            </Text>
          )}
          {level && <LevelTag level={level} />}
        </Column>
      </HeroCard>
      <StatRow
        stats={[
          { label: 'Won–lost', value: `${record.winCount}–${record.lossCount}` },
          { label: 'Win rate', value: winRateText },
          { label: titleCount === 1 ? 'Title' : 'Titles', value: String(titleCount) },
        ]}
      />
      {recordAgainstViewer && (
        <Notice
          icon="swapHorizontal"
          tone="primary"
          text={`Head to head: ${describeHeadToHead(recordAgainstViewer)}`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
  },
});
