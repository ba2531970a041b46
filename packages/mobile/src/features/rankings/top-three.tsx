import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { RankingRow } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { HeroCard } from '@/components/hero-card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { PlayerLink } from '@/features/players/player-link';
import { createStyles, radius, spacing } from '@/theme';
import { PodiumStep } from './podium-step';
import { describeRank, formatRankedName } from './ranking-labels';

export const TOP_THREE_HEIGHT = 216;
/** Indexes into the rows from left to right, with the leader in the middle. */
const STEP_ORDER = [1, 0, 2];
/** Larger text breaks names in the middle, since each has a third of the width. */
const MAX_FONT_SCALE = 1.3;

function TopPlayer({ row: { rank, player, points } }: { row: RankingRow }): ReactElement {
  const styles = useStyles();
  return (
    <PlayerLink player={player} label={describeRank(rank, player, points)} style={styles.column}>
      {rank === 1 && <Icon name="crown" size={22} color="gold" />}
      <View style={styles.avatarRing}>
        <Avatar player={player} size={rank === 1 ? 56 : 46} />
      </View>
      <Text
        variant="bodyStrong"
        color="onHero"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatRankedName(player)}
      </Text>
      <Text
        variant="caption"
        color="onHeroSecondary"
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {points} pts
      </Text>
      <PodiumStep rank={rank} />
    </PlayerLink>
  );
}

/** The first rows of a board. Players who share a rank stand on steps of equal height. */
export function TopThree({ rows }: { rows: RankingRow[] }): ReactElement {
  const styles = useStyles();
  return (
    <HeroCard contentStyle={styles.content}>
      {STEP_ORDER.map((index) => {
        const row = rows[index];
        return row ? (
          <TopPlayer key={index} row={row} />
        ) : (
          <View key={index} style={styles.column} />
        );
      })}
    </HeroCard>
  );
}

const useStyles = createStyles((colors) => ({
  content: {
    minHeight: TOP_THREE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: 0,
  },
  column: { flex: 1, maxWidth: 160, alignItems: 'center' },
  avatarRing: {
    marginBottom: spacing.xs,
    borderWidth: 2,
    borderRadius: radius.full,
    borderColor: colors.onHero,
  },
}));
