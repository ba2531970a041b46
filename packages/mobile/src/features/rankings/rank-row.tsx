import { formatCount } from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Player, RankingRow } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { Column, Divider } from '@/components/layout';
import { Text } from '@/components/text';
import { PlayerLink } from '@/features/players/player-link';
import { createStyles, radius, spacing } from '@/theme';
import { describeRank, formatRankedName } from './ranking-labels';

/** Limits the texts around the name, so that large text leaves it enough width. */
const MAX_DETAIL_FONT_SCALE = 1.3;

interface RankRowProps {
  player: Player;
  /** Null for a player without points. */
  rank: number | null;
  points: number;
  detail: string | null;
}

export function RankRow({ player, rank, points, detail }: RankRowProps): ReactElement {
  const styles = useStyles();
  const summary = rank === null ? formatRankedName(player) : describeRank(rank, player, points);
  return (
    <PlayerLink
      player={player}
      label={detail ? `${summary}, ${detail}` : summary}
      style={styles.row}
    >
      <Text
        variant="bodyStrong"
        color="neutral"
        align="center"
        isTabular
        maxFontSizeMultiplier={MAX_DETAIL_FONT_SCALE}
        style={styles.rank}
      >
        {rank ?? '–'}
      </Text>
      <Avatar player={player} size={36} />
      <Column gap="none" isFlexible>
        <Text variant="cardTitle" color={player.id ? 'text' : 'textSecondary'} numberOfLines={2}>
          {formatRankedName(player)}
        </Text>
        {detail && (
          <Text
            variant="caption"
            color={player.isViewer ? 'neutral' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_DETAIL_FONT_SCALE}
          >
            {detail}
          </Text>
        )}
      </Column>
      <Text variant="heading" isTabular maxFontSizeMultiplier={MAX_DETAIL_FONT_SCALE}>
        {points}
      </Text>
    </PlayerLink>
  );
}

interface RankingListRowProps {
  row: RankingRow;
  /** A board that spans several cities names each player's instead of their tournament count. */
  showsCity: boolean;
  isFirst: boolean;
  isLast: boolean;
}

/** One slice of the card that the virtualised rows form together. */
export function RankingListRow(props: RankingListRowProps): ReactElement {
  const { row, showsCity, isFirst, isLast } = props;
  const { player, rank, points, tournamentCount } = row;
  const styles = useStyles();
  const countText = tournamentCount === null ? null : formatCount(tournamentCount, 'tournament');
  const detail = showsCity && player.city ? player.city : countText;
  return (
    <View
      style={[
        styles.slice,
        isFirst && styles.first,
        isLast && styles.last,
        player.isViewer && styles.own,
      ]}
    >
      {!isFirst && <Divider />}
      <RankRow player={player} rank={rank} points={points} detail={detail} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
  },
  rank: { minWidth: 28 },
  slice: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  own: { backgroundColor: colors.highlight },
}));
